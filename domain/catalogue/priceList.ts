import type {Language} from '../kernel/fields';
import {groupBy, unique} from '../kernel/lists';
import type {Decimal} from '../money/decimal';
import type {Formats} from '../workspace/formats';
import type {Product, ProductOption, Variant} from './records';
import {valuesOf} from './variantGrid';

export interface PriceList {
  /** Options that leave the price as it is, such as "Colour: Grey, Camel". */
  choices: string[];
  /** Empty when every variant costs the same. */
  prices: {label: string; price: Decimal}[];
}

const haveOnePrice = (variants: readonly Variant[]) =>
  unique(variants.map(({price}) => price)).length <= 1;

/** The shortest way to tell a customer what a product comes in, and what each costs. */
export function priceListOf(
  {options}: Pick<Product, 'options'>,
  variants: readonly Variant[],
): PriceList {
  const groupedBy = (some: ProductOption[]) => [
    ...groupBy(variants, variant => valuesOf(some, variant).join(' / ')),
  ];
  const candidates = [
    [],
    ...options.map(option => [option]),
    ...options.map(option => options.filter(other => other !== option)),
  ];
  const deciding =
    candidates.find(some => groupedBy(some).every(([, group]) => haveOnePrice(group))) ?? options;
  const byPrice = groupBy(
    deciding.length > 0 ? groupedBy(deciding) : [],
    ([, [first]]) => first.price,
  );
  return {
    choices: options
      .filter(option => !deciding.includes(option))
      .map(
        option =>
          `${option.name}: ${groupedBy([option])
            .map(([value]) => value)
            .join(', ')}`,
      ),
    prices: [...byPrice].map(([price, groups]) => ({
      label: groups.map(([label]) => label).join(', '),
      price,
    })),
  };
}

const fromWords = {en: 'From', es: 'Desde'};

export const priceLabel = (
  {priceRange: {least, most}}: Pick<Product, 'priceRange'>,
  {money}: Pick<Formats, 'money'>,
  language: Language,
) => (least === most ? money(least) : `${fromWords[language]} ${money(least)}`);
