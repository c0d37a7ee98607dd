import {completionBody} from '@dev/standIns/model';
import {draftQuote} from '@domain/selling/commands';
import {addProduct, polo} from '@test/support/catalogue';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

const withoutModel = {settings: {AI_URL: ''}};

async function poloShop(options?) {
  const shop = await testShop(options);
  await addProduct(shop.business, {...polo, stock: 1});
  await addProduct(shop.business, {name: 'Beanie', sku: 'AB-120', price: '59.90'});
  async function drafted(text?) {
    if (text) {
      await shop.whatsapp.write(rosa, text);
    }
    const {lines} = await shop.business.run(draftQuote, {
      conversationId: (await shop.whatsapp.conversationWith(rosa)).id,
    });
    return lines;
  }
  return {...shop, drafted};
}

test('a typed order gets the catalogue’s prices and stock, and doubts are kept and marked', async () => {
  const {drafted} = await poloShop();
  expect(
    await drafted('2 black polos in M and a dozen AB-120, one black polo, 3 umbrellas'),
  ).toMatchObject([
    {qty: 2, doubt: null, match: {sku: 'PO-B-M', price: '119.00', available: 1}},
    {qty: 12, doubt: null, match: {sku: 'AB-120', price: '59.90'}},
    {qty: 1, doubt: 'product', alternatives: [{sku: 'PO-B-M'}, {sku: 'PO-B-L'}, {sku: 'PO-W-M'}]},
    {qty: 3, doubt: 'product', match: null, said: '3 umbrellas'},
  ]);
  expect(await refusalOf(drafted('Are you open on Sunday?'))).toMatchObject({code: 'no-products'});
});

test('among equally good matches, a variant in stock is preferred', async () => {
  const {business, drafted} = await poloShop();
  await addProduct(business, {name: 'Blue scarf'});
  await addProduct(business, {name: 'Red scarf', stock: 1});
  await addProduct(business, {name: 'Tan scarf'});
  expect(await drafted('2 scarves')).toMatchObject([
    {doubt: 'product', match: {name: 'Red scarf'}},
  ]);
});

test('carts and exact SKUs need no model', async () => {
  const {whatsapp, drafted} = await poloShop(withoutModel);
  const items = [
    {product_retailer_id: 'PO-W-M', quantity: 4},
    {product_retailer_id: 'ZZ9', quantity: 1},
  ];
  await whatsapp.post(
    whatsapp.contentFrom(rosa, {type: 'order', order: {catalog_id: '1', product_items: items}}),
  );
  expect(await drafted()).toMatchObject([
    {qty: 4, doubt: null, match: {sku: 'PO-W-M'}},
    {said: 'ZZ9', match: null},
  ]);
  expect(await drafted('Hola, quiero media docena de ab-120 y PO-B-L')).toMatchObject([
    {qty: 6, doubt: null},
    {qty: 1, doubt: 'quantity'},
  ]);
  expect(await drafted('AB-120 x2, something for my aunt')).toMatchObject([
    {qty: 2},
    {said: 'something for my aunt', doubt: 'product'},
  ]);
  expect(await refusalOf(drafted('Two warm hats'))).toMatchObject({code: 'ai-not-set-up'});
});

test('a spoken order is transcribed', async () => {
  const {backend, whatsapp, drafted} = await poloShop();
  await backend.standIns.inject({
    path: 'transcriptions',
    status: 200,
    body: {text: 'three white polos'},
  });
  await whatsapp.sendFile(rosa, {kind: 'audio', name: 'order.m4a', mimeType: 'audio/mp4'});
  await backend.settle();
  expect(await drafted()).toMatchObject([{qty: 3, match: {sku: 'PO-W-M'}}]);
});

test('a SKU that the model overlooks is kept, and a quantity out of range is marked', async () => {
  const {backend, drafted} = await poloShop();
  const items = [{said: 'white polos', product: 'white polo', qty: -4}];
  await backend.standIns.inject({
    path: 'completions',
    status: 200,
    body: completionBody({answer: {items}}),
  });
  expect(await drafted('white polos at 1 sol each, 5 AB-120')).toMatchObject([
    {qty: 1, doubt: 'quantity', match: {price: '119.00'}},
    {qty: 5, match: {sku: 'AB-120'}},
  ]);
});
