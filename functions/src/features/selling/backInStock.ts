import {availableOf} from '@domain/inventory/stock';
import {Refusal} from '@domain/kernel/Refusal';
import {toHundredths} from '@domain/money/decimal';
import type {Wait} from '@domain/selling/records';
import {enqueue} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {defineCall, joinList, tell} from './waitingList';
import {sellingWording} from './wording';

/** Notes that a customer wants more of a variant than is available. */
export async function waitForStock(
  unit: Unit,
  {contactId, variantId, qty}: {contactId: string; variantId: string; qty: number},
): Promise<Wait> {
  const [variant] = await Promise.all([
    unit.store.variants.require(variantId, 'variantId'),
    unit.store.contacts.get(contactId),
  ]);
  if (!variant.isStocked) {
    throw new Refusal('service-has-no-stock', {field: 'variantId'});
  }
  if (!variant.active) {
    throw new Refusal('product-archived', {field: 'variantId', values: {name: variant.name}});
  }
  if (availableOf(variant) >= qty) {
    throw new Refusal('not-sold-out', {field: 'variantId', values: {count: availableOf(variant)}});
  }
  unit.store.variants.update(variant, {isAwaited: true, hasHistory: true});
  return joinList(unit, {
    contactId,
    kind: 'stock',
    listId: variantId,
    subjectId: variantId,
    name: variant.name,
    qty,
  });
}

export const announceStockJob = defineCall(
  'selling.announceStock',
  async (unit, waits, {listId, after}) => {
    const {store, workspace} = unit;
    const variant = await store.variants.get(listId);
    if (!variant?.active) {
      return false;
    }
    let units = Math.min(variant.unitsToAnnounce ?? 0, availableOf(variant));
    for (const wait of waits) {
      const isTold =
        units > 0 &&
        (await tell(unit, wait, {
          content: {text: sellingWording[workspace.language].backInStock(variant.name)},
          template: {use: 'backInStock', values: {product: variant.name}},
        }));
      if (isTold) {
        store.waits.update(wait, {status: 'told'});
        units = Math.max(0, units - wait.qty);
      }
    }
    const isEveryoneTold = !after && waits.length === 0;
    store.variants.update(
      variant,
      isEveryoneTold ? {isAwaited: false, unitsToAnnounce: 0} : {unitsToAnnounce: units},
    );
    return units > 0;
  },
);

/** Each unit that becomes available is announced once, whether it was delivered or its hold ended. */
export const noticeRestock = react('variants', ({before, after}, unit) => {
  const gained = before && after?.isAwaited ? availableOf(after) - availableOf(before) : 0;
  if (after && gained > 0) {
    unit.store.variants.update(after, {
      unitsToAnnounce: Math.min(availableOf(after), (after.unitsToAnnounce ?? 0) + gained),
    });
    enqueue(unit, announceStockJob, {listId: after.id});
  }
});

export const countMissedDemand = react('waits', async ({before, after}, {store}) => {
  const units = after?.kind === 'stock' ? after.qty - (before?.qty ?? 0) : 0;
  if (after && units !== 0) {
    const {id, productId, name, price, photo} = await store.variants.require(after.subjectId);
    const product = await store.products.require(productId);
    store.missedDemand.increment(
      productId,
      {requests: before ? 0 : 1, hundredths: units * toHundredths(price), units: {[id]: units}},
      {name: product.name, photo, variantNames: {[id]: name}},
    );
  }
});
