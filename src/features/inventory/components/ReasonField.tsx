import type {FieldValues} from 'react-hook-form';
import {reasonsByType, type MovementType} from '@domain/inventory/records';
import {ChoiceField} from '@shared/components';
import type {FieldProps} from '@shared/hooks';
import {useInventoryText} from '../locales';

export function ReasonField<Values extends FieldValues>({
  type,
  ...field
}: Omit<FieldProps<Values>, 'label'> & {type: MovementType}) {
  const t = useInventoryText();
  const options = reasonsByType[type].map(value => ({
    value,
    label: t(`values.stockMovements.${value}`),
  }));
  return <ChoiceField {...field} label={t('fields.reason')} options={options} />;
}
