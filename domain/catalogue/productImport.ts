import {type MappedRow} from '../csv/MappedRow';
import {cellReasons} from '../csv/reasons';
import {previewFile, type ImportFormat, type ImportItem} from '../imports/ImportFormat';
import {mostUnits} from '../inventory/stock';
import {wholeNumber} from '../kernel/fields';
import {groupBy, unique} from '../kernel/lists';
import {readingsOf, toMoney, type Decimal} from '../money/decimal';
import {mostMoney} from '../money/fields';
import {fold} from '../search/searchKeys';
import {longestCategory, longestName, longestOption, mostOptions, mostVariants} from './commands';
import {productReasons} from './importReasons';
import {optionNumbers, productColumns} from './productColumns';
import type {Product} from './records';
import {claimSku, longestSku, generateSku, skuKeyOf} from './skus';
import {attrsOf, combinationKey} from './variantGrid';

/** In these, whatever the file leaves empty is undefined, and stays as it is on a stored product. */
export interface ImportedVariant {
  sku: string;
  isSkuMade: boolean;
  price: Decimal | undefined;
  attrs: Record<string, string>;
  stock: number | undefined;
}

export interface ImportedProduct extends ImportItem {
  name: string;
  /** Plain text or HTML. */
  description: string;
  category: string;
  kind: Product['kind'] | undefined;
  active: boolean | undefined;
  optionNames: string[];
  variants: ImportedVariant[];
}

interface FileFacts {
  hasPrices: boolean;
  /** Every SKU that the file gives, and those made so far. */
  takenKeys: Set<string>;
  seenKeys: Set<string>;
}

type Rows = [MappedRow, ...MappedRow[]];

/** Stands in where one variant has no value for an option that its siblings have. */
const noValue = '—';
const stockCount = wholeNumber(0, mostUnits);

const nameIn = (row: MappedRow) => row.text('name').replace(/\s+/g, ' ');

const isTotalRow = (row: MappedRow) =>
  !row.text('sku') && /^(sub)?total(es|s)?:?$/i.test(nameIn(row));

/** Shopify names a product's options on its first row only, and gives a plain product a dummy one. */
function optionsOf(row: MappedRow, first: MappedRow): Map<string, string> {
  const numbered = optionNumbers.map(number => ({
    header: first.text(`optionName${number}`) || String(number),
    text: row.text(`optionValue${number}`),
  }));
  return new Map(
    [...numbered, ...row.cells('option')]
      .filter(({text}) => text && fold(text) !== 'default title')
      .map(({header, text}) => [header, text]),
  );
}

/** Rows join by handle. Without one, rows that have options join by name, or follow the row above. */
function groupIntoProducts(rows: readonly MappedRow[]): Rows[] {
  let nameAbove = '';
  const groups = groupBy(rows, row => {
    nameAbove = nameIn(row) || nameAbove;
    if (row.text('handle')) {
      return `handle ${fold(row.text('handle'))}`;
    }
    return nameAbove && optionsOf(row, row).size > 0 ? `name ${fold(nameAbove)}` : row;
  });
  return [...groups.values()];
}

function isTooLong(row: MappedRow, texts: string[], limit: number) {
  const text = texts.find(each => each.length > limit);
  if (text) {
    row.report(cellReasons.tooLong(text, limit));
  }
  return Boolean(text);
}

/** Null once it has been reported. */
function readPrice(row: MappedRow): Decimal | null {
  const amount = row.decimal('price');
  const isPrice =
    amount !== null && /^\d+(\.\d{1,2})?$/.test(amount) && Number(amount) <= mostMoney;
  if (!row.text('price')) {
    row.report(productReasons.noPrice());
  } else if (amount !== null && !isPrice) {
    row.report(productReasons.badPrice(row.text('price')));
  }
  return isPrice ? toMoney(amount) : null;
}

/** Stock is whole, which settles what `1.200` means. */
function readStock(row: MappedRow): number | undefined {
  const text = row.text('stock');
  const counts = readingsOf(text)
    .map(Number)
    .filter(count => stockCount.safeParse(count).success);
  if (text && counts.length === 0) {
    row.report(productReasons.badStock(text));
  }
  return counts.length > 0 ? Math.max(...counts) : undefined;
}

