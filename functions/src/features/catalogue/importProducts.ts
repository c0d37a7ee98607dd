import isEqual from 'fast-deep-equal';
import {longestDescription, productImport} from '@domain/catalogue/commands';
import {productReasons} from '@domain/catalogue/importReasons';
import {mergeImported, type Merged} from '@domain/catalogue/mergeImported';
import {productFormat, type ImportedProduct} from '@domain/catalogue/productImport';
import type {Variant} from '@domain/catalogue/records';
import {skuKeyOf} from '@domain/catalogue/skus';
import type {Lot} from '@domain/inventory/holds';
import {groupBy} from '@domain/kernel/lists';
import {fold} from '@domain/search/searchKeys';
import type {Unit} from '@server/core/store/Unit';
import {importFlow} from '@server/features/imports/importFlow';
import type {Stored} from '@server/features/imports/ImportKind';
import {moveStock} from '@server/features/inventory/stock';
import {mainWarehouse} from '@server/features/inventory/warehouses';
import {variantsOfProducts, variantsWithSkus} from './findVariants';
import {writeProduct, type StoredProduct} from './writeProduct';

async function descriptionReader() {
  const {compile} = await import('html-to-text');
  const convert = compile({
    wordwrap: false,
    limits: {maxDepth: 40, maxInputLength: 20 * longestDescription},
    selectors: [
      {selector: 'img', format: 'skip'},
      {selector: 'a', options: {ignoreHref: true}},
      {selector: 'ul', options: {itemPrefix: '• '}},
    ],
  });
  return (text: string) =>
    (/<(\/\w+|br ?\/?|p)>/i.test(text) ? convert(text) : text).slice(0, longestDescription);
}

/** Stores one slice's products in turn, since several of its rows may be about the same one. */
class ProductSlice {
  readonly opening: Omit<Lot, 'warehouseId'>[] = [];

  private constructor(
    private readonly unit: Unit,
    private readonly owners: Map<string, Variant>,
    private readonly products: Map<string, StoredProduct>,
  ) {}

  static async read(unit: Unit, items: readonly ImportedProduct[]) {
    const owners = await variantsWithSkus(
      unit,
      items.flatMap(({variants}) => variants.map(({sku}) => sku)),
    );
    const ids = owners.map(({productId}) => productId);
    const [products, variants] = await Promise.all([
      unit.store.products.getMany(ids),
      variantsOfProducts(unit, ids),
    ]);
    const byProduct = groupBy(variants, ({productId}) => productId);
    return new ProductSlice(
      unit,
      new Map(owners.map(owner => [owner.skuKey, owner])),
      new Map(
        products.map(product => [product.id, {product, variants: byProduct.get(product.id) ?? []}]),
      ),
    );
  }

  store(item: ImportedProduct): Stored {
    const matches = item.variants.flatMap(({sku, isSkuMade}) => {
      const owner = this.owners.get(skuKeyOf(sku));
      return owner ? {owner, isSkuMade} : [];
    });
    const before = this.products.get(matches[0]?.owner.productId ?? '') ?? null;
    // A SKU that we made up proves nothing unless the name agrees.
    const foreign = matches.find(
      ({owner, isSkuMade}) =>
        owner.productId !== before?.product.id ||
        (isSkuMade && fold(before.product.name) !== fold(item.name)),
    );
    const merged: Merged = foreign
      ? {reason: productReasons.skuOfAnother(foreign.owner.sku, foreign.owner.name)}
      : mergeImported(item, before?.product ?? null, before?.variants ?? []);
    if ('reason' in merged) {
      return {outcome: 'skipped', reason: merged.reason};
    }

    const {product, variants} = writeProduct(this.unit, merged.details, before);
    const isChanged = !isEqual(
      [product, variants],
      [before?.product, before?.variants.filter(({isRetired}) => !isRetired)],
    );
    this.products.set(product.id, {
      // Writing the product makes two slices that changed its variants conflict, and one run again.
      product: isChanged
        ? this.unit.store.products.update(product, {importedAt: this.unit.now})
        : product,
      variants: [
        ...variants,
        ...(before?.variants ?? []).filter(({id}) => !variants.some(variant => variant.id === id)),
      ],
    });
    const {isOpened, reason} = this.openStock(item, variants);
    return {outcome: before ? (isChanged || isOpened ? 'updated' : 'unchanged') : 'added', reason};
  }

  /** A file's stock counts only for a variant with no past, so importing twice adds nothing. */
  private openStock(item: ImportedProduct, variants: Variant[]) {
    const differing = item.variants.flatMap(({sku, stock}) => {
      const variant = variants.find(({skuKey}) => skuKey === skuKeyOf(sku));
      return variant?.isStocked && stock !== undefined && stock !== variant.onHand
        ? {variant, qty: stock}
        : [];
    });
    if (differing.length > 0 && !this.unit.actor.permissions.includes('inventory.move')) {
      return {isOpened: false, reason: productReasons.stockForbidden()};
    }
    const fresh = differing.filter(({variant}) => !variant.hasHistory);
    this.opening.push(...fresh.map(({variant, qty}) => ({variantId: variant.id, qty})));
    return {
      isOpened: fresh.length > 0,
      reason: fresh.length < differing.length ? productReasons.stockKept() : undefined,
    };
  }
}

export const productImportFlow = importFlow<ImportedProduct>({
  definition: productImport,
  format: () => productFormat,
  // Small, because each product can bring a hundred variants with their stock.
  sliceSize: 10,
  async prepare(scope) {
    const [{id: toWh}, readDescription] = await Promise.all([
      scope.batch(mainWarehouse),
      descriptionReader(),
    ]);
    return async (unit, items) => {
      const slice = await ProductSlice.read(unit, items);
      const results = items.map(item =>
        slice.store({...item, description: readDescription(item.description)}),
      );
      await Promise.all(
        slice.opening.map(lot => moveStock(unit, {...lot, toWh, reason: 'opening'})),
      );
      return results;
    };
  },
});
