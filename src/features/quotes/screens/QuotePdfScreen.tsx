import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {makeQuotePdf, sendQuote, shareQuote} from '@domain/quotes/commands';
import {PdfScreen} from '@features/pdf/components/PdfScreen';
import {useAction, useCommandResult} from '@shared/hooks';
import {useQuotesText} from '../locales';

export function QuotePdfScreen({route: {params}, navigation}: ScreenProps<'QuotePdf'>) {
  const t = useQuotesText();
  const {quoteId} = params;
  const canEdit = useMembership().can('quotes.edit');
  const {record: quote} = useLiveRecord('quotes', quoteId);
  const {record: deal} = useLiveRecord('deals', quote?.dealId);
  const pdf = useCommandResult(makeQuotePdf, {quoteId});
  const share = useCommand(shareQuote);
  const sendTo = useCommand(sendQuote);
  const send = useAction((conversationId: string) => sendTo({quoteId, conversationId}), {
    toast: t('sent'),
    onDone: navigation.goBack,
  });
  const willFreeze = canEdit && quote?.status === 'draft';
  return (
    <PdfScreen
      title={quote ? t('numbered', {number: quote.number}) : t('records.quotes')}
      subtitle={quote?.contactName}
      pdf={pdf}
      // The file on show may be the draft's, without the customer's link.
      prepareToShare={willFreeze ? () => share({quoteId}).finally(pdf.retry) : undefined}
      send={canEdit && deal?.quoteId === quoteId && send}
      recipient={
        deal
          ? {
              contactId: deal.contactId,
              conversationId: params.conversationId ?? deal.conversationId,
            }
          : undefined
      }
      footnote={willFreeze ? t('freezes') : undefined}
    />
  );
}
