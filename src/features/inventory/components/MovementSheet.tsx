import {useWatch} from 'react-hook-form';
import {countStock, moveStock} from '@domain/inventory/commands';
import {reasonsByType, type MovementType} from '@domain/inventory/records';
import {VariantField} from '@features/catalogue/components/VariantPicker';
import {
  ChoiceField,
  FormSheet,
  Inline,
  NumberField,
  Stack,
  TextField,
  useToast,
} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';
import {WarehouseField} from './WarehouseField';

interface Props {
  /** Asked for when it is not given. */
  variantId?: string;
  onClose(): void;
}

export function MovementSheet({type, variantId: given, onClose}: Props & {type: MovementType}) {
  const t = useInventoryText();
  const toast = useToast();
  const [first = '', second = ''] = useWarehouses().rows.map(({id}) => id);
  const sides = {in: {toWh: first}, out: {fromWh: first}, transfer: {fromWh: first, toWh: second}};
  const form = useCommandForm(moveStock, {
    defaults: {variantId: given ?? '', ...sides[type], reason: reasonsByType[type][0], note: ''},
    onDone() {
      onClose();
      toast(t('recorded'));
    },
  });
  const variantId = useWatch({control: form.control, name: 'variantId'});
  return (
    <FormSheet
      form={form}
      title={t(`action.${type}`)}
      submitLabel={t(`submit.${type}`)}
      onClose={onClose}>
      {!given && <VariantField form={form} name="variantId" />}
      <Inline align="top" gap="md">
        {type !== 'in' && (
          <Stack grow>
            <WarehouseField form={form} name="fromWh" label={t('from')} variantId={variantId} />
          </Stack>
        )}
        {type !== 'out' && (
          <Stack grow>
            <WarehouseField form={form} name="toWh" label={t('to')} variantId={variantId} />
          </Stack>
        )}
      </Inline>
      <NumberField form={form} name="qty" label={t('fields.qty')} />
      <ChoiceField
        form={form}
        name="reason"
        label={t('fields.reason')}
        options={reasonsByType[type].map(value => ({
          value,
          label: t(`values.stockMovements.${value}`),
        }))}
      />
      <TextField form={form} name="note" label={t('fields.note')} isLast />
    </FormSheet>
  );
}

export function CountSheet({variantId: given, onClose}: Props) {
  const t = useInventoryText();
  const toast = useToast();
  const form = useCommandForm(countStock, {
    defaults: {variantId: given ?? '', warehouseId: useWarehouses().rows[0]?.id ?? '', note: ''},
    onDone({difference}) {
      onClose();
      toast(
        difference === 0
          ? t('countMatches')
          : t('corrected', {difference: difference > 0 ? `+${difference}` : difference}),
      );
    },
  });
  const variantId = useWatch({control: form.control, name: 'variantId'});
  return (
    <FormSheet
      form={form}
      title={t('action.count')}
      submitLabel={t('submit.count')}
      onClose={onClose}>
      {!given && <VariantField form={form} name="variantId" />}
      <WarehouseField
        form={form}
        name="warehouseId"
        label={t('records.warehouses')}
        variantId={variantId}
      />
      <NumberField form={form} name="qty" label={t('counted')} hint={t('countedHint')} />
      <TextField form={form} name="note" label={t('fields.note')} isLast />
    </FormSheet>
  );
}
