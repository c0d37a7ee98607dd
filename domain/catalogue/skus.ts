import {wordsOf} from '../search/searchKeys';

export const longestSku = 64;

/** SKUs that differ only in letter case are the same. */
export const skuKeyOf = (sku: string) => sku.trim().toLowerCase();

/** A readable SKU, such as `PIMA-POLO-BLACK-M`, with room left for a number. */
export const skuFrom = (name: string, values: readonly string[]) =>
  [wordsOf(name).join('-').slice(0, 36), ...values.flatMap(wordsOf)]
    .join('-')
    .toUpperCase()
    .slice(0, longestSku - 6) || 'SKU';

/** The SKU itself, or else with the first number that makes it free. It is added to `takenKeys`. */
export function claimSku(wanted: string, takenKeys: Set<string>): string {
  let sku = wanted;
  for (let number = 2; takenKeys.has(skuKeyOf(sku)); number++) {
    sku = `${wanted}-${number}`;
  }
  takenKeys.add(skuKeyOf(sku));
  return sku;
}
