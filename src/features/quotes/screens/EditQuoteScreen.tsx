import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {ScreenOfRecord} from '@shared/components';
import {QuoteEditor} from '../components/QuoteEditor';
import {useTaxSettings} from '../hooks/useTaxSettings';
import {useQuotesText} from '../locales';

export function EditQuoteScreen({
  route: {
    params: {dealId},
  },
}: ScreenProps<'EditQuote'>) {
  const t = useQuotesText();
  const tax = useTaxSettings();
  const live = useLiveRecord('deals', dealId);
  const deal = live.record;
  const quote = useLiveRecord('quotes', deal?.quoteId);
  const reads = [tax, live, quote];
  const all = {
    ...(reads.find(({status}) => status !== 'ready') ?? live),
    record: deal,
    isCached: reads.some(({isCached}) => isCached),
  };
  return (
    <ScreenOfRecord title={t('records.quotes')} live={all} forEditing>
      {({contactName, items}) => (
        <QuoteEditor
          subject={{dealId}}
          customerName={contactName}
          lines={items}
          settings={tax.settings}
          current={quote.record}
        />
      )}
    </ScreenOfRecord>
  );
}
