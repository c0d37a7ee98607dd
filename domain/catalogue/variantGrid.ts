/** A product's variants as combinations of option values. */
import {groupBy, unique} from '../kernel/lists';
import {fold} from '../search/searchKeys';

interface Combination {
  values?: string[];
}

export const combinationKey = (values: readonly string[]) => JSON.stringify(values.map(fold));

const nameSeparator = ' · ';

export const variantName = (productName: string, values: readonly string[]) =>
  values.length > 0 ? productName + nameSeparator + values.join(' / ') : productName;

/** The inverse of `variantName`. `optionValues` is empty for a product without options. */
export function splitVariantName({name, attrs}: {name: string; attrs: Record<string, string>}) {
  // `attrs` is unordered, so only the length of this suffix is reliable.
  const productName = name.slice(0, name.length - variantName('', Object.values(attrs)).length);
  return {productName, optionValues: name.slice(productName.length + nameSeparator.length)};
}

/** In the options' order, which a stored map does not keep. */
export const valuesOf = (
  options: readonly {name: string}[],
  {attrs}: {attrs: Record<string, string>},
) => options.map(({name}) => attrs[name] ?? '');

export const attrsOf = (optionNames: readonly string[], values: readonly string[]) =>
  Object.fromEntries(optionNames.map((name, index) => [name, values[index] ?? '']));

export const valuesInUse = (variants: readonly Combination[], option: number) =>
  unique(variants.flatMap(({values}) => values?.[option] ?? []));

const firstOfEach = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

/** One value to a line, or all on one line with commas between. */
export const splitValues = (typed: string) =>
  firstOfEach(
    typed
      .split(typed.trim().includes('\n') ? '\n' : ',')
      .map(value => value.trim())
      .filter(Boolean),
    fold,
  );

const spliced = ({values = []}: Combination, option: number, ...replacement: string[]) => [
  ...values.slice(0, option),
  ...replacement,
  ...values.slice(option + 1),
];

/** One variant for each combination of the other options. */
const acrossOthers = <Row extends Combination>(variants: Row[], option: number) =>
  firstOfEach(variants, variant => combinationKey(spliced(variant, option)));

export const withoutOption = <Row extends Combination>(variants: Row[], option: number): Row[] =>
  acrossOthers(variants, option).map(variant => ({...variant, values: spliced(variant, option)}));

/** Sorts by the first option, then the second and so on, each in the order of its `valueOrders` entry. */
function sortByOptions<Row extends Combination>(variants: Row[], valueOrders: string[][]): Row[] {
  const getRank = (variant: Row, optionIndex: number) =>
    valueOrders[optionIndex]?.indexOf(variant.values?.[optionIndex] ?? '') ?? 0;
  return [...variants].sort(
    (a, b) =>
      valueOrders.map((_, index) => getRank(a, index) - getRank(b, index)).find(Boolean) ?? 0,
  );
}

/**
 * The variants after setting the values of the option at `optionIndex`, which may be new. Existing
 * variants keep their id and stock: they take a new option's first value, and follow a renamed one.
 */
export function withOptionValues<Row extends Combination>(
  variants: Row[],
  optionIndex: number,
  values: string[],
): (Row | Required<Combination>)[] {
  const oldValues = valuesInUse(variants, optionIndex);
  const updated = values.flatMap((value, valueIndex): (Row | Required<Combination>)[] => {
    const oldValue = oldValues[valueIndex];
    const isRenamed =
      oldValues.length === values.length && oldValue !== undefined && !values.includes(oldValue);
    const sourceValue =
      oldValues.find(each => fold(each) === fold(value)) ?? (isRenamed ? oldValue : value);
    const kept =
      oldValues.length === 0 && valueIndex === 0
        ? variants
        : variants.filter(variant => variant.values?.[optionIndex] === sourceValue);
    return kept.length > 0
      ? kept.map(variant => ({...variant, values: spliced(variant, optionIndex, value)}))
      : acrossOthers(variants, optionIndex).map(variant => ({
          values: spliced(variant, optionIndex, value),
        }));
  });
  const valueOrders = (updated[0]?.values ?? []).map((_, index) =>
    index === optionIndex ? values : valuesInUse(variants, index),
  );
  return sortByOptions(updated, valueOrders);
}
