import {StyleSheet} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Product, Variant} from '@domain/catalogue/records';
import {valuesOf} from '@domain/catalogue/variantGrid';
import {DeliverySheet} from '@features/inventory/components/DeliverySheet';
import {StockBadge} from '@features/inventory/components/StockBadge';
import {useStockLevels, useWarehouses} from '@features/inventory/hooks/useWarehouses';
import {inventoryText} from '@features/inventory/locales';
import {Button, Group, GroupRow, NotReady, ShowMoreButton, Stack, Text} from '@shared/components';
import {useDisclosure, useFormat} from '@shared/hooks';
import {useCatalogueText} from '../locales';

/** Each variant reads a level for every warehouse, so a page holds fewer where there are more. */
const documentsPerPage = 44;

function VariantRow({product, variant}: {product: Product; variant: Variant}) {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const places = useStockLevels(variant.onHand > 0 ? variant.id : undefined).filter(
    ({qty}) => qty > 0,
  );
  const whereabouts = places
    .map(({warehouse, qty}) => `${warehouse.name}\u00a0${format.number(qty)}`)
    .join(' · ');
  const values = valuesOf(product.options, variant).join(' / ');
  return (
    <GroupRow
      label={values || variant.sku}
      hint={[values && variant.sku, whereabouts].filter(Boolean).join('\n')}
      trailing={
        <Stack gap="xs" style={styles.figures}>
          <Text variant="strong">{format.money(variant.price)}</Text>
          <StockBadge variant={variant} />
        </Stack>
      }
      onPress={
        variant.isStocked && can('inventory.view')
          ? () => navigation.navigate('StockItem', {variantId: variant.id})
          : undefined
      }
    />
  );
}

export function VariantList({product}: {product: Product}) {
  const t = useCatalogueText();
  const {can} = useMembership();
  const delivery = useDisclosure();
  const warehouses = useWarehouses();
  const pageSize = Math.max(1, Math.floor(documentsPerPage / (warehouses.rows.length + 1)));
  const variants = useLiveList(
    'variants',
    warehouses.status === 'loading'
      ? null
      : {where: {productId: product.id, isRetired: false}, orderBy: 'position', pageSize},
  );
  if (variants.status !== 'ready') {
    return <NotReady status={variants.status} retry={variants.retry} />;
  }
  return (
    <>
      <Group title={t(product.kind === 'goods' ? 'pricesAndStock' : 'prices')}>
        {variants.rows.map(variant => (
          <VariantRow key={variant.id} product={product} variant={variant} />
        ))}
      </Group>
      {variants.hasMore && variants.rows.length < product.skus.length && (
        <ShowMoreButton onPress={variants.loadMore} />
      )}
      {product.kind === 'goods' && product.active && can('inventory.move') && (
        <Button
          variant="tinted"
          icon="plus"
          label={inventoryText('submit.in')}
          onPress={delivery.open}
        />
      )}
      {delivery.isOpen && (
        <DeliverySheet product={product} variants={variants.rows} onClose={delivery.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({figures: {alignItems: 'flex-end'}});
