import {useTeam} from '@core/session/useTeam';
import type {StockMovement} from '@domain/inventory/records';
import {isPresent} from '@domain/kernel/lists';
import {Card, Inline, Stack, Text, Tile} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

export const movementIcons = {
  in: 'arrow-down-left',
  out: 'arrow-up-right',
  transfer: 'repeat',
} as const;
const tones = {in: 'success', out: 'secondary', transfer: 'primary'} as const;
const signs = {in: '+', out: '−', transfer: ''};

export function MovementRow({
  movement: {name, type, qty, reason, note, warehouseIds, uid, at},
}: {
  movement: StockMovement;
}) {
  const t = useInventoryText();
  const format = useFormat();
  const {nameOf} = useTeam();
  const {rows: warehouses} = useWarehouses();
  const route = warehouseIds
    .map(id => warehouses.find(warehouse => warehouse.id === id)?.name ?? t('deletedWarehouse'))
    .join(' → ');
  return (
    <Card>
      <Inline align="top" gap="md">
        <Tile icon={movementIcons[type]} tone={tones[type]} />
        <Stack grow gap="none">
          <Text variant="rowTitle">{name}</Text>
          <Text color="secondary">
            {t(`values.stockMovements.${reason}`)} · {route}
          </Text>
          {note ? <Text>{note}</Text> : null}
          <Text variant="meta" color="secondary">
            {[format.dayAndTime(at), nameOf(uid)].filter(isPresent).join(' · ')}
          </Text>
        </Stack>
        <Text variant="cardTitle" color={type === 'in' ? 'success' : 'text'}>
          {signs[type] + format.number(qty)}
        </Text>
      </Inline>
    </Card>
  );
}
