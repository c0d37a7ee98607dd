import {useWatch} from 'react-hook-form';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {productKinds, type Product, type Variant} from '@domain/catalogue/records';
import {
  Card,
  ChoiceField,
  FormScreen,
  NumberField,
  ScreenOfRecord,
  TextField,
} from '@shared/components';
import {commonText} from '@shared/locales';
import {PhotosField} from '../components/PhotosField';
import {VariantsEditor} from '../components/VariantsEditor';
import {useProductForm} from '../hooks/useProductForm';
import {useProductVariants} from '../hooks/useProductVariants';
import {useCatalogueText} from '../locales';

function ProductEditor({
  product,
  variants,
}: {
  product: Product | null;
  variants: readonly Variant[];
}) {
  const t = useCatalogueText();
  const form = useProductForm(product, variants);
  const kind = useWatch({control: form.control, name: 'kind'});
  return (
    <FormScreen form={form} title={t(product ? 'edit' : 'new')}>
      <Card>
        <PhotosField form={form} />
        <TextField form={form} name="name" label={commonText('fields.name')} />
        <TextField form={form} name="basePrice" kind="decimal" label={t('fields.basePrice')} />
        <TextField form={form} name="category" label={t('fields.category')} />
        <TextField form={form} name="description" lines={3} label={t('fields.description')} />
        <ChoiceField
          form={form}
          name="kind"
          label={t('fields.kind')}
          hint={kind === 'service' ? t('serviceHint') : undefined}
          options={productKinds.map(value => ({value, label: t(`values.products.${value}`)}))}
        />
        {kind === 'goods' && (
          <NumberField
            form={form}
            name="lowStockAt"
            label={t('fields.lowStockAt')}
            hint={t('lowStockHint')}
          />
        )}
      </Card>
      <VariantsEditor form={form} />
    </FormScreen>
  );
}

export function EditProductScreen({route}: ScreenProps<'EditProduct'>) {
  const t = useCatalogueText();
  const productId = route.params?.productId;
  const live = useLiveRecord('products', productId);
  const variants = useProductVariants(productId);
  const combinedState = {
    ...(live.status === 'ready' ? variants : live),
    record: live.record,
    isCached: live.isCached || variants.isCached,
  };
  return productId ? (
    <ScreenOfRecord title={t('edit')} live={combinedState} forEditing>
      {product => <ProductEditor product={product} variants={variants.rows} />}
    </ScreenOfRecord>
  ) : (
    <ProductEditor product={null} variants={[]} />
  );
}
