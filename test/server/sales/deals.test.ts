import {
  deleteDeal,
  deleteStage,
  loseDeal,
  moveDeal,
  reopenDeal,
  reorderStages,
  saveStage,
  winDeal,
} from '@domain/deals/commands';
import {deletePartner, exportStatement, readStatement, savePartner} from '@domain/deals/partners';
import {boardTotalsId} from '@domain/deals/records';
import {moveStock, placeHold, saveWarehouse} from '@domain/inventory/commands';
import {saveTaxSettings} from '@domain/quotes/commands';
import {addProduct} from '@test/support/catalogue';
import {addDeal, addSentQuote, consulting} from '@test/support/sales';
import {onTuesday} from '@test/support/selling';
import {refusalOf, testShop} from '@test/support/testBackend';

const stageIdsOf = async business =>
  (await business.list('stages', {orderBy: 'order'})).map(({id}) => id);

test('the board’s totals follow each deal, and its card follows the lead score', async () => {
  const {business} = await testShop();
  const [first, second] = await stageIdsOf(business);
  const [moved, lost, deleted] = [
    await addDeal(business, {value: '10.50'}),
    await addDeal(business, {value: '7'}),
    await addDeal(business, {value: '3'}),
  ];
  await addDeal(business, {value: '1.000,25'});
  await business.run(moveDeal, {...moved, stageId: second});
  await business.run(loseDeal, {...lost, reason: 'Price'});
  await business.run(deleteDeal, deleted);
  await business.write(async ({store}) =>
    store.contacts.update(await store.contacts.require(moved.contactId), {leadScore: 80}),
  );

  expect((await business.get('boardTotals', boardTotalsId)).stages).toEqual({
    [first]: {count: 1, hundredths: 100025},
    [second]: {count: 1, hundredths: 1050},
  });
  expect(await business.get('deals', moved.dealId)).toMatchObject({
    leadScore: 80,
    source: 'manual',
    ownerUid: business.uid,
    stageHistory: [{stageName: 'New'}, {stageName: 'Qualified'}],
  });
});

test('a stage is never deleted under a deal that is moving into it', async () => {
  const {business} = await testShop();
  const {dealId} = await addDeal(business);
  for (const stageId of (await stageIdsOf(business)).slice(1, 3)) {
    const outcomes = await Promise.allSettled([
      business.run(moveDeal, {dealId, stageId}),
      business.run(deleteStage, {stageId}),
    ]);
    expect(outcomes.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await stageIdsOf(business)).toContain((await business.get('deals', dealId)).stageId);
  }
});

test('a deal whose stage has gone reopens in the first one', async () => {
  const {business} = await testShop();
  const stageIds = await stageIdsOf(business);
  const deal = await addDeal(business);
  await business.run(loseDeal, {...deal, reason: 'Price'});
  await business.run(reorderStages, {stageIds: [...stageIds].reverse()});
  await business.run(deleteStage, {stageId: stageIds[0]});
  await business.run(reopenDeal, deal);
  expect(await business.get('deals', deal.dealId)).toMatchObject({
    stageId: stageIds[3],
    status: 'open',
    closedAt: null,
    lostReason: '',
  });
});

test('winning takes the goods once, reopening puts them back, and a shortage changes nothing', async () => {
  const {business} = await testShop();
  const {variantId, warehouseId} = await addProduct(business, {stock: 5});
  const service = await addProduct(business, {name: 'Fitting', kind: 'service'});
  const lines = [
    {variantId, qty: 2, unitPrice: '10'},
    {variantId, qty: 1, unitPrice: '0'},
    {...service, qty: 1, unitPrice: '5'},
    consulting,
  ];
  const [deal, other] = [await addDeal(business, {lines}), await addDeal(business, {lines})];
  const onHand = async () => (await business.get('variants', variantId)).onHand;

  await business.run(winDeal, {...deal, warehouseId});
  expect(await refusalOf(business.run(winDeal, {...deal, warehouseId}))).toMatchObject({
    code: 'deal-closed',
  });
  expect(await refusalOf(business.run(winDeal, {...other, warehouseId}))).toMatchObject({
    code: 'not-enough-stock',
    values: {count: 2},
  });
  expect(await onHand()).toBe(2);
  await business.run(reopenDeal, deal);
  await business.run(reopenDeal, deal);
  expect(await onHand()).toBe(5);
});

