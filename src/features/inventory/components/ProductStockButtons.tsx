import {useState} from 'react';
import type {Product} from '@domain/catalogue/records';
import {Button, Inline} from '@shared/components';
import {useWarehouses} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';
import {ProductMovementSheet} from './ProductMovementSheet';

export function ProductStockButtons({product}: {product: Product}) {
  const t = useInventoryText();
  const warehouseCount = useWarehouses().rows.length;
  const [movementType, setMovementType] = useState<'in' | 'transfer' | null>(null);
  return (
    <Inline>
      {warehouseCount > 1 && (
        <Button
          grow
          variant="outline"
          label={t('submit.transfer')}
          onPress={() => setMovementType('transfer')}
        />
      )}
      <Button
        grow
        label={t('submit.in')}
        disabled={warehouseCount === 0}
        onPress={() => setMovementType('in')}
      />
      {movementType && (
        <ProductMovementSheet
          product={product}
          type={movementType}
          onClose={() => setMovementType(null)}
        />
      )}
    </Inline>
  );
}
