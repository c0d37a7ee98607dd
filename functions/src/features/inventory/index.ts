import * as commands from '@domain/inventory/commands';
import {availableOf} from '@domain/inventory/stock';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {automatic, react} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';
import {endHold, expireHoldJob, freeRemovedHold, holdStock} from './holds';
import {countStock, handleStock, moveStock} from './stock';
import {deleteWarehouse, openFirstWarehouse, saveWarehouse} from './warehouses';

const warnOfLowStock = react('variants', async ({before, after}, unit) => {
  if (!before || !after?.active || after.lowStockAt === null) {
    return;
  }
  if (availableOf(before) > after.lowStockAt && availableOf(after) <= after.lowStockAt) {
    // As the system, because whoever took the units may not know that they were the last.
    await notifyAllWho({...unit, actor: automatic('system')}, 'inventory.move', {
      topic: 'stock',
      kind: 'lowStock',
      values: {name: after.name, left: availableOf(after)},
      link: `/inventory/items/${after.id}`,
    });
  }
});

export const inventoryFeature: Feature = {
  name: 'inventory',
  commands: [
    saveWarehouse,
    deleteWarehouse,
    handleStock(commands.moveStock, moveStock),
    handleStock(commands.countStock, countStock),
    handleStock(commands.placeHold, async (unit, details) => ({
      holdId: (await holdStock(unit, details)).id,
    })),
    handle(commands.releaseHold, async (unit, {holdId}) =>
      endHold(unit, await unit.store.holds.require(holdId), 'released'),
    ),
  ],
  jobs: [expireHoldJob],
  reactions: [openFirstWarehouse, warnOfLowStock, freeRemovedHold],
};
