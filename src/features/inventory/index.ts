import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {inventoryText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Inventory: undefined;
    StockItem: {variantId: string};
    Movements: {variantId: string} | undefined;
    Warehouses: undefined;
  }
}

const permission = 'inventory.view';

export const inventoryFeature: AppFeature = {
  screens: {
    Inventory: {
      component: deferred(async () => (await import('./screens/InventoryScreen')).InventoryScreen),
      path: 'inventory',
      permission,
    },
    StockItem: {
      component: deferred(async () => (await import('./screens/StockItemScreen')).StockItemScreen),
      path: 'inventory/items/:variantId',
      permission,
    },
    Movements: {
      component: deferred(async () => (await import('./screens/MovementsScreen')).MovementsScreen),
      path: 'inventory/movements',
      permission,
    },
    Warehouses: {
      component: deferred(
        async () => (await import('./screens/WarehousesScreen')).WarehousesScreen,
      ),
      path: 'inventory/warehouses',
      permission: 'inventory.warehouses',
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Inventory',
        icon: 'package',
        label: () => inventoryText('title'),
        permission,
      },
    ],
  },
};
