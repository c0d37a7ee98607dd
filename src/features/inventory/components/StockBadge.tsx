import type {Variant} from '@domain/catalogue/records';
import {availableOf} from '@domain/inventory/stock';
import {Badge} from '@shared/components';
import {inventoryText, useInventoryText} from '../locales';

const tones = {in: 'success', low: 'warning', out: 'error'} as const;

export function stockLabel(variant: Pick<Variant, 'onHand' | 'held'>): string {
  const count = availableOf(variant);
  if (count > 0) {
    return inventoryText('available', {count});
  }
  return inventoryText(variant.held > 0 ? 'allHeld' : 'state.out');
}

export function StockBadge({variant}: {variant: Variant}) {
  const t = useInventoryText();
  const {stockState} = variant;
  return (
    stockState && (
      <Badge
        tone={tones[stockState]}
        label={
          stockState === 'low' ? t('onlyLeft', {count: availableOf(variant)}) : stockLabel(variant)
        }
      />
    )
  );
}
