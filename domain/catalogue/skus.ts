import {wordsOf} from '../search/searchKeys';
import {halfCharacter} from '../text/wellFormed';

export const longestSku = 64;

/** SKUs that differ only in letter case are the same. */
export const skuKeyOf = (sku: string) => sku.trim().toLowerCase();

/** Leaves room for the numeric suffix that `claimSku` may add. */
const maxGeneratedLength = longestSku - 6;
const minNameLength = 12;
const maxNameLength = 36;

/** A readable SKU, such as `PIMA-POLO-BLACK-M`. `name` is truncated before `values` are. */
export function generateSku(name: string, values: readonly string[]): string {
  const suffix = values
    .flatMap(wordsOf)
    .map(word => `-${word}`)
    .join('');
  const nameLength = Math.min(
    maxNameLength,
    Math.max(minNameLength, maxGeneratedLength - suffix.length),
  );
  const sku = wordsOf(name).join('-').slice(0, nameLength) + suffix;
  return sku.toUpperCase().slice(0, maxGeneratedLength).replace(halfCharacter, '') || 'SKU';
}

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
