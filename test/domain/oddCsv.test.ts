import fc from 'fast-check';
import Papa from 'papaparse';
import {productFormat} from '@domain/catalogue/productImport';
import {contactFormat} from '@domain/contacts/csv/contactFormat';
import {readItems} from '@domain/imports/ImportFormat';
import {prospectFormat} from '@domain/prospects/prospectFormat';
import {filledWith, longText, oddText, readOrRefuse, withoutHanging} from '@test/fuzz/oddInput';

const context = {
  country: 'PE',
  fields: ['text', 'number', 'date', 'choice'].map(type => ({
    id: type,
    name: `A ${type}`,
    type,
    choices: ['Red'],
  })),
  gazetteer: {find: () => ({lat: -12, lng: -77})},
};
const formats = {
  contacts: contactFormat(context),
  prospects: prospectFormat(context),
  products: productFormat,
};
const goodCells = {
  names: 'Ana Ruiz',
  phones: '987 000 101',
  name: 'Scarf',
  price: '10.50',
  optionName1: 'Size',
  optionValue1: 'M',
};

const inCells = [
  'Ana',
  'a',
  '@',
  'a@b.co',
  '<',
  '>',
  '<p>',
  '&',
  '987',
  '+51',
  '1',
  '0',
  '.',
  ',',
  ';',
  '/',
  '-',
  ':',
  ' ',
  'e9',
  '=',
  'yes',
  'Red',
];
const inFiles = [
  ',',
  ';',
  '\t',
  '|',
  '"',
  '""',
  '\n',
  '\r\n',
  'sep=',
  '```',
  'Name',
  'Price',
  'Ana',
  '1',
];
const longList = [...Array(15_000).keys()].join();
const mostBytes = 5 * 1024 * 1024;

describe.each(Object.entries(formats))('%s', (_name, format) => {
  const headers = format.columns.map(({label}) => label.en);
  const fileWith = rows =>
    Papa.unparse([
      headers,
      ...rows.map(changes =>
        format.columns.map(({key}, index) => new Map(changes).get(index) ?? goodCells[key] ?? ''),
      ),
    ]);
  const column = fc.nat(headers.length - 1);

  /** Whatever is read, and whatever is said about it, has to fit in a record. */
  function expectStorable(file: string | Uint8Array) {
    const {items = [], problems = []} =
      withoutHanging(() => readOrRefuse(() => readItems(Buffer.from(file), format))) ?? {};
    const written = JSON.stringify([items, items.map(format.describe), problems], (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value)) {
        throw new Error(`${key} is ${value}`);
      }
      return value;
    });
    expect(written.length < 60_000 ? '' : written.slice(0, 600)).toBe('');
    return items;
  }

  test('a malformed file is read or refused', () => {
    const good = fileWith([[]]);
    const damaged = fc
      .tuple(fc.nat(good.length), oddText(inFiles))
      .map(([at, inserted]) => good.slice(0, at) + inserted + good.slice(at));
    expect(expectStorable(good)).toHaveLength(1);
    fc.assert(
      fc.property(fc.oneof(fc.uint8Array(), oddText(inFiles), damaged), file => {
        expectStorable(file);
      }),
    );
  });

  test('malformed cells are read or reported', () => {
    const rows = fc.array(fc.array(fc.tuple(column, oddText(inCells)), {maxLength: 4}), {
      minLength: 1,
      maxLength: 5,
    });
    fc.assert(
      fc.property(rows, changes => {
        expectStorable(fileWith(changes));
      }),
    );
  });

  test('an oversized cell is left out, in whichever column', () => {
    const texts = fc.sample(longText(inCells, 100_000), headers.length);
    // A description may be HTML, so it is cut only once the server has made text of it.
    for (const index of [...headers.keys()].filter(each => headers[each] !== 'Description')) {
      expectStorable(fileWith([[[index, texts[index]]]]));
      expectStorable(fileWith([[[index, longList]]]));
    }
  });
});

test('rows that all share a phone make one contact, of a size that can be stored', () => {
  const rows = Array.from(
    {length: 2000},
    (_, row) => `Ana,987000101,ana${row}@example.com,tag${row},telegram:${row}`,
  );
  const {items} = withoutHanging(() =>
    readItems(
      Buffer.from(['Name,Phone,Email,Tags,Channel IDs', ...rows].join('\n')),
      formats.contacts,
    ),
  );
  expect(items).toHaveLength(1);
  expect(JSON.stringify(items).length).toBeLessThan(10_000);
});

test('10,000 products of one name each get an SKU, without a hang', () => {
  const name = `A${'𝒜'.repeat(30)}`;
  const {items} = withoutHanging(() =>
    readItems(Buffer.from(`Name,Price\n${`${name},5\n`.repeat(10_000)}`), formats.products),
  );
  const skus = items.map(({variants: [{sku}]}) => sku);
  expect(new Set(skus.filter(sku => sku.isWellFormed())).size).toBe(10_000);
});

test.each([
  ['\n', 'csv-too-many-rows'],
  ['a\n', 'csv-too-many-rows'],
  ['"a', 'csv-bad-quotes'],
])('the largest file, made of %j, is refused', (piece, code) => {
  const file = Buffer.from(`Name,Phone\n${filledWith(piece, mostBytes - 100)}`);
  expect(() => withoutHanging(() => readItems(file, formats.contacts))).toThrow(code);
});
