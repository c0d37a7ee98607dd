import {uploadFile} from '@dev/backend/uploadFile';
import {drawProduct} from '@dev/sample/productPictures';
import {
  deleteProduct,
  makeCataloguePdf,
  saveProduct,
  sendCataloguePdf,
  sendProductCard,
} from '@domain/catalogue/commands';
import {moveStock} from '@domain/inventory/commands';
import {days} from '@domain/time/durations';
import {addProduct, pdfTextAt, polo} from '@test/support/catalogue';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

test('SKUs are unique in any letter case, and blank ones are made', async () => {
  const {business} = await testShop();
  await addProduct(business, {name: 'Scarf', price: '1.234,56'});
  await addProduct(business, {name: 'Scarf', price: '1,234.56'});
  expect(await business.list('variants', {orderBy: 'sku'})).toMatchObject([
    {sku: 'SCARF', price: '1234.56'},
    {sku: 'SCARF-2', price: '1234.56'},
  ]);
  expect(await refusalOf(addProduct(business, {sku: 'scarf'}))).toMatchObject({
    code: 'sku-taken',
    field: 'variants.0.sku',
  });
});

test('a variant with stock cannot be taken off; one with history is retired and can return', async () => {
  const {business} = await testShop();
  const {productId, variantId, warehouseId} = await addProduct(business, {...polo, stock: 2});
  const withoutFirst = {...polo, productId, variants: polo.variants.slice(1)};
  expect(await refusalOf(business.run(saveProduct, withoutFirst))).toMatchObject({
    code: 'variant-holds-stock',
  });
  await business.run(moveStock, {variantId, fromWh: warehouseId, qty: 2});
  await business.run(saveProduct, withoutFirst);
  expect(await business.get('variants', variantId)).toMatchObject({
    isRetired: true,
    stockState: null,
  });
  expect((await business.run(saveProduct, {...polo, productId})).variantIds[0]).toBe(variantId);
});

test('a product with history is archived, and one without is deleted', async () => {
  const {business} = await testShop();
  const [used, unused] = [await addProduct(business, {stock: 1}), await addProduct(business)];
  expect(await business.run(deleteProduct, used)).toEqual({outcome: 'archived'});
  expect(await business.run(deleteProduct, unused)).toEqual({outcome: 'deleted'});
  expect(await business.list('variants')).toMatchObject([
    {id: used.variantId, active: false, onHand: 1},
  ]);
});

test('the PDF has the chosen products, their prices and page numbers', async () => {
  const {business} = await testShop();
  expect(await refusalOf(business.run(makeCataloguePdf, {}))).toMatchObject({
    code: 'catalogue-empty',
  });
  const {productId} = await addProduct(business, polo);
  await addProduct(business, {name: 'Chalina de vicuña 🧣'});
  expect(await pdfTextAt((await business.run(makeCataloguePdf, {})).url)).toContain(
    'Chalina de vicuña',
  );
  const chosen = await pdfTextAt(
    (await business.run(makeCataloguePdf, {productIds: [productId]})).url,
  );
  expect(chosen).toMatch(/Test Shop.*Pima polo.*Colour: Black, White.*L PEN 129\.00.*Page 1 of 1/s);
  expect(chosen).not.toContain('Chalina');
});

test('a product card keeps its photo after the product is deleted', async () => {
  const {backend, business, whatsapp} = await testShop();
  const photo = await uploadFile(business, {
    purpose: 'productPhoto',
    name: 'polo.jpg',
    mimeType: 'image/jpeg',
    content: await drawProduct('polo', 'black'),
  });
  const {productId} = await addProduct(business, {...polo, photos: [photo.id]});
  await whatsapp.write(rosa, 'Polos?');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  await business.run(sendProductCard, {conversationId, productId});
  await business.run(sendCataloguePdf, {conversationId});
  await business.run(deleteProduct, {productId});
  await backend.passTime(days(2));

  const [, card, catalogue] = (await business.list('messages')).sort(
    (a, b) => a.createdAt - b.createdAt,
  );
  expect(card).toMatchObject({
    status: 'sent',
    text: expect.stringMatching(/^\*Pima polo\*\nFrom PEN\s119\.00/),
  });
  expect(catalogue).toMatchObject({
    status: 'sent',
    attachments: [{name: 'Catalogue Test Shop.pdf'}],
  });
  expect((await business.list('files')).map(({id}) => id).sort()).toEqual(
    [card, catalogue].map(({attachments}) => attachments[0].fileId).sort(),
  );
});

test('the business’s logo heads the PDF', async () => {
  const {business} = await testShop();
  await addProduct(business);
  const {id: logoFileId} = await uploadFile(business, {
    purpose: 'logo',
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    content: await drawProduct('beanie', 'teal'),
  });
  await business.write(({store, workspace}) => store.workspaces.update(workspace, {logoFileId}));
  const {url} = await business.run(makeCataloguePdf, {});
  expect((await (await fetch(url)).text()).match(/\/Subtype \/Image/g)).toHaveLength(1);
});
