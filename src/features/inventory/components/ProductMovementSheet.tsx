import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {useCommand} from '@core/commands/useCommand';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Product, Variant} from '@domain/catalogue/records';
import {valuesOf} from '@domain/catalogue/variantGrid';
import {moveStock} from '@domain/inventory/commands';
import {availableAt, levelId} from '@domain/inventory/stock';
import {groupBy} from '@domain/kernel/lists';
import {useProductVariants} from '@features/catalogue/hooks/useProductVariants';
import {
  FormSheet,
  Inline,
  NotReady,
  NumberField,
  Sheet,
  Stack,
  Text,
  useToast,
} from '@shared/components';
import {useForm, useOnceFresh, type Form} from '@shared/hooks';
import {useMovementDefaults} from '../hooks/useMovementDefaults';
import {useInventoryText} from '../locales';
import {ReasonField} from './ReasonField';
import {WarehouseField} from './WarehouseField';

const movementFields = moveStock.input.shape;

const productMovement = z
  .object({
    fromWh: movementFields.fromWh,
    toWh: movementFields.toWh,
    reason: movementFields.reason,
    lines: z.array(
      z.object({
        variantId: movementFields.variantId,
        qty: z.preprocess((qty: number | null) => qty || null, movementFields.qty.nullable()),
      }),
    ),
  })
  .refine(({lines}) => lines.some(({qty}) => qty), 'no-quantity');

type ProductMovement = z.input<typeof productMovement>;

interface QuantityFieldProps {
  form: Form<ProductMovement>;
  index: number;
  variantId: string;
  label: string;
}

/** Its hint is the available stock at a transfer's source, or at a delivery's destination. */
function QuantityField({form, index, variantId, label}: QuantityFieldProps) {
  const t = useInventoryText();
  const [fromWh, toWh] = useWatch({control: form.control, name: ['fromWh', 'toWh']});
  const warehouseId = fromWh ?? toWh;
  const level = useLiveRecord('stockLevels', warehouseId && levelId(variantId, warehouseId));
  return (
    <View style={styles.quantity}>
      <NumberField
        form={form}
        name={`lines.${index}.qty`}
        label={label}
        hint={level.status === 'ready' ? t('available', {count: availableAt(level.record)}) : '…'}
      />
    </View>
  );
}

interface Props {
  product: Product;
  type: 'in' | 'transfer';
  onClose(): void;
}

function ProductMovementForm({
  product,
  type,
  initialVariants,
  onClose,
}: Props & {initialVariants: readonly Variant[]}) {
  const t = useInventoryText();
  const toast = useToast();
  const runMovement = useCommand(moveStock);
  const [variants] = useState(initialVariants);

  async function recordMovements({lines, ...movement}: ProductMovement) {
    for (const [index, {variantId, qty}] of lines.entries()) {
      if (qty) {
        await runMovement({...movement, variantId, qty});
        // If a later line fails, a retry must not record this one twice.
        form.setValue(`lines.${index}.qty`, null);
      }
    }
  }

  const form: Form<ProductMovement> = useForm(productMovement, recordMovements, {
    defaults: {
      ...useMovementDefaults(type),
      lines: variants.map(({id}) => ({variantId: id, qty: null})),
    },
    onDone() {
      onClose();
      toast(t(type === 'in' ? 'added' : 'transferred'));
    },
  });

  // The last option labels the fields, and the others head the groups: "Red" over "S", "M", "L".
  const groups = groupBy(
    variants.map((variant, index) => ({
      id: variant.id,
      index,
      values: valuesOf(product.options, variant),
    })),
    ({values}) => values.slice(0, -1).join(' / '),
  );

  return (
    <FormSheet
      form={form}
      title={t(`action.${type}`)}
      submitLabel={t(`submit.${type}`)}
      onClose={onClose}>
      {type === 'transfer' && <WarehouseField form={form} name="fromWh" label={t('from')} />}
      <WarehouseField form={form} name="toWh" label={t('to')} />
      {[...groups].map(([heading, fields]) => (
        <Stack key={heading} gap="xs" role="group" aria-label={heading || product.name}>
          {heading ? <Text variant="cardTitle">{heading}</Text> : null}
          <Inline wrap align="top">
            {fields.map(({id, index, values}) => (
              <QuantityField
                key={id}
                form={form}
                index={index}
                variantId={id}
                label={values.at(-1) ?? t('fields.qty')}
              />
            ))}
          </Inline>
        </Stack>
      ))}
      <ReasonField form={form} name="reason" type={type} />
    </FormSheet>
  );
}

/** Records a delivery or a transfer for any number of a product's variants. */
export function ProductMovementSheet(props: Props) {
  const t = useInventoryText();
  const variants = useProductVariants(props.product.id);
  return useOnceFresh([variants]) ? (
    <ProductMovementForm {...props} initialVariants={variants.rows} />
  ) : (
    <Sheet title={t(`action.${props.type}`)} onClose={props.onClose}>
      <NotReady
        status={variants.status === 'ready' ? 'loading' : variants.status}
        retry={variants.retry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({quantity: {width: '31%'}});
