import type {PropsWithChildren} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {availableOf} from '@domain/inventory/stock';
import {toMoney} from '@domain/money/decimal';
import {figuresOf, type TypedLine} from '@domain/quotes/lines';
import {lineAmount} from '@domain/quotes/quoteTotals';
import {StockBadge} from '@features/inventory/components/StockBadge';
import {
  Badge,
  Card,
  IconButton,
  Inline,
  NumberField,
  Stack,
  Text,
  TextField,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import type {LinesForm} from '../hooks/linesForm';
import {useQuotesText} from '../locales';

interface Props extends PropsWithChildren {
  form: LinesForm;
  index: number;
  onRemove(): void;
}

function LineStock({variantId, qty}: {variantId: string; qty: number}) {
  const t = useQuotesText();
  const {record: variant} = useLiveRecord('variants', variantId);
  if (!variant) {
    return null;
  }
  const available = availableOf(variant);
  return (
    <Inline wrap>
      <Text variant="meta" color="secondary">
        {variant.sku}
      </Text>
      {variant.isStocked && available > 0 && qty > available ? (
        <Badge tone="warning" label={t('line.short', {count: available})} />
      ) : (
        <StockBadge variant={variant} />
      )}
    </Inline>
  );
}

export function LineCard({form, index, onRemove, children}: Props) {
  const t = useQuotesText();
  const format = useFormat();
  // Undefined for a moment after the last line is removed.
  const line: TypedLine | undefined = useWatch({control: form.control, name: `lines.${index}`});
  const figures = figuresOf(line);
  return (
    <Card>
      <Stack role="group" aria-label={t('line.numbered', {number: index + 1})}>
        <Inline align={line?.variantId ? 'top' : 'bottom'}>
          <Stack grow gap="xs">
            {line?.variantId ? (
              <>
                <Text variant="rowTitle">{line.name}</Text>
                <LineStock variantId={line.variantId} qty={line.qty} />
              </>
            ) : (
              <TextField form={form} name={`lines.${index}.name`} label={t('line.description')} />
            )}
          </Stack>
          <IconButton
            icon="trash-2"
            color="secondary"
            label={t('line.remove', {number: index + 1})}
            onPress={onRemove}
          />
        </Inline>
        {children}
        <Inline align="top">
          <Stack grow>
            <NumberField form={form} name={`lines.${index}.qty`} label={t('line.qty')} />
          </Stack>
          <Stack style={styles.price}>
            <TextField
              form={form}
              name={`lines.${index}.unitPrice`}
              kind="decimal"
              label={t('line.unitPrice')}
            />
          </Stack>
          <Stack grow>
            <TextField
              form={form}
              name={`lines.${index}.discountPct`}
              kind="decimal"
              label={t('line.discount')}
            />
          </Stack>
        </Inline>
        {figures && (
          <Text variant="strong" align="right">
            {format.money(toMoney(lineAmount(figures)))}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({price: {width: '36%'}});
