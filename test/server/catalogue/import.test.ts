import {uploadFile} from '@dev/backend/uploadFile';
import {exportProducts, productImport} from '@domain/catalogue/commands';
import {addProduct, polo} from '@test/support/catalogue';
import {testShop} from '@test/support/testBackend';

async function importCsv(backend, person, content) {
  const {id: fileId} = await uploadFile(person, {
    purpose: 'productImport',
    name: 'products.csv',
    mimeType: 'text/csv',
    content,
  });
  const {importId} = await person.run(productImport.start, {fileId});
  await backend.settle();
  const {counts} = await backend.server.database.peek(person.workspaceId).imports.require(importId);
  const {first} = await person.run(productImport.readProblems, {importId});
  return {...counts, notes: first.flatMap(({reasons}) => reasons.map(({en}) => en)).join('\n')};
}

const shopify = [
  'Handle,Title,Body (HTML),Type,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price',
  'shirt,Linen shirt,<p>Cool &amp; <b>light</b></p>,Shirts,Size,S,LS-S,4,59.90',
  'shirt,,,,,M,,2,64.90',
].join('\n');

test('a file brings products and opening stock, once', async () => {
  const {backend, business} = await testShop();
  expect(await importCsv(backend, business, shopify)).toMatchObject({added: 1, notes: ''});
  expect(await importCsv(backend, business, shopify)).toMatchObject({unchanged: 1, notes: ''});
  expect(await business.list('products')).toMatchObject([
    {description: 'Cool & light', category: 'Shirts', skus: ['LS-S', 'SHIRT-M']},
  ]);
  expect(await business.list('stockMovements', {orderBy: 'qty'})).toMatchObject([
    {qty: 2, reason: 'opening'},
    {qty: 4},
  ]);
});

test('a price list updates by SKU, and leaves names, options and counted stock alone', async () => {
  const {backend, business} = await testShop();
  const {productId, variantId} = await addProduct(business, {...polo, stock: 3});
  const result = await importCsv(
    backend,
    business,
    'SKU;Name;Price;Stock\npo-b-m;Polo black M;99,50;50\nPO-W-M;;140;\nNEW-1;;5;',
  );
  expect(result).toMatchObject({
    updated: 2,
    skipped: 1,
    notes: expect.stringMatching(/left as it is.*NEW-1/s),
  });
  expect(await business.get('products', productId)).toMatchObject({
    name: 'Pima polo',
    priceRange: {least: '99.50', most: '140.00'},
  });
  expect(await business.get('variants', variantId)).toMatchObject({
    price: '99.50',
    onHand: 3,
    attrs: {Colour: 'Black', Size: 'M'},
  });
});

test('opening stock needs the permission to move stock', async () => {
  const {backend, business} = await testShop();
  const editor = await business.addMember(await backend.createPerson(), ['catalogue.edit']);
  expect(await importCsv(backend, editor, shopify)).toMatchObject({
    added: 1,
    notes: expect.stringContaining('your role'),
  });
  expect(await business.list('stockMovements')).toEqual([]);
});

test('an export imports into another workspace as the same catalogue', async () => {
  const {backend, business} = await testShop();
  await addProduct(business, {...polo, stock: 3, description: 'Two\nlines, "quoted" <3'});
  await addProduct(business, {name: '=Fitting', kind: 'service'});
  const file = await (await fetch((await business.run(exportProducts, {})).url)).text();
  const other = await backend.createBusiness({country: 'ES'});
  await importCsv(backend, other, file);
  const catalogueOf = async shop => [
    (await shop.list('products', {orderBy: 'sortName'})).map(
      ({description, options, basePrice}) => ({description, options, basePrice}),
    ),
    (await shop.list('variants', {orderBy: 'sku'})).map(({id, productId, ...variant}) => variant),
  ];
  expect(await catalogueOf(other)).toEqual(await catalogueOf(business));
  expect(await importCsv(backend, business, file)).toMatchObject({unchanged: 2});
});
