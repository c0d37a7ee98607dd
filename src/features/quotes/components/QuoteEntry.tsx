import {useAppNavigation} from '@core/features/screens';
import type {Quote} from '@domain/quotes/records';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {useQuoteLook} from '../hooks/useQuoteLook';
import {useQuotesText} from '../locales';

export function QuoteEntry({record}: {record: Quote}) {
  const t = useQuotesText();
  const navigation = useAppNavigation();
  const {tone, label, total} = useQuoteLook(record);
  return (
    <TimelineCard
      icon="file-text"
      tone={tone}
      title={t('numbered', {number: record.number})}
      text={`${label} · ${total}`}
      at={record.createdAt}
      onPress={() => navigation.navigate('Quote', {quoteId: record.id})}
    />
  );
}
