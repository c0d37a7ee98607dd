import {type z} from 'zod';
import type {Lot} from '@domain/inventory/holds';
import type {StockMovement} from '@domain/inventory/records';
import {availableAt, levelId} from '@domain/inventory/stock';
import type {Command, ParsedInputOf, ResultOf} from '@domain/kernel/defineCommand';
import {chunked, isPresent} from '@domain/kernel/lists';
import {mostValuesPerFilter} from '@domain/kernel/query';
import {Refusal} from '@domain/kernel/Refusal';
import {handleInSteps} from '@server/core/commands/handle';
import {inTurn} from '@server/core/store/conflicts';
import type {Unit} from '@server/core/store/Unit';

type LevelKey = Omit<Lot, 'qty'>;

interface LevelChange extends LevelKey {
  onHand?: number;
  held?: number;
}

const readVariantAndLevel = ({store}: Unit, {variantId, warehouseId}: LevelKey) =>
  Promise.all([
    store.variants.require(variantId, 'variantId'),
    store.stockLevels.get(levelId(variantId, warehouseId)),
  ]);

/** Batches the reads of several `changeLevel` calls into one request. */
export const preloadLevels = (unit: Unit, keys: readonly LevelKey[]) =>
  Promise.all(keys.map(key => readVariantAndLevel(unit, key)));

/** Batches the reads of several `moveStock` calls into one request. Refuses an unknown warehouse. */
export const preloadMovements = (unit: Unit, keys: readonly LevelKey[]) =>
  Promise.all([
    preloadLevels(unit, keys),
    ...keys.map(({warehouseId}) => unit.store.warehouses.require(warehouseId)),
  ]);

/** The available units of these variants in every warehouse, largest lot first. */
export async function findAvailableLots(
  {store}: Unit,
  variantIds: readonly string[],
): Promise<Lot[]> {
  const levels = await Promise.all(
    chunked(variantIds, mostValuesPerFilter).map(chunk =>
      store.stockLevels.find({where: {variantId: {in: chunk}}}),
    ),
  );
  return levels
    .flat()
    .map(level => ({
      variantId: level.variantId,
      warehouseId: level.warehouseId,
      qty: availableAt(level),
    }))
    .sort((a, b) => b.qty - a.qty);
}

/** The only function that writes a stock level. Await each call before starting the next. */
export async function changeLevel(
  unit: Unit,
  {onHand = 0, held = 0, ...key}: LevelChange,
): Promise<void> {
  const {store} = unit;
  const [variant, storedLevel] = await readVariantAndLevel(unit, key);
  if (!variant.isStocked) {
    throw new Refusal('service-has-no-stock', {field: 'variantId'});
  }
  const level =
    storedLevel ??
    store.stockLevels.create({
      ...key,
      id: levelId(key.variantId, key.warehouseId),
      productId: variant.productId,
      qty: 0,
      held: 0,
    });
  if (availableAt(level) + onHand - held < 0) {
    const warehouse = await store.warehouses.require(key.warehouseId);
    const details = {
      field: 'qty',
      values: {
        count: availableAt(level),
        held: level.held,
        name: variant.name,
        warehouse: warehouse.name,
      },
    };
    throw level.held > 0
      ? new Refusal('stock-is-held', details)
      : new Refusal('not-enough-stock', details);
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
  await preloadMovements(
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
  await preloadMovements(unit, [{variantId, warehouseId}]);
  const level = await unit.store.stockLevels.get(levelId(variantId, warehouseId));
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
