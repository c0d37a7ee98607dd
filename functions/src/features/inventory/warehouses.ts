import * as commands from '@domain/inventory/commands';
import {mostWarehouses, type Warehouse} from '@domain/inventory/records';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import {handle} from '@server/core/commands/handle';
import {react, type Unit} from '@server/core/store/Unit';

const firstWarehouseName = {en: 'Main warehouse', es: 'Almacén principal'};

export const openFirstWarehouse = react('workspaces', ({before, after}, {store, now}) => {
  if (after && !before) {
    store.warehouses.create({name: firstWarehouseName[after.language], createdAt: now});
  }
});

export const saveWarehouse = handle(
  commands.saveWarehouse,
  async ({store, now}, {warehouseId, name}) => {
    const others = (await store.warehouses.find()).filter(({id}) => id !== warehouseId);
    if (others.some(other => fold(other.name) === fold(name))) {
      throw new Refusal('warehouse-name-taken', {field: 'name'});
    }
    if (others.length >= mostWarehouses) {
      throw new Refusal('too-many', {values: {limit: mostWarehouses}});
    }
    const {id} = warehouseId
      ? store.warehouses.update(await store.warehouses.require(warehouseId), {name})
      : store.warehouses.create({name, createdAt: now});
    return {warehouseId: id};
  },
);

export const deleteWarehouse = handle(commands.deleteWarehouse, async ({store}, {warehouseId}) => {
  const [all, holdsStock] = await Promise.all([
    store.warehouses.find(),
    store.stockLevels.exists({warehouseId, qty: {gt: 0}}),
  ]);
  const warehouse = await store.warehouses.require(warehouseId);
  if (holdsStock) {
    throw new Refusal('warehouse-holds-stock');
  }
  if (all.length === 1) {
    throw new Refusal('last-warehouse');
  }
  store.warehouses.remove(warehouse);
});

/** Where stock goes when nobody has said: the oldest warehouse. */
export async function mainWarehouse({store}: Unit): Promise<Warehouse> {
  const warehouse = await store.warehouses.first({orderBy: 'createdAt'});
  if (!warehouse) {
    throw new Error('The workspace has no warehouse');
  }
  return warehouse;
}
