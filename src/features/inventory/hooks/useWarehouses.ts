import {useLiveList} from '@core/live/useLiveList';
import {mostWarehouses} from '@domain/inventory/records';

/** The oldest comes first, and is the usual choice. */
export const useWarehouses = () =>
  useLiveList('warehouses', {orderBy: 'createdAt', pageSize: mostWarehouses});

/** A variant's stock in each warehouse, the empty ones included. */
export function useStockLevels(variantId: string | undefined) {
  const {rows: levels} = useLiveList(
    'stockLevels',
    variantId ? {where: {variantId}, pageSize: 4 * mostWarehouses} : null,
  );
  return useWarehouses().rows.map(warehouse => {
    const {qty = 0, held = 0} = levels.find(({warehouseId}) => warehouseId === warehouse.id) ?? {};
    return {warehouse, qty, held};
  });
}
