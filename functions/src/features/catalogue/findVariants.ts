import type {Variant} from '@domain/catalogue/records';
import {skuKeyOf} from '@domain/catalogue/skus';
import {chunked, unique} from '@domain/kernel/lists';
import {mostValuesPerFilter} from '@domain/kernel/query';
import type {Unit} from '@server/core/store/Unit';

async function variantsWhere(
  {store}: Unit,
  field: 'skuKey' | 'productId',
  values: readonly string[],
): Promise<Variant[]> {
  const groups = await Promise.all(
    chunked(unique(values), mostValuesPerFilter).map(some =>
      store.variants.find({where: {[field]: {in: some}}}),
    ),
  );
  return groups.flat();
}

export const variantsWithSkus = (unit: Unit, skus: readonly string[]) =>
  variantsWhere(unit, 'skuKey', skus.map(skuKeyOf));

/** In each product's order, the retired ones included. */
export const variantsOfProducts = async (unit: Unit, productIds: readonly string[]) =>
  (await variantsWhere(unit, 'productId', productIds)).sort((a, b) => a.position - b.position);
