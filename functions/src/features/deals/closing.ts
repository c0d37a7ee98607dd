import type {Deal, DealStatus} from '@domain/deals/records';
import {drawFrom, needsOf, type Lot, type Need} from '@domain/inventory/holds';
import {levelId} from '@domain/inventory/stock';
import {Refusal} from '@domain/kernel/Refusal';
import {getVariantIds, type QuoteLine} from '@domain/quotes/lines';
import type {Unit} from '@server/core/store/Unit';
import {activeHoldsOf, takeFromHolds} from '@server/features/inventory/holds';
import {findAvailableLots, moveStock, preloadMovements} from '@server/features/inventory/stock';
import {mainWarehouse} from '@server/features/inventory/warehouses';
import {requireOpenDeal, stepTo} from './editing';
import {variantsOfLines} from './pricing';
import {firstStage} from './stages';

const closedAs = (unit: Unit, {stageId, stageHistory}: Deal, status: DealStatus) =>
  stepTo(unit, stageHistory, {id: stageId, name: stageHistory.at(-1)?.stageName ?? ''}, status);

/** What the lines take from stock, which leaves out services and free text. */
export async function goodsOf(unit: Unit, lines: readonly QuoteLine[]): Promise<Need[]> {
  const stocked = (await variantsOfLines(unit, lines))
    .filter(({isStocked}) => isStocked)
    .map(({id}) => id);
  return needsOf(lines).filter(({variantId}) => stocked.includes(variantId));
}

/** Splits the needs over all warehouses, largest lot first. Refuses a shortage. */
async function allocateAcrossWarehouses(unit: Unit, needs: readonly Need[]): Promise<Lot[]> {
  const {
    drawn,
    unmet: [shortage],
  } = drawFrom(await findAvailableLots(unit, getVariantIds(needs)), needs);
  if (shortage) {
    const {name} = await unit.store.variants.require(shortage.variantId);
    throw new Refusal('deal-short-of-stock', {values: {name, count: shortage.qty}});
  }
  return drawn;
}

async function sellLots(unit: Unit, dealId: string, lots: readonly Lot[]) {
  await preloadMovements(unit, lots);
  for (const lot of lots) {
    await moveStock(unit, {...lot, fromWh: lot.warehouseId, reason: 'sale', dealId});
  }
}

/** Held units leave from where they are held; the rest from `warehouseId`, or any if it is null. */
export async function winDeal(
  unit: Unit,
  {dealId, warehouseId}: {dealId: string; warehouseId: string | null},
): Promise<void> {
  const deal = await requireOpenDeal(unit, dealId);
  const levelKeys = warehouseId ? needsOf(deal.items).map(need => ({...need, warehouseId})) : [];
  const [goods, holds] = await Promise.all([
    goodsOf(unit, deal.items),
    activeHoldsOf(unit, deal.contactId),
    preloadMovements(unit, levelKeys),
    // Preloaded for the commission reaction.
    deal.partnerId && unit.store.partners.get(deal.partnerId),
  ]);
  const {taken: heldLots, missing} = await takeFromHolds(unit, holds, {
    dealId,
    needs: goods,
    endAs: 'sold',
  });
  // Sold first, because the units that the holds just freed would otherwise be allocated again.
  await sellLots(unit, dealId, heldLots);
  const otherLots = warehouseId
    ? missing.map(need => ({...need, warehouseId}))
    : await allocateAcrossWarehouses(unit, missing);
  await sellLots(unit, dealId, otherLots);
  unit.store.deals.update(deal, {
    ...closedAs(unit, deal, 'won'),
    soldLots: [...heldLots, ...otherLots],
  });
}

export async function loseDeal(
  unit: Unit,
  {dealId, reason}: {dealId: string; reason: string},
): Promise<void> {
  const deal = await requireOpenDeal(unit, dealId);
  unit.store.deals.update(deal, {...closedAs(unit, deal, 'lost'), lostReason: reason});
}

/** Units whose warehouse has since been deleted return to the main one. */
async function putBack(unit: Unit, {id: dealId, soldLots}: Deal) {
  const {store} = unit;
  await Promise.all(
    soldLots.flatMap(({variantId, warehouseId}) => [
      store.variants.get(variantId),
      store.warehouses.get(warehouseId),
      store.stockLevels.get(levelId(variantId, warehouseId)),
    ]),
  );
  for (const lot of soldLots) {
    if ((await store.variants.get(lot.variantId))?.isStocked) {
      const {id: toWh} =
        (await store.warehouses.get(lot.warehouseId)) ?? (await mainWarehouse(unit));
      await moveStock(unit, {...lot, toWh, reason: 'dealReopened', dealId});
    }
  }
}

export async function reopenDeal(unit: Unit, {dealId}: {dealId: string}): Promise<void> {
  const {store} = unit;
  const deal = await store.deals.require(dealId);
  if (deal.status !== 'open') {
    const [stage] = await Promise.all([store.stages.get(deal.stageId), putBack(unit, deal)]);
    store.deals.update(deal, {
      ...stepTo(unit, deal.stageHistory, stage ?? (await firstStage(unit))),
      soldLots: [],
      lostReason: '',
    });
  }
}
