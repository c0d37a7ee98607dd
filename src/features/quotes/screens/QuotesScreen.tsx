import {useState} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import {quoteStatuses, type Quote} from '@domain/quotes/records';
import {Chip, ChipBar, PagedList, Screen} from '@shared/components';
import {commonText} from '@shared/locales';
import {QuoteRow} from '../components/QuoteRow';
import {useQuotesText} from '../locales';

const renderRow = (quote: Quote) => <QuoteRow quote={quote} withCustomer />;

export function QuotesScreen() {
  const t = useQuotesText();
  const [status, setStatus] = useState<Quote['status']>();
  const quotes = useLiveList('quotes', {where: status && {status}, orderBy: '-createdAt'});
  return (
    <Screen title={t('title')}>
      <ChipBar>
        {[undefined, ...quoteStatuses].map(each => (
          <Chip
            key={each ?? 'all'}
            label={each ? t(`values.quotes.${each}`) : commonText('all')}
            isSelected={each === status}
            onPress={() => setStatus(each)}
          />
        ))}
      </ChipBar>
      <PagedList
        list={quotes}
        renderRow={renderRow}
        empty={{icon: 'file-text', title: t('empty.title'), hint: t('empty.hint')}}
      />
    </Screen>
  );
}
