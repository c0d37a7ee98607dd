import * as commands from '@domain/catalogue/commands';
import type {Variant} from '@domain/catalogue/records';
import {claimSku, generateSku, skuKeyOf} from '@domain/catalogue/skus';
import {Refusal} from '@domain/kernel/Refusal';
import {handle} from '@server/core/commands/handle';
import {keepFile} from '@server/core/files/fileLifetime';
import type {Unit} from '@server/core/store/Unit';
import {variantsOfProducts, variantsWithSkus} from './findVariants';
import {writeProduct, type StoredProduct} from './writeProduct';

export async function requireProduct(unit: Unit, productId: string): Promise<StoredProduct> {
  const [product, variants] = await Promise.all([
    unit.store.products.require(productId),
    variantsOfProducts(unit, [productId]),
  ]);
  return {product, variants};
}

/** Refuses a typed SKU that is in use, and makes a free one for each blank. */
async function withFreeSkus(unit: Unit, {productId, name, variants}: commands.ProductDetails) {
  const takenKeys = new Set(variants.map(({sku}) => skuKeyOf(sku)));
  const keptIds = variants.map(({variantId}) => variantId);
  for (;;) {
    const claimed = new Set(takenKeys);
    const filled = variants.map(entry => ({
      ...entry,
      sku: entry.sku || claimSku(generateSku(name, entry.values), claimed),
    }));
    const entryWith = ({skuKey}: Variant) => filled.findIndex(({sku}) => skuKeyOf(sku) === skuKey);
    // A retired variant keeps its SKU, which a new entry of its product can take by reviving it.
    const clashes = (
      await variantsWithSkus(
        unit,
        filled.map(({sku}) => sku),
      )
    ).filter(
      owner =>
        owner.productId !== productId ||
        (owner.hasHistory && !keptIds.includes(owner.id) && keptIds[entryWith(owner)]),
    );
    if (clashes.length === 0) {
      return filled;
    }
    for (const owner of clashes) {
      if (variants[entryWith(owner)]?.sku) {
        throw new Refusal('sku-taken', {
          field: `variants.${entryWith(owner)}.sku`,
          values: {sku: owner.sku, name: owner.name},
        });
      }
      takenKeys.add(owner.skuKey);
    }
  }
}

const saveProduct = handle(commands.saveProduct, async (unit, details) => {
  const [stored, variants, files] = await Promise.all([
    details.productId ? requireProduct(unit, details.productId) : null,
    withFreeSkus(unit, details),
    unit.store.files.getMany(details.photos),
  ]);
  // A photo belongs to one product, which drops the file when it is done with it.
  if (files.some(({id, isKept}) => isKept && !stored?.product.photos.includes(id))) {
    throw new Refusal('file-expired');
  }
  await Promise.all(details.photos.map(fileId => keepFile(unit, fileId, 'productPhoto')));
  const written = writeProduct(unit, {...details, variants}, stored);
  return {productId: written.product.id, variantIds: written.variants.map(({id}) => id)};
});

function setActive({store}: Unit, {product, variants}: StoredProduct, active: boolean) {
  store.products.update(product, {active});
  variants.forEach(variant =>
    store.variants.update(variant, {active: active && !variant.isRetired}),
  );
}

const setProductActive = handle(commands.setProductActive, async (unit, {productId, active}) =>
  setActive(unit, await requireProduct(unit, productId), active),
);

const deleteProduct = handle(commands.deleteProduct, async (unit, {productId}) => {
  const stored = await requireProduct(unit, productId);
  if (stored.variants.some(({hasHistory}) => hasHistory)) {
    setActive(unit, stored, false);
    return {outcome: 'archived' as const};
  }
  stored.variants.forEach(variant => unit.store.variants.remove(variant));
  unit.store.products.remove(stored.product);
  return {outcome: 'deleted' as const};
});

export const productCommands = [saveProduct, setProductActive, deleteProduct];
