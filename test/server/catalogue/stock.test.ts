import {countStock, deleteWarehouse, moveStock, saveWarehouse} from '@domain/inventory/commands';
import {addProduct} from '@test/support/catalogue';
import {refusalOf, testShop} from '@test/support/testBackend';

async function stockedShop(product) {
  const shop = await testShop();
  const {variantId, warehouseId: fromWh} = await addProduct(shop.business, product);
  const {warehouseId: toWh} = await shop.business.run(saveWarehouse, {name: 'Annex'});
  const levels = async () =>
    (await shop.business.list('stockLevels'))
      .map(({warehouseId, qty}) => [warehouseId === fromWh ? 'main' : 'annex', qty])
      .sort();
  return {...shop, variantId, fromWh, toWh, levels};
}

test('bad movements are refused and change nothing', async () => {
  const {business, variantId, fromWh, toWh, levels} = await stockedShop({stock: 5});
  const refused = input =>
    refusalOf(business.run(moveStock, {variantId, fromWh, toWh, qty: 1, ...input}));
  expect(await refused({qty: 6})).toMatchObject({code: 'not-enough-stock', values: {count: 5}});
  expect(await refused({toWh: fromWh})).toMatchObject({code: 'same-warehouse'});
  expect(await refused({qty: 0})).toMatchObject({code: 'too-small'});
  expect(await refused({qty: 1.5})).toMatchObject({code: 'not-whole'});
  expect(await refused({toWh: 'gone'})).toMatchObject({code: 'not-found'});
  expect(
    await refused({...(await addProduct(business, {kind: 'service'})), fromWh: null}),
  ).toMatchObject({code: 'service-has-no-stock'});
  expect(await levels()).toEqual([['main', 5]]);
});

test('twenty simultaneous transfers of 1 from a stock of 15 accept exactly 15', async () => {
  const {business, variantId, fromWh, toWh, levels} = await stockedShop({stock: 15});
  const outcomes = await Promise.all(
    Array.from({length: 20}, () =>
      business.run(moveStock, {variantId, fromWh, toWh, qty: 1}).then(
        () => 'moved',
        ({code}) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(15).fill('moved'),
    ...Array(5).fill('not-enough-stock'),
  ]);
  expect(await levels()).toEqual([
    ['annex', 15],
    ['main', 0],
  ]);
});

test('a count corrects the level with a movement, after which the warehouse can go', async () => {
  const {business, variantId, fromWh: warehouseId, toWh} = await stockedShop({stock: 5});
  expect(await refusalOf(business.run(deleteWarehouse, {warehouseId}))).toMatchObject({
    code: 'warehouse-holds-stock',
  });
  expect(await business.run(countStock, {variantId, warehouseId, qty: 0})).toEqual({
    difference: -5,
  });
  expect(await business.list('stockMovements', {where: {reason: 'count'}})).toMatchObject([
    {type: 'out', qty: 5, uid: business.uid},
  ]);
  await business.run(deleteWarehouse, {warehouseId});
  expect(await refusalOf(business.run(deleteWarehouse, {warehouseId: toWh}))).toMatchObject({
    code: 'last-warehouse',
  });
});

test('reaching the threshold notifies those who keep stock', async () => {
  const {backend, business, variantId, fromWh, toWh} = await stockedShop({stock: 5, lowStockAt: 2});
  await business.addMember(await backend.createPerson(), 'agent');
  await business.run(moveStock, {variantId, fromWh, toWh, qty: 4});
  await backend.settle();
  expect(await business.list('notifications')).toEqual([]);
  await business.run(moveStock, {variantId, fromWh: toWh, qty: 3});
  await backend.settle();
  expect(await business.list('notifications')).toMatchObject([
    {uid: business.uid, kind: 'lowStock', values: {name: 'Scarf', left: 2}},
  ]);
});