function readVariants(
  rows: MappedRow[],
  first: MappedRow,
  optionNames: string[],
  {hasPrices, takenKeys, seenKeys}: FileFacts,
): ImportedVariant[] {
  const combinations = new Set<string>();
  return rows.flatMap(row => {
    const options = optionsOf(row, first);
    const values = optionNames.map(name => options.get(name) ?? noValue);
    const given = row.text('sku');
    const clash =
      (seenKeys.has(skuKeyOf(given)) && productReasons.repeatedSku(given)) ||
      (combinations.has(combinationKey(values)) && productReasons.repeatedVariant()) ||
      ((combinations.size === mostVariants || optionNames.length > mostOptions) &&
        productReasons.tooManyVariants());
    if (clash) {
      row.report(clash);
      return [];
    }
    const price = hasPrices ? readPrice(row) : undefined;
    if (
      price === null ||
      isTooLong(row, [given], longestSku) ||
      isTooLong(row, [...optionNames, ...values], longestOption)
    ) {
      return [];
    }
    const sku =
      given || claimSku(generateSku(first.text('handle') || nameIn(first), values), takenKeys);
    seenKeys.add(skuKeyOf(sku));
    combinations.add(combinationKey(values));
    return {
      sku,
      isSkuMade: !given,
      price,
      attrs: attrsOf(optionNames, values),
      stock: readStock(row),
    };
  });
}

function readProduct(group: Rows, facts: FileFacts): ImportedProduct[] {
  const first = group.find(row => nameIn(row)) ?? group[0];
  const name = nameIn(first);
  // The rest of Shopify's rows only add an image.
  const rows = group.filter(
    row => row === first || row.text('sku') || row.text('price') || optionsOf(row, first).size > 0,
  );
  if (!name && !rows.every(row => row.text('sku'))) {
    rows.forEach(row => row.report(productReasons.nameless()));
    return [];
  }
  // Shopify's own type comes after its category, which is a path such as "Apparel > Shirts".
  const category = first.texts('category').at(-1)?.split(' > ').at(-1) ?? '';
  if (isTooLong(first, [name], longestName) || isTooLong(first, [category], longestCategory)) {
    return [];
  }
  const optionNames = unique(rows.flatMap(row => [...optionsOf(row, first).keys()]));
  const variants = readVariants(rows, first, optionNames, facts);
  const [kind, status] = [fold(first.text('kind')), fold(first.text('status'))];
  return variants.length === 0
    ? []
    : [
        {
          row: first.number,
          name,
          category,
          optionNames,
          variants,
          description: first.text('description'),
          kind: kind ? (kind.startsWith('servic') ? 'service' : 'goods') : undefined,
          active: status ? !/^(archiv|draft|borrador|inactiv)/.test(status) : undefined,
        },
      ];
}

export const productFormat: ImportFormat<ImportedProduct> = {
  columns: productColumns,
  read(rows) {
    const facts = {
      hasPrices: rows.some(row => row.text('price')),
      takenKeys: new Set(rows.map(row => skuKeyOf(row.text('sku')))),
      seenKeys: new Set<string>(),
    };
    return groupIntoProducts(rows.filter(row => !isTotalRow(row))).flatMap(group =>
      readProduct(group, facts),
    );
  },
  describe: ({name, variants}) => ({
    title: name || (variants[0]?.sku ?? ''),
    detail:
      variants
        .slice(0, 4)
        .map(({sku, price, attrs}) =>
          [Object.values(attrs).join(' / '), sku, price].filter(Boolean).join(' · '),
        )
        .join('\n') + (variants.length > 4 ? `\n+${variants.length - 4}` : ''),
  }),
};

export function previewProducts(bytes: Uint8Array) {
  const {rows, errors} = previewFile(bytes, productFormat);
  return {
    rows: rows.map(({name, variants}) => ({
      name,
      variants: variants.map(({sku, price = null, attrs}) => ({sku, price, attrs})),
    })),
    errors,
  };
}
