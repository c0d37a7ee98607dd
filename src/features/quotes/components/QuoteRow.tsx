import {useAppNavigation} from '@core/features/screens';
import type {Quote} from '@domain/quotes/records';
import {Badge, RecordRow, Tile} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useQuoteLook} from '../hooks/useQuoteLook';

export function QuoteRow({quote, withCustomer}: {quote: Quote; withCustomer?: boolean}) {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {tone, label, total} = useQuoteLook(quote);
  return (
    <RecordRow
      leading={<Tile icon="file-text" tone={tone} />}
      title={
        withCustomer && quote.contactName ? `${quote.number} · ${quote.contactName}` : quote.number
      }
      subtitle={total}
      meta={format.recent(quote.createdAt)}
      trailing={<Badge tone={tone} label={label} />}
      onPress={() => navigation.navigate('Quote', {quoteId: quote.id})}
    />
  );
}
