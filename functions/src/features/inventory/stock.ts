import {type z} from 'zod';
import type {Lot} from '@domain/inventory/holds';
import type {StockMovement} from '@domain/inventory/records';
import {availableAt, levelId} from '@domain/inventory/stock';
import type {Command, ParsedInputOf, ResultOf} from '@domain/kernel/defineCommand';
import {isPresent} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {handleInSteps} from '@server/core/commands/handle';
import {inTurn} from '@server/core/store/conflicts';
import type {Unit} from '@server/core/store/Unit';

interface LevelChange {
  variantId: string;
  warehouseId: string;
  onHand?: number;
  held?: number;
}

const readPlace = ({store}: Unit, {variantId, warehouseId}: Omit<Lot, 'qty'>) =>
  Promise.all([
    store.variants.require(variantId, 'variantId'),
    store.warehouses.require(warehouseId),
    store.stockLevels.get(levelId(variantId, warehouseId)),
  ]);

/** Reads in one request all that a run of changes will need. */
export const preloadStock = (unit: Unit, places: readonly Omit<Lot, 'qty'>[]) =>
  Promise.all(places.map(place => readPlace(unit, place)));

/** The one place where a level changes. Await each change before starting the next. */
export async function changeLevel(
  unit: Unit,
  {onHand = 0, held = 0, ...place}: LevelChange,
): Promise<void> {
  const {store} = unit;
  const [variant, warehouse, found] = await readPlace(unit, place);
  if (!variant.isStocked) {
    throw new Refusal('service-has-no-stock', {field: 'variantId'});
  }
  const level =
    found ??
    store.stockLevels.create({
      ...place,
      id: levelId(variant.id, warehouse.id),
      productId: variant.productId,
      qty: 0,
      held: 0,
    });
  if (availableAt(level) + onHand - held < 0) {
    const more = {
      field: 'qty',
      values: {
        count: availableAt(level),
        held: level.held,
        name: variant.name,
        warehouse: warehouse.name,
      },
    };
    throw level.held > 0
      ? new Refusal('stock-is-held', more)
      : new Refusal('not-enough-stock', more);
  }
  store.stockLevels.update(level, {qty: level.qty + onHand, held: level.held + held});
  store.variants.update(variant, {
    onHand: variant.onHand + onHand,
    held: variant.held + held,
    hasHistory: true,
  });
}

type Move = Pick<StockMovement, 'variantId' | 'qty' | 'reason'> &
  Partial<Pick<StockMovement, 'fromWh' | 'toWh' | 'note' | 'dealId'>>;

export async function moveStock(
  unit: Unit,
  {variantId, qty, reason, fromWh = null, toWh = null, note = '', dealId = null}: Move,
): Promise<void> {
  const {store, actor, now} = unit;
  await preloadStock(
    unit,
    [fromWh, toWh].filter(isPresent).map(warehouseId => ({variantId, warehouseId})),
  );
  if (fromWh) {
    await changeLevel(unit, {variantId, warehouseId: fromWh, onHand: -qty});
  }
  if (toWh) {
    await changeLevel(unit, {variantId, warehouseId: toWh, onHand: qty});
  }
  const {name} = await store.variants.require(variantId);
  store.stockMovements.create({
    variantId,
    name,
    fromWh,
    toWh,
    qty,
    reason,
    note,
    dealId,
    uid: actor.uid,
    at: now,
  });
}

export async function countStock(
  unit: Unit,
  {variantId, warehouseId, qty, note}: Lot & {note: string},
) {
  const [, , level] = await readPlace(unit, {variantId, warehouseId});
  if (level && qty < level.held) {
    throw new Refusal('count-below-held', {field: 'qty', values: {held: level.held}});
  }
  const difference = qty - (level?.qty ?? 0);
  if (difference !== 0) {
    await moveStock(unit, {
      variantId,
      qty: Math.abs(difference),
      reason: 'count',
      note,
      ...(difference > 0 ? {toWh: warehouseId} : {fromWh: warehouseId}),
    });
  }
  return {difference};
}

/** Commands about one variant queue up, where their transactions would only abort one another. */
export const handleStock = <Of extends Command<z.ZodType<{variantId: string}>>>(
  command: Of,
  run: (unit: Unit, input: ParsedInputOf<Of>) => Promise<ResultOf<Of>>,
) =>
  handleInSteps(command, ({workspace, commit}, input) =>
    inTurn(`stock/${workspace.id}/${input.variantId}`, () => commit(unit => run(unit, input))),
  );
