import {wordsOf} from '../search/searchKeys';
import {halfCharacter} from '../text/wellFormed';

export const longestSku = 64;

/** SKUs that differ only in letter case are the same. */
export const skuKeyOf = (sku: string) => sku.trim().toLowerCase();

/** A readable SKU, such as `PIMA-POLO-BLACK-M`, with room left for a number. */
export const skuFrom = (name: string, values: readonly string[]) =>
  [wordsOf(name).join('-').slice(0, 36), ...values.flatMap(wordsOf)]
    .join('-')
    .toUpperCase()
    .slice(0, longestSku - 6)
    .replace(halfCharacter, '') || 'SKU';

/** Where each count left off, so that thousands of namesakes do not each start again from 2. */
const nextNumbers = new WeakMap<Set<string>, Map<string, number>>();

/** The SKU itself, or else with the first number that makes it free. It is added to `takenKeys`. */
export function claimSku(wanted: string, takenKeys: Set<string>): string {
  const next = nextNumbers.get(takenKeys) ?? new Map<string, number>();
  nextNumbers.set(takenKeys, next);
  let sku = wanted;
  for (let number = next.get(wanted) ?? 2; takenKeys.has(skuKeyOf(sku)); number++) {
    sku = `${wanted}-${number}`;
    next.set(wanted, number + 1);
  }
  takenKeys.add(skuKeyOf(sku));
  return sku;
}
