import {reasonsByType, type MovementType} from '@domain/inventory/records';
import {useWarehouses} from './useWarehouses';

/** The initial warehouses and reason of a movement form, starting from `warehouseId` if given. */
export function useMovementDefaults(type: MovementType, warehouseId?: string) {
  const warehouseIds = useWarehouses().rows.map(({id}) => id);
  const firstId = warehouseId ?? warehouseIds[0] ?? '';
  const secondId = warehouseIds.find(id => id !== firstId) ?? '';
  const warehousesByType = {
    in: {toWh: firstId},
    out: {fromWh: firstId},
    transfer: {fromWh: firstId, toWh: secondId},
  };
  return {...warehousesByType[type], reason: reasonsByType[type][0]};
}
