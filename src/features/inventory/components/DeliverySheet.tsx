import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {useCommand} from '@core/commands/useCommand';
import type {Product, Variant} from '@domain/catalogue/records';
import {valuesOf} from '@domain/catalogue/variantGrid';
import {moveStock} from '@domain/inventory/commands';
import {reasonsByType} from '@domain/inventory/records';
import {recordId} from '@domain/kernel/fields';
import {ChoiceField, FormSheet, Inline, NumberField, useToast} from '@shared/components';
import {useForm, type Form} from '@shared/hooks';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';
import {WarehouseField} from './WarehouseField';

const delivery = z
  .object({
    toWh: recordId,
    reason: z.enum(reasonsByType.in),
    lines: z.array(
      z.object({
        variantId: recordId,
        qty: z.preprocess(
          (typed: number | null) => typed || null,
          moveStock.input.shape.qty.nullable(),
        ),
      }),
    ),
  })
  .refine(({lines}) => lines.some(({qty}) => qty), 'no-quantity');

type Delivery = z.input<typeof delivery>;

interface Props {
  product: Product;
  variants: readonly Variant[];
  onClose(): void;
}

/** Brings stock in for several variants of a product at once. */
export function DeliverySheet({product, variants: live, onClose}: Props) {
  const t = useInventoryText();
  const toast = useToast();
  const move = useCommand(moveStock);
  const [variants] = useState(live);

  async function receive({lines, ...movement}: Delivery) {
    for (const [index, {variantId, qty}] of lines.entries()) {
      if (qty) {
        await move({...movement, variantId, qty});
        // If a later line fails, trying again must not add this one twice.
        form.setValue(`lines.${index}.qty`, null);
      }
    }
  }

  const form: Form<Delivery> = useForm(delivery, receive, {
    defaults: {
      toWh: useWarehouses().rows[0]?.id ?? '',
      reason: reasonsByType.in[0],
      lines: variants.map(({id}) => ({variantId: id, qty: null})),
    },
    onDone() {
      onClose();
      toast(t('added'));
    },
  });

  return (
    <FormSheet form={form} title={t('action.in')} submitLabel={t('submit.in')} onClose={onClose}>
      <WarehouseField form={form} name="toWh" label={t('to')} />
      <Inline wrap align="top" gap="md">
        {variants.map((variant, index) => (
          <View key={variant.id} style={styles.line}>
            <NumberField
              form={form}
              name={`lines.${index}.qty`}
              label={valuesOf(product.options, variant).join(' / ') || t('fields.qty')}
              hint={t('total', {qty: (live.find(({id}) => id === variant.id) ?? variant).onHand})}
            />
          </View>
        ))}
      </Inline>
      <ChoiceField
        form={form}
        name="reason"
        label={t('fields.reason')}
        options={reasonsByType.in.map(value => ({
          value,
          label: t(`values.stockMovements.${value}`),
        }))}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({line: {flexGrow: 1, flexBasis: '28%'}});
