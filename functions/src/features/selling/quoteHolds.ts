import {drawFrom, longestHoldDays} from '@domain/inventory/holds';
import {days} from '@domain/time/durations';
import {toInstantOrLater} from '@domain/time/zonedTime';
import {automatic, react} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';
import {goodsOf} from '@server/features/deals/closing';
import {
  activeHoldsOf,
  endHold,
  findStock,
  holdLots,
  takeFromHolds,
} from '@server/features/inventory/holds';

const shortestHold = days(3);

/** Holds all of the quote's goods or none. What is already held for the customer counts towards it. */
export const holdAcceptedQuote = react('quotes', async ({before, after: quote}, unit) => {
  if (quote?.status !== 'accepted' || before?.status === 'accepted') {
    return;
  }
  const {store, workspace, now} = unit;
  const {dealId, contactId, contactName, number} = quote;
  const [deal, goods, holds] = await Promise.all([
    store.deals.require(dealId),
    goodsOf(unit, quote.lines),
    activeHoldsOf(unit, contactId),
  ]);
  if (deal.status !== 'open') {
    return;
  }
  const own = holds.filter(hold => (hold.dealId ?? dealId) === dealId).flatMap(({lots}) => lots);
  const {
    drawn,
    unmet: [short],
  } = await findStock(unit, drawFrom(own, goods).unmet);
  if (short) {
    const {name: item} = await store.variants.require(short.variantId);
    store.quotes.update(quote, {shortOf: item});
    // As the system, so that an owner who recorded the answer is told too.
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
      now + shortestHold,
      toInstantOrLater(`${quote.validUntil}T23:59`, workspace.timeZone),
    );
    await holdLots(unit, {
      contactId,
      contactName,
      dealId,
      until: Math.min(until, now + days(longestHoldDays)),
      lots: [...taken, ...drawn],
    });
  }
});

export const releaseWithDeal = react('deals', async ({before, after}, unit) => {
  if (before?.status === 'open' && before.quoteId && (!after || after.status === 'lost')) {
    for (const hold of await unit.store.holds.find({
      where: {dealId: before.id, status: 'active'},
      orderBy: 'until',
    })) {
      await endHold(unit, hold, 'released');
    }
  }
});
