import {useState} from 'react';
import {useMembership} from '@core/session/Membership';
import {movementTypes} from '@domain/inventory/records';
import type {SheetAction} from '@shared/components';
import {movementIcons} from '../components/MovementRow';
import {CountSheet, MovementSheet} from '../components/MovementSheet';
import {useInventoryText} from '../locales';
import {useWarehouses} from './useWarehouses';

const kinds = [...movementTypes, 'count'] as const;

/** The menu actions that change stock, and the sheet of the selected action. */
export function useStockActions(defaults: {variantId?: string; warehouseId?: string}) {
  const t = useInventoryText();
  const {can} = useMembership();
  const warehouseCount = useWarehouses().rows.length;
  const availableKinds = kinds.filter(each => warehouseCount >= (each === 'transfer' ? 2 : 1));
  const [kind, setKind] = useState<(typeof kinds)[number] | null>(null);
  const props = {...defaults, onClose: () => setKind(null)};
  const actions = (can('inventory.move') ? availableKinds : []).map((each): SheetAction => ({
    icon: each === 'count' ? 'clipboard' : movementIcons[each],
    label: t(`action.${each}`),
    onPress: () => setKind(each),
  }));
  return {
    actions,
    sheet:
      kind &&
      (kind === 'count' ? <CountSheet {...props} /> : <MovementSheet {...props} type={kind} />),
  };
}
