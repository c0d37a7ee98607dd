import {useWatch, type FieldValues} from 'react-hook-form';
import {SelectField} from '@shared/components';
import type {FieldProps} from '@shared/hooks';
import {useStockLevels} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

/** Holds a warehouse's id. With a variant, each warehouse says how many it has. */
export function WarehouseField<Values extends FieldValues>({
  variantId,
  ...field
}: FieldProps<Values> & {variantId?: string}) {
  const t = useInventoryText();
  const chosen: unknown = useWatch({control: field.form.control, name: field.name});
  const options = useStockLevels(variantId).map(({warehouse, qty, held}) => ({
    value: warehouse.id,
    label: warehouse.name,
    hint: variantId ? t(held > 0 ? 'levelWithHeld' : 'level', {qty, held}) : undefined,
  }));
  return (
    <SelectField
      hint={options.find(({value}) => value === chosen)?.hint}
      {...field}
      options={options}
    />
  );
}
