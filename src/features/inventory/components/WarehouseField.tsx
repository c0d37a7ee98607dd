import {useWatch, type FieldValues} from 'react-hook-form';
import {SelectField, type Option} from '@shared/components';
import type {FieldProps} from '@shared/hooks';
import {useStockLevels} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Shows this variant's stock in each warehouse. */
  variantId?: string;
  /** Adds the option "Wherever there is stock", whose value is null. */
  allowsAny?: boolean;
}

/** A form field whose value is a warehouse id. */
export function WarehouseField<Values extends FieldValues>({
  variantId,
  allowsAny,
  ...field
}: Props<Values>) {
  const t = useInventoryText();
  const selectedId: unknown = useWatch({control: field.form.control, name: field.name});
  const options: Option<string | null>[] = useStockLevels(variantId).map(
    ({warehouse, qty, held}) => ({
      value: warehouse.id,
      label: warehouse.name,
      hint: variantId ? t(held > 0 ? 'levelWithHeld' : 'level', {qty, held}) : undefined,
    }),
  );
  return (
    <SelectField
      hint={options.find(({value}) => value === selectedId)?.hint}
      {...field}
      options={
        allowsAny && options.length > 1
          ? [...options, {value: null, label: t('anyWarehouse')}]
          : options
      }
    />
  );
}
