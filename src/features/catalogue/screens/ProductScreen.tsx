import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLanguage} from '@core/i18n/defineTexts';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {deleteProduct, setProductActive} from '@domain/catalogue/commands';
import {priceLabel} from '@domain/catalogue/priceList';
import type {Product} from '@domain/catalogue/records';
import {ProductStockButtons} from '@features/inventory/components/ProductStockButtons';
import {
  ActionMenu,
  Badge,
  Card,
  IconButton,
  Inline,
  Notice,
  Screen,
  ScrollBody,
  Stack,
  Text,
  useToast,
  WithRecord,
} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {PhotoGallery} from '../components/PhotoGallery';
import {VariantList} from '../components/VariantList';
import {useCatalogueText} from '../locales';

function ProductActions({product: {id: productId, name, active}}: {product: Product}) {
  const t = useCatalogueText();
  const navigation = useAppNavigation();
  const toast = useToast();
  const setActive = useCommandAction(setProductActive);
  const remove = useCommandAction(deleteProduct, {
    confirm: {
      title: t('delete.title', {name}),
      message: t('delete.message'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    },
    onDone: ({outcome}) =>
      outcome === 'deleted' ? navigation.goBack() : toast(t('delete.archivedInstead')),
  });
  return (
    <>
      <IconButton
        icon="edit-2"
        label={commonText('edit')}
        onPress={() => navigation.navigate('EditProduct', {productId})}
      />
      <ActionMenu
        title={name}
        actions={[
          {
            icon: active ? 'archive' : 'rotate-ccw',
            label: t(active ? 'archive' : 'restore'),
            onPress: () => setActive.run({productId, active: !active}),
          },
          {
            icon: 'trash-2',
            label: commonText('delete'),
            isDestructive: true,
            onPress: () => remove.run({productId}),
          },
        ]}
      />
    </>
  );
}

export function ProductScreen({route}: ScreenProps<'Product'>) {
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const {can} = useMembership();
  const live = useLiveRecord('products', route.params.productId);
  return (
    <Screen
      title={t('records.products')}
      actions={live.record && can('catalogue.edit') && <ProductActions product={live.record} />}
      footer={
        live.record?.kind === 'goods' &&
        live.record.active &&
        can('inventory.move') && <ProductStockButtons product={live.record} />
      }>
      <WithRecord live={live}>
        {product => (
          <ScrollBody>
            {!product.active && <Notice tone="warning" icon="archive" text={t('archivedNotice')} />}
            <Card>
              {product.photos.length > 0 && <PhotoGallery product={product} />}
              <Stack gap="xs">
                <Text variant="header">{product.name}</Text>
                <Inline wrap>
                  <Text variant="cardTitle" color="primary" grow>
                    {priceLabel(product, format, language)}
                  </Text>
                  {product.kind === 'service' && (
                    <Badge tone="primary" label={t('values.products.service')} />
                  )}
                  {product.category ? <Badge label={product.category} /> : null}
                </Inline>
              </Stack>
              {product.description ? (
                <Text color="secondary" selectable>
                  {product.description}
                </Text>
              ) : null}
            </Card>
            <VariantList product={product} />
          </ScrollBody>
        )}
      </WithRecord>
    </Screen>
  );
}
