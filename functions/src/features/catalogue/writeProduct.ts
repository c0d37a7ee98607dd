import Big from 'big.js';
import type {ProductDetails} from '@domain/catalogue/commands';
import type {Product, Variant} from '@domain/catalogue/records';
import {skuKeyOf} from '@domain/catalogue/skus';
import {attrsOf, valuesInUse, variantName} from '@domain/catalogue/variantGrid';
import {Refusal} from '@domain/kernel/Refusal';
import type {Unit} from '@server/core/store/Unit';

export interface StoredProduct {
  product: Product;
  /** The retired ones included. */
  variants: Variant[];
}

const refuseIfStocked = ({name, onHand}: Variant) => {
  if (onHand > 0) {
    throw new Refusal('variant-holds-stock', {values: {name, onHand}});
  }
};

/** The stored variant that each entry continues: by its id, or else by its SKU. */
function continuations(entries: ProductDetails['variants'], stored: Variant[]) {
  const unclaimed = new Set(stored);
  const claim = (matches: (variant: Variant) => boolean) => {
    const found = [...unclaimed].find(matches);
    return found && unclaimed.delete(found) ? found : undefined;
  };
  const byId = entries.map(({variantId}) => claim(({id}) => id === variantId));
  const continued = entries.map(
    ({sku}, index) => byId[index] ?? claim(({skuKey}) => skuKey === skuKeyOf(sku)),
  );
  return {continued, dropped: [...unclaimed]};
}

/**
 * Writes a product and its variants, whose SKUs are known to be free. It reads nothing, and
 * refuses before its first write, so an import can go on to the next product.
 */
export function writeProduct(
  {store, now}: Unit,
  {productId, optionNames, variants: entries, ...details}: ProductDetails & {active?: boolean},
  stored: StoredProduct | null,
): StoredProduct {
  const {continued, dropped} = continuations(entries, stored?.variants ?? []);
  (details.kind === 'service' && stored ? stored.variants : dropped).forEach(refuseIfStocked);

  const prices = entries
    .map(({price}) => price ?? details.basePrice)
    .sort((a, b) => new Big(a).cmp(b));
  const fields = {
    ...details,
    active: details.active ?? stored?.product.active ?? true,
    options: optionNames.map((name, index) => ({name, values: valuesInUse(entries, index)})),
    skus: entries.map(({sku}) => sku),
    priceRange: {least: prices[0] ?? details.basePrice, most: prices.at(-1) ?? details.basePrice},
  };
  const product = stored
    ? store.products.update(stored.product, fields)
    : store.products.create({...fields, createdAt: now});

  dropped.forEach(variant =>
    variant.hasHistory
      ? store.variants.update(variant, {isRetired: true, active: false})
      : store.variants.remove(variant),
  );
  const variants = entries.map(({sku, values, price = product.basePrice}, position) => {
    const described = {
      sku,
      price,
      position,
      attrs: attrsOf(optionNames, values),
      isRetired: false,
      name: variantName(product.name, values),
      photo: product.photos[0] ?? null,
      active: product.active,
      isStocked: product.kind === 'goods',
      lowStockAt: product.lowStockAt,
    };
    const earlier = continued[position];
    return earlier
      ? store.variants.update(earlier, described)
      : store.variants.create({
          ...described,
          productId: product.id,
          hasHistory: false,
          onHand: 0,
          held: 0,
        });
  });
  return {product, variants};
}
