import {contactLabel} from '@domain/contacts/records';
import {type placeHold} from '@domain/inventory/commands';
import {drawFrom, longestHoldDays, type Hold, type Lot, type Need} from '@domain/inventory/holds';
import {availableOf} from '@domain/inventory/stock';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import {days} from '@domain/time/durations';
import {toInstantOrLater} from '@domain/time/zonedTime';
import {defineJob, schedule, unschedule, type JobDefinition} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {changeLevel, findAvailableLots, preloadLevels} from './stock';

async function unhold(unit: Unit, lots: readonly Lot[]) {
  await preloadLevels(unit, lots);
  for (const {variantId, warehouseId, qty} of lots) {
    await changeLevel(unit, {variantId, warehouseId, held: -qty});
  }
}

export const expireHoldJob: JobDefinition<{holdId: string}> = defineJob({
  kind: 'inventory.expireHold',
  run: (scope, {holdId}) =>
    scope.transact(async unit => {
      const hold = await unit.store.holds.get(holdId);
      if (hold && hold.until <= unit.now) {
        await endHold(unit, hold, 'expired');
      }
    }),
});

/** Makes the units available again. A hold that has ended stays as it is. */
export async function endHold(
  unit: Unit,
  hold: Hold,
  status: Exclude<Hold['status'], 'active'>,
): Promise<void> {
  if (hold.status === 'active') {
    await unhold(unit, hold.lots);
    unit.store.holds.update(hold, {status});
    unschedule(unit, expireHoldJob, hold.id);
  }
}

export async function holdLots(
  unit: Unit,
  {lots, ...details}: Pick<Hold, 'contactId' | 'contactName' | 'dealId' | 'until'> & {lots: Lot[]},
): Promise<Hold> {
  const {store, actor, now} = unit;
  const named: Hold['lots'] = [];
  await preloadLevels(unit, lots);
  for (const {variantId, warehouseId, qty} of lots) {
    await changeLevel(unit, {variantId, warehouseId, held: qty});
    named.push({variantId, warehouseId, qty, name: (await store.variants.require(variantId)).name});
  }
  const hold = store.holds.create({
    ...details,
    lots: named,
    status: 'active',
    placedByUid: actor.uid,
    createdAt: now,
  });
  schedule(unit, expireHoldJob, {holdId: hold.id}, {key: hold.id, at: hold.until});
  return hold;
}

export const activeHoldsOf = ({store}: Unit, contactId: string) =>
  store.holds.find({where: {contactId, status: 'active'}, orderBy: 'until'});

export async function holdStock(
  unit: Unit,
  {contactId, variantId, warehouseId, qty, ...typed}: ParsedInputOf<typeof placeHold>,
): Promise<Hold> {
  const {store, workspace, now} = unit;
  const until = toInstantOrLater(typed.until, workspace.timeZone);
  if (until <= now || until > now + days(longestHoldDays)) {
    throw new Refusal('hold-period', {field: 'until', values: {days: longestHoldDays}});
  }
  const [contact, variant, availableLots] = await Promise.all([
    store.contacts.require(contactId, 'contactId'),
    store.variants.require(variantId, 'variantId'),
    findAvailableLots(unit, [variantId]),
  ]);
  const {drawn, unmet} = drawFrom(availableLots, [{variantId, qty}]);
  if (unmet.length > 0) {
    throw new Refusal('not-enough-to-hold', {field: 'qty', values: {count: availableOf(variant)}});
  }
  return holdLots(unit, {
    contactId,
    contactName: contactLabel(contact),
    dealId: null,
    until,
    lots: warehouseId ? [{variantId, warehouseId, qty}] : drawn,
  });
}

/**
 * Frees the held units that a sale needs, and says which they were. The deal's own hold ends whole;
 * one placed by hand for the same customer keeps what the sale does not need.
 */
export async function takeFromHolds(
  unit: Unit,
  holds: readonly Hold[],
  {dealId, needs, endAs}: {dealId: string; needs: readonly Need[]; endAs: 'sold' | 'quoted'},
) {
  const taken: Lot[] = [];
  let missing = needs;
  for (const hold of [
    ...holds.filter(each => each.dealId === dealId),
    ...holds.filter(each => each.dealId === null),
  ]) {
    const {drawn, spare, unmet} = drawFrom(hold.lots, missing);
    if (hold.dealId || spare.length === 0) {
      await endHold(unit, hold, drawn.length > 0 ? endAs : 'released');
    } else {
      await unhold(unit, drawn);
      unit.store.holds.update(hold, {lots: spare});
    }
    taken.push(...drawn.map(({name, ...lot}) => lot));
    missing = unmet;
  }
  return {taken, missing};
}

/** A hold goes when its contact does. */
export const freeRemovedHold = react('holds', async ({before, after}, unit) => {
  if (before?.status === 'active' && !after) {
    await unhold(unit, before.lots);
    unschedule(unit, expireHoldJob, before.id);
  }
});
