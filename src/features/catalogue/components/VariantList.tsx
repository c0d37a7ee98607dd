import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Product, Variant} from '@domain/catalogue/records';
import {valuesOf} from '@domain/catalogue/variantGrid';
import {StockBadge} from '@features/inventory/components/StockBadge';
import {useStockLevels, useWarehouses} from '@features/inventory/hooks/useWarehouses';
import {Group, Inline, NotReady, ShowMoreButton, Text, Touchable} from '@shared/components';
import {space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {useProductVariants} from '../hooks/useProductVariants';
import {useCatalogueText} from '../locales';

/** Each variant also reads one level per warehouse, so more warehouses mean a smaller page. */
const documentsPerPage = 44;

function VariantRow({product, variant}: {product: Product; variant: Variant}) {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const levelSummary = useStockLevels(variant.onHand > 0 ? variant.id : undefined)
    .filter(({qty}) => qty > 0)
    .map(({warehouse, qty}) => `${warehouse.name}:\u00a0${format.number(qty)}`)
    .join(' · ');
  const content = (
    <>
      <Inline align="top">
        <Text variant="rowTitle" grow>
          {valuesOf(product.options, variant).join(' / ') || product.name}
        </Text>
        <Text variant="strong">{format.money(variant.price)}</Text>
      </Inline>
      <Inline>
        <Text variant="meta" color="secondary" numberOfLines={1} grow>
          {variant.sku}
        </Text>
        <StockBadge variant={variant} />
      </Inline>
      {levelSummary ? <Text variant="meta">{levelSummary}</Text> : null}
    </>
  );
  return variant.isStocked && can('inventory.view') ? (
    <Touchable
      onPress={() => navigation.navigate('StockItem', {variantId: variant.id})}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function VariantList({product}: {product: Product}) {
  const t = useCatalogueText();
  const warehouses = useWarehouses();
  const pageSize = Math.max(1, Math.floor(documentsPerPage / (warehouses.rows.length + 1)));
  const variants = useProductVariants(
    warehouses.status === 'loading' ? undefined : product.id,
    pageSize,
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
    </>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md},
});
