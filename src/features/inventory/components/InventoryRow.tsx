import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Variant} from '@domain/catalogue/records';
import {splitVariantName} from '@domain/catalogue/variantGrid';
import {levelId} from '@domain/inventory/stock';
import {Badge, Photo, RecordRow} from '@shared/components';
import {useInventoryText} from '../locales';
import {StockBadge} from './StockBadge';

interface Props {
  variant: Variant;
  /** Shows this warehouse's units on hand, in place of the availability over all warehouses. */
  warehouseId: string | undefined;
}

export function InventoryRow({variant, warehouseId}: Props) {
  const t = useInventoryText();
  const navigation = useAppNavigation();
  const level = useLiveRecord('stockLevels', warehouseId && levelId(variant.id, warehouseId));
  const {productName, optionValues} = splitVariantName(variant);
  const qty = level.record?.qty ?? 0;
  const heldCount = (warehouseId ? level.record : variant)?.held ?? 0;
  const levelBadge = level.status === 'ready' && (
    <Badge tone={qty > 0 ? 'success' : 'secondary'} label={t('inWarehouse', {qty})} />
  );
  return (
    <RecordRow
      leading={<Photo fileId={variant.photo} icon="package" />}
      title={productName}
      subtitle={[optionValues, variant.sku].filter(Boolean).join(' · ')}
      badges={
        <>
          {warehouseId ? levelBadge : <StockBadge variant={variant} />}
          {heldCount > 0 && <Badge label={t('heldCount', {count: heldCount})} />}
        </>
      }
      onPress={() => navigation.navigate('StockItem', {variantId: variant.id})}
    />
  );
}