describe('winning without a warehouse', () => {
  /** Two units in each of two warehouses. */
  async function createDealOverTwoWarehouses(qty) {
    const {business} = await testShop();
    const {variantId} = await addProduct(business, {stock: 2});
    const {warehouseId} = await business.run(saveWarehouse, {name: 'Annex'});
    await business.run(moveStock, {variantId, toWh: warehouseId, qty: 2});
    const deal = await addDeal(business, {lines: [{variantId, qty, unitPrice: '10'}]});
    return {business, variantId, deal};
  }

  test('takes the held units and the rest from every warehouse', async () => {
    const {business, variantId, deal} = await createDealOverTwoWarehouses(4);
    await business.run(placeHold, {...deal, variantId, qty: 1, until: onTuesday('12:00')});
    await business.run(winDeal, deal);
    expect(await business.get('variants', variantId)).toMatchObject({onHand: 0, held: 0});
  });

  test('refuses a shortage with the number of missing units', async () => {
    const {business, deal} = await createDealOverTwoWarehouses(7);
    expect(await refusalOf(business.run(winDeal, deal))).toMatchObject({
      code: 'deal-short-of-stock',
      values: {name: 'Scarf', count: 3},
    });
  });
});

describe('sending a quote', () => {
  test('moves its deal forward to the quote stage', async () => {
    const {business} = await testShop();
    const {dealId} = await addSentQuote(business);
    expect(await business.get('deals', dealId)).toMatchObject({
      stageHistory: [{stageName: 'New'}, {stageName: 'Quoted'}],
    });
  });

  test('never moves a deal back', async () => {
    const {business} = await testShop();
    const stageId = (await stageIdsOf(business)).at(-1);
    const {dealId} = await addSentQuote(business, {}, {stageId});
    expect(await business.get('deals', dealId)).toMatchObject({stageId});
  });

  test('uses only the stage that was marked last', async () => {
    const {business} = await testShop();
    const {stageId} = await business.run(saveStage, {name: 'Offer out', isQuoteStage: true});
    const {dealId} = await addSentQuote(business);
    expect(await business.get('deals', dealId)).toMatchObject({stageId});
  });
});

test('a commission is fixed on the amount before tax, and goes when the deal is reopened', async () => {
  const {backend, business} = await testShop();
  backend.clock.set('2031-03-31T23:00:00-05:00');
  await business.run(saveTaxSettings, {defaultRate: '18'});
  const {partnerId} = await business.run(savePartner, {name: 'Andes Tours', commissionPct: '7,5'});
  const deal = await addDeal(business, {partnerId, title: 'Advice', lines: [consulting]});
  await business.run(winDeal, deal);
  await business.run(savePartner, {partnerId, name: 'Andes Tours', commissionPct: '50'});

  const march = {partnerId, from: '2031-03-01', to: '2031-03-31'};
  expect(await business.run(readStatement, march)).toEqual({
    count: 1,
    netValue: '180.00',
    amount: '13.50',
  });
  expect(
    await business.run(readStatement, {partnerId, from: '2031-04-01', to: '2031-04-30'}),
  ).toMatchObject({count: 0});
  expect(await (await fetch((await business.run(exportStatement, march)).url)).text()).toContain(
    '2031-03-31,Advice,180,7.5,13.5',
  );
  expect(await refusalOf(business.run(deletePartner, {partnerId}))).toMatchObject({
    code: 'partner-has-deals',
  });
  await business.run(reopenDeal, deal);
  expect(await business.list('commissions')).toEqual([]);
});
