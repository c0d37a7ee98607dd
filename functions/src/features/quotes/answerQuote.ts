import {quoteStateOn, type QuoteState} from '@domain/quotes/quoteState';
import type {Quote} from '@domain/quotes/records';
import {toLocalDate} from '@domain/time/zonedTime';
import {signedLinks} from '@server/core/http/signedLinks';
import type {Scope, Unit} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';
import {holdQuotedGoods, releaseDealHold} from './quoteHolds';

export const quoteLinks = signedLinks<string>('quote');

export const stateNow = (
  {workspace, services}: Pick<Scope, 'workspace' | 'services'>,
  quote: Quote,
) => quoteStateOn(toLocalDate(services.clock(), workspace.timeZone), quote);

/** The first answer stands. Returns the state that the quote is left in. */
export async function answerQuote(
  unit: Unit,
  quoteId: string,
  answer: 'accepted' | 'rejected',
): Promise<QuoteState> {
  const {store, now} = unit;
  const quote = await store.quotes.require(quoteId);
  const state = stateNow(unit, quote);
  if (state !== 'sent') {
    return state;
  }
  const [deal] = await Promise.all([
    store.deals.require(quote.dealId),
    // A declined revision must not leave the hold of an earlier, accepted one in place.
    answer === 'accepted' ? holdQuotedGoods(unit, quote) : releaseDealHold(unit, quote.dealId),
  ]);
  store.quotes.update(quote, {status: answer, decidedAt: now});
  notify(unit, deal.ownerUid, {
    topic: 'sales',
    kind: answer === 'accepted' ? 'quoteAccepted' : 'quoteDeclined',
    values: {name: quote.contactName, number: quote.number},
    link: `/deals/${deal.id}`,
  });
  return answer;
}
