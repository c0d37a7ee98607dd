import {useState} from 'react';
import {deleteWarehouse, saveWarehouse} from '@domain/inventory/commands';
import type {Warehouse} from '@domain/inventory/records';
import {
  ActionMenu,
  Button,
  FormSheet,
  Group,
  GroupRow,
  NotReady,
  Screen,
  ScrollBody,
  TextField,
} from '@shared/components';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

function WarehouseSheet({
  warehouse: {id, name = ''},
  onClose,
}: {
  warehouse: Partial<Warehouse>;
  onClose(): void;
}) {
  const t = useInventoryText();
  const form = useCommandForm(saveWarehouse, {
    defaults: {...(id && {warehouseId: id}), name},
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t(id ? 'warehouses.rename' : 'warehouses.add')} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={commonText('fields.name')} isLast />
    </FormSheet>
  );
}

function WarehouseRow({warehouse: {id, name}, onRename}: {warehouse: Warehouse; onRename(): void}) {
  const t = useInventoryText();
  const remove = useCommandAction(deleteWarehouse, {
    confirm: {
      title: t('warehouses.deleteTitle', {name}),
      message: t('warehouses.deleteMessage'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    },
  });
  return (
    <GroupRow
      icon="home"
      label={name}
      trailing={
        <ActionMenu
          title={name}
          label={t('warehouses.actions', {name})}
          actions={[
            {icon: 'edit-2', label: t('warehouses.rename'), onPress: onRename},
            {
              icon: 'trash-2',
              label: commonText('delete'),
              isDestructive: true,
              onPress: () => remove.run({warehouseId: id}),
            },
          ]}
        />
      }
    />
  );
}

export function WarehousesScreen() {
  const t = useInventoryText();
  const {rows, status, retry} = useWarehouses();
  const [edited, setEdited] = useState<Partial<Warehouse> | null>(null);
  return (
    <Screen
      title={t('warehouses.title')}
      footer={<Button icon="plus" label={t('warehouses.add')} onPress={() => setEdited({})} />}>
      {status === 'ready' ? (
        <ScrollBody>
          <Group footnote={t('warehouses.hint')}>
            {rows.map(warehouse => (
              <WarehouseRow
                key={warehouse.id}
                warehouse={warehouse}
                onRename={() => setEdited(warehouse)}
              />
            ))}
          </Group>
        </ScrollBody>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
      {edited && <WarehouseSheet warehouse={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
