import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {FormNotReady} from '@features/catalogue/components/FormNotReady';
import {useOnceFresh} from '@features/catalogue/hooks/useOnceFresh';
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
  const canStart = useOnceFresh(reads);
  return canStart && deal ? (
    <QuoteEditor
      subject={{dealId}}
      customerName={deal.contactName}
      lines={deal.items}
      settings={tax.settings}
      current={quote.record}
    />
  ) : (
    <FormNotReady title={t('records.quotes')} reads={reads} isMissing={canStart} />
  );
}
