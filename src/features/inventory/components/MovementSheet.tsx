import {useWatch} from 'react-hook-form';
import {countStock, moveStock} from '@domain/inventory/commands';
import type {MovementType} from '@domain/inventory/records';
import {VariantField} from '@features/catalogue/components/VariantPicker';
import {FormSheet, NumberField, TextField, useToast} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useMovementDefaults} from '../hooks/useMovementDefaults';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';
import {ReasonField} from './ReasonField';
import {WarehouseField} from './WarehouseField';

interface Props {
  /** When omitted, the form shows a variant picker. */
  variantId?: string;
  /** The initial warehouse; the oldest when omitted. */
  warehouseId?: string;
  onClose(): void;
}

export function MovementSheet({
  type,
  variantId: fixedVariantId,
  warehouseId,
  onClose,
}: Props & {type: MovementType}) {
  const t = useInventoryText();
  const toast = useToast();
  const form = useCommandForm(moveStock, {
    defaults: {
      variantId: fixedVariantId ?? '',
      ...useMovementDefaults(type, warehouseId),
      note: '',
    },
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
      {!fixedVariantId && <VariantField form={form} name="variantId" />}
      {type !== 'in' && (
        <WarehouseField form={form} name="fromWh" label={t('from')} variantId={variantId} />
      )}
      {type !== 'out' && (
        <WarehouseField form={form} name="toWh" label={t('to')} variantId={variantId} />
      )}
      <NumberField form={form} name="qty" label={t('fields.qty')} />
      <ReasonField form={form} name="reason" type={type} />
      <TextField form={form} name="note" label={t('fields.note')} isLast />
    </FormSheet>
  );
}

export function CountSheet({variantId: fixedVariantId, warehouseId, onClose}: Props) {
  const t = useInventoryText();
  const toast = useToast();
  const [oldestWarehouse] = useWarehouses().rows;
  const form = useCommandForm(countStock, {
    defaults: {
      variantId: fixedVariantId ?? '',
      warehouseId: warehouseId ?? oldestWarehouse?.id ?? '',
      note: '',
    },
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
      {!fixedVariantId && <VariantField form={form} name="variantId" />}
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
