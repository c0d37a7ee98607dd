import * as commands from '@domain/inventory/commands';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {endHold, expireHoldJob, freeRemovedHold, holdStock} from './holds';
import {detectLowStock, notifyLowStockJob} from './lowStock';
import {countStock, handleStock, moveStock} from './stock';
import {deleteWarehouse, openFirstWarehouse, saveWarehouse} from './warehouses';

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
  jobs: [expireHoldJob, notifyLowStockJob],
  reactions: [openFirstWarehouse, detectLowStock, freeRemovedHold],
};
