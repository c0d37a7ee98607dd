import {useAppNavigation} from '@core/features/screens';
import {saveProduct} from '@domain/catalogue/commands';
import type {Product, Variant} from '@domain/catalogue/records';
import {valuesOf} from '@domain/catalogue/variantGrid';
import type {InputOf} from '@domain/kernel/defineCommand';
import {useCommandForm, type Form} from '@shared/hooks';

export type ProductForm = Form<InputOf<typeof saveProduct>>;

const blankProduct: InputOf<typeof saveProduct> = {
  name: '',
  description: '',
  category: '',
  kind: 'goods',
  photos: [],
  basePrice: '',
  lowStockAt: null,
  optionNames: [],
  variants: [{values: [], sku: '', price: ''}],
};

const detailsOf = (
  {id, name, description, category, kind, photos, basePrice, lowStockAt, options}: Product,
  variants: readonly Variant[],
): InputOf<typeof saveProduct> => ({
  productId: id,
  name,
  description,
  category,
  kind,
  photos,
  basePrice,
  lowStockAt,
  optionNames: options.map(option => option.name),
  variants: variants.map(variant => ({
    variantId: variant.id,
    values: valuesOf(options, variant),
    sku: variant.sku,
    // Left empty, it follows the base price when that changes.
    price: variant.price === basePrice ? '' : variant.price,
  })),
});

export function useProductForm(product: Product | null, variants: readonly Variant[]): ProductForm {
  const navigation = useAppNavigation();
  return useCommandForm(saveProduct, {
    defaults: product ? detailsOf(product, variants) : blankProduct,
    onDone: ({productId}) =>
      product ? navigation.goBack() : navigation.replace('Product', {productId}),
  });
}
