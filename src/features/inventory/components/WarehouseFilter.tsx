import {FilterChip} from '@shared/components';
import {commonText} from '@shared/locales';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

interface Props {
  warehouseId: string | undefined;
  onChange(warehouseId: string | undefined): void;
}

/** Renders nothing in a workspace with a single warehouse. */
export function WarehouseFilter({warehouseId, onChange}: Props) {
  const t = useInventoryText();
  const {rows: warehouses} = useWarehouses();
  if (warehouses.length <= 1) {
    return null;
  }
  return (
    <FilterChip
      label={t('records.warehouses')}
      anyLabel={commonText('all')}
      options={warehouses.map(({id, name}) => ({value: id, label: name}))}
      value={warehouseId}
      onChange={onChange}
    />
  );
}
