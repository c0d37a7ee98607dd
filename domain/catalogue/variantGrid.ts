/** A product's variants as combinations of option values. */
import {groupBy, unique} from '../kernel/lists';
import {fold} from '../search/searchKeys';

interface Combination {
  values?: string[];
}

export const combinationKey = (values: readonly string[]) => JSON.stringify(values.map(fold));

export const variantName = (productName: string, values: readonly string[]) =>
  values.length > 0 ? `${productName} · ${values.join(' / ')}` : productName;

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

/**
 * The variants once an option, old or new, has these values. Variants keep their identity, and so
 * their stock: they take a new option's first value, and follow a value that is retyped in place.
 */
export function withOptionValues<Row extends Combination>(
  variants: Row[],
  option: number,
  values: string[],
): (Row | Required<Combination>)[] {
  const before = valuesInUse(variants, option);
  return values.flatMap((value, place) => {
    const displaced = before[place];
    const isRetyped =
      before.length === values.length && displaced !== undefined && !values.includes(displaced);
    const source = before.includes(value) || !isRetyped ? value : displaced;
    const kept =
      before.length === 0 && place === 0
        ? variants
        : variants.filter(variant => variant.values?.[option] === source);
    return kept.length > 0
      ? kept.map(variant => ({...variant, values: spliced(variant, option, value)}))
      : acrossOthers(variants, option).map(variant => ({values: spliced(variant, option, value)}));
  });
}
