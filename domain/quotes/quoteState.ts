import type {LocalDate} from '../time/zonedTime';
import type {Quote} from './records';

export type QuoteState = Quote['status'] | 'expired' | 'replaced';

/** Only a quote in the state `sent` can be accepted or declined. */
export function quoteStateOn(
  today: LocalDate,
  {status, replacedById, validUntil}: Quote,
): QuoteState {
  if (replacedById) {
    return 'replaced';
  }
  return status === 'sent' && validUntil < today ? 'expired' : status;
}
