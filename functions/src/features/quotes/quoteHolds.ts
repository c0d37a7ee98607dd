import {drawFrom, longestHoldDays, mergeLots} from '@domain/inventory/holds';
import {getVariantIds} from '@domain/quotes/lines';
import type {Quote} from '@domain/quotes/records';
import {days} from '@domain/time/durations';
import {toInstantOrLater} from '@domain/time/zonedTime';
import {automatic, react, type Unit} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';
import {goodsOf} from '@server/features/deals/closing';
import {activeHoldsOf, endHold, holdLots, takeFromHolds} from '@server/features/inventory/holds';
import {findAvailableLots} from '@server/features/inventory/stock';

const minHoldDuration = days(3);

/** Holds all of the quote's goods or none. Units already held for the customer count towards it. */
export async function holdQuotedGoods(unit: Unit, quote: Quote): Promise<void> {
  const {store, workspace, now} = unit;
  const {dealId, contactId, contactName, number} = quote;
  const [deal, goods, holds, availableLots] = await Promise.all([
    store.deals.require(dealId),
    goodsOf(unit, quote.lines),
    activeHoldsOf(unit, contactId),
    findAvailableLots(unit, getVariantIds(quote.lines)),
  ]);
  if (deal.status !== 'open') {
    return;
  }
  const heldLots = holds
    .filter(hold => hold.dealId === null || hold.dealId === dealId)
    .flatMap(({lots}) => lots);
  const {
    drawn,
    unmet: [shortage],
  } = drawFrom(availableLots, drawFrom(heldLots, goods).unmet);
  if (shortage) {
    const {name: item} = await store.variants.require(shortage.variantId);
    store.quotes.update(quote, {shortOf: item});
    // `notify` skips the actor, and an owner who recorded the answer must be notified too.
    notify({...unit, actor: automatic('system')}, deal.ownerUid, {
      topic: 'sales',
      kind: 'quoteShortOfStock',
      values: {name: contactName, number, item},
      link: `/deals/${dealId}`,
    });
    return;
  }
  const {taken} = await takeFromHolds(unit, holds, {dealId, needs: goods, endAs: 'quoted'});
  if (goods.length > 0) {
    const until = Math.max(
      now + minHoldDuration,
      toInstantOrLater(`${quote.validUntil}T23:59`, workspace.timeZone),
    );
    await holdLots(unit, {
      contactId,
      contactName,
      dealId,
      until: Math.min(until, now + days(longestHoldDays)),
      lots: mergeLots([...taken, ...drawn]),
    });
  }
}

/** Releases the hold that an accepted quote of this deal placed, if it is still active. */
export async function releaseDealHold(unit: Unit, dealId: string): Promise<void> {
  const holds = await unit.store.holds.find({where: {dealId, status: 'active'}, orderBy: 'until'});
  for (const hold of holds) {
    await endHold(unit, hold, 'released');
  }
}

export const releaseHoldWithDeal = react('deals', async ({before, after}, unit) => {
  if (before?.status === 'open' && before.quoteId && (!after || after.status === 'lost')) {
    await releaseDealHold(unit, before.id);
  }
});
