import type {Wording} from '../csv/reasons';
import {unique} from '../kernel/lists';
import {fold} from '../search/searchKeys';
import {mostVariants, productDetails, type ProductDetails} from './commands';
import {productReasons} from './importReasons';
import type {ImportedProduct} from './productImport';
import type {Product, Variant} from './records';
import {skuKeyOf} from './skus';

export type Merged = {details: ProductDetails & {active?: boolean}} | {reason: Wording};

/** What a product becomes once a file's rows are laid over it. Variants that the file leaves out stay. */
export function mergeImported(
  item: ImportedProduct,
  product: Product | null,
  stored: readonly Variant[],
): Merged {
  const storedNames = product?.options.map(({name}) => name) ?? [];
  // A price list has a row for each variant and no options: its names are not the product's.
  const isPriceList = item.optionNames.length === 0 && storedNames.length > 0;
  const optionNames = isPriceList ? storedNames : item.optionNames;
  const imported = new Map(item.variants.map(variant => [skuKeyOf(variant.sku), variant]));
  const kept = new Map(
    stored
      .filter(({isRetired, skuKey}) => !isRetired || imported.has(skuKey))
      .map(variant => [variant.skuKey, variant]),
  );

  const variants = unique([...kept.keys(), ...imported.keys()]).map(key => {
    const [before, row] = [kept.get(key), imported.get(key)];
    const attrs = new Map(
      [before, row]
        .flatMap(source => Object.entries(source?.attrs ?? {}))
        .map(([name, value]) => [fold(name), value]),
    );
    return {
      variantId: before?.id,
      sku: before?.sku ?? row?.sku ?? '',
      price: row?.price ?? before?.price,
      values: optionNames.flatMap(name => attrs.get(fold(name)) ?? []),
    };
  });
  const name = (isPriceList ? '' : item.name) || product?.name;
  const incomplete = variants.find(({price}) => !price || !name);
  if (incomplete) {
    return {reason: productReasons.incomplete(incomplete.sku)};
  }
  const keepsBasePrice =
    variants.some(({price}) => price === product?.basePrice) ||
    !stored.some(({price}) => price === product?.basePrice);
  const {data} = productDetails.safeParse({
    ...product,
    name,
    optionNames,
    variants,
    description: item.description || product?.description,
    category: item.category || product?.category,
    kind: item.kind ?? product?.kind,
    basePrice: product && keepsBasePrice ? product.basePrice : variants[0]?.price,
  });
  if (!data) {
    return {
      reason:
        variants.length > mostVariants
          ? productReasons.tooManyVariants()
          : productReasons.variantsDoNotFit(),
    };
  }
  return data.kind === 'service' && stored.some(({onHand}) => onHand > 0)
    ? {reason: productReasons.serviceWithStock()}
    : {details: {...data, active: item.active}};
}
