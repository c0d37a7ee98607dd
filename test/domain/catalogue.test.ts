import {priceListOf} from '@domain/catalogue/priceList';
import {previewProducts} from '@domain/catalogue/productImport';
import {generateSku} from '@domain/catalogue/skus';
import {splitVariantName, withOptionValues, withoutOption} from '@domain/catalogue/variantGrid';

const preview = (...lines) => previewProducts(Buffer.from(lines.join('\n')));

describe('reading product files', () => {
  const shirts = [
    {
      name: 'Linen shirt',
      variants: [
        {sku: 'LS-S', price: '1234.50', attrs: {Size: 'S'}},
        {sku: 'LINEN-SHIRT-M', price: '59.00', attrs: {Size: 'M'}},
      ],
    },
    {name: 'Mug', variants: [{sku: 'MUG', price: '9.90', attrs: {}}]},
  ];

  test('Shopify’s older layout, with an image row and blank SKUs', () => {
    expect(
      preview(
        'Handle,Title,Body (HTML),Option1 Name,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src',
        'linen-shirt,Linen shirt,<p>Cool</p>,Size,S,LS-S,4,"1,234.50",2000,a.jpg',
        'linen-shirt,,,,M,,2,59,,',
        'linen-shirt,,,,,,,,,b.jpg',
        'mug,Mug,,Title,Default Title,,0,9.90,,',
      ),
    ).toEqual({rows: shirts, errors: []});
  });

  test('Shopify’s newer layout', () => {
    expect(
      preview(
        'Title,URL handle,Description,SKU,Option1 name,Option1 value,Option1 Linked To,Price,Compare-at price,Cost per item,Unit price total measure',
        'Linen shirt,linen-shirt,,LS-S,Size,S,,1234.5,2000,3,',
        ',linen-shirt,,,,M,,59,,,',
        'Mug,mug,,,Title,Default Title,,9.9,,,',
      ),
    ).toEqual({rows: shirts, errors: []});
  });

  test('a spreadsheet with a title, semicolons and decimal commas', () => {
    expect(
      preview(
        'Lista de precios;;;',
        '',
        'PRODUCTO;Size;Código;Precio (S/)',
        'Linen shirt;S;LS-S;1.234,50',
        ';M;;59',
        'Mug;;;S/ 9,90',
      ),
    ).toEqual({rows: shirts, errors: []});
  });

  test('each bad row is reported, and the rest is read', () => {
    const {rows, errors} = preview(
      'Name,SKU,Price',
      'Hat,H-1,10',
      'Cap,h-1,10',
      'Belt,B-1,',
      'Bag,B-2,free',
      'Tie,T-1,-4',
      ',,5',
      'Rug,R-1,1.234',
    );
    expect(rows.map(({name}) => name)).toEqual(['Hat']);
    expect(errors.map(({row, reason}) => `${row} ${reason}`)).toEqual(
      [
        /^3 .*another row/,
        /^4 .*no price/,
        /^5 .*not a number/,
        /^6 .*not a price/,
        /^7 .*no name/,
        /^8 .*ambiguous/,
      ].map(pattern => expect.stringMatching(pattern)),
    );
  });
});

describe('editing options', () => {
  const sizes = [
    {variantId: 's', values: ['S']},
    {variantId: 'm', values: ['M']},
  ];

  test('existing variants take the first value of a new option', () => {
    expect(withOptionValues(sizes, 1, ['Red', 'Blue'])).toEqual([
      {variantId: 's', values: ['S', 'Red']},
      {values: ['S', 'Blue']},
      {variantId: 'm', values: ['M', 'Red']},
      {values: ['M', 'Blue']},
    ]);
  });

  test('a retyped value keeps its variant, and an inserted one takes none', () => {
    expect(withOptionValues(sizes, 0, ['Small', 'M'])[0]).toEqual({
      variantId: 's',
      values: ['Small'],
    });
    expect(withOptionValues(sizes, 0, ['XS', 'S', 'M'])).toEqual([{values: ['XS']}, ...sizes]);
  });

  test('a value whose letter case changes keeps its variant while another is added', () => {
    expect(withOptionValues(sizes, 0, ['s', 'M', 'L'])[0]).toEqual({variantId: 's', values: ['s']});
  });

  test('removing the last option leaves one variant', () => {
    expect(withoutOption(sizes, 0)).toEqual([{variantId: 's', values: []}]);
  });
});

test('a price list names only the option that the price depends on', () => {
  const variants = ['Red', 'Blue'].flatMap(Colour =>
    ['S', 'M', 'XL'].map(Size => ({
      attrs: {Colour, Size},
      price: Size === 'XL' ? '12.00' : '10.00',
    })),
  );
  expect(priceListOf({options: [{name: 'Colour'}, {name: 'Size'}]}, variants)).toEqual({
    choices: ['Colour: Red, Blue'],
    prices: [
      {label: 'S, M', price: '10.00'},
      {label: 'XL', price: '12.00'},
    ],
  });
});

test('a generated SKU keeps its option values when the name is long', () => {
  expect(
    generateSku('Double-breasted long coat of baby alpaca', ['Heathered navy blue', 'Extra large']),
  ).toMatch(/^DOUBLE-BREASTED-.*-HEATHERED-NAVY-BLUE-EXTRA-LARGE$/);
});

test.each([
  ['Mug', {}, 'Mug', ''],
  ['Polo · Slim · Black / M', {Size: 'M', Colour: 'Black'}, 'Polo · Slim', 'Black / M'],
])('%j splits into product name and option values', (name, attrs, productName, optionValues) => {
  expect(splitVariantName({name, attrs})).toEqual({productName, optionValues});
});
