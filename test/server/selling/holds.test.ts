import fc from 'fast-check';
import {deleteContact} from '@domain/contacts/commands';
import {loseDeal, reopenDeal, winDeal} from '@domain/deals/commands';
import {
  countStock,
  moveStock,
  placeHold,
  releaseHold,
  saveWarehouse,
} from '@domain/inventory/commands';
import {sum} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {recordQuoteAnswer, saveQuote, shareQuote} from '@domain/quotes/commands';
import {days, hours, minutes} from '@domain/time/durations';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {searchCatalogue} from '@server/features/selling/searchCatalogue';
import {addContact} from '@test/support/addContact';
import {addProduct} from '@test/support/catalogue';
import {addDeal, addSentQuote, answerAt} from '@test/support/sales';
import {onTuesday} from '@test/support/selling';
import {refusalOf, testShop} from '@test/support/testBackend';

async function holdingShop(stock) {
  const shop = await testShop();
  const {business} = shop;
  const {variantId, warehouseId} = await addProduct(business, {stock});
  const {id: contactId} = await addContact(business);
  return {
    ...shop,
    variantId,
    warehouseId,
    contactId,
    hold: (qty, person = business) =>
      person.run(placeHold, {contactId, variantId, qty, until: onTuesday('12:00')}),
    linesOf: qty => [{variantId, qty, unitPrice: '10'}],
    stock: () => business.get('variants', variantId),
  };
}

test('two agents holding the last unit end with one winner', async () => {
  const {backend, business, hold, stock} = await holdingShop(1);
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  const outcomes = await Promise.allSettled([hold(1), hold(1, agent)]);
  expect(outcomes.flatMap(({reason}) => reason?.details ?? [])).toMatchObject([
    {code: 'not-enough-to-hold', values: {count: 0}},
  ]);
  expect(await stock()).toMatchObject({onHand: 1, held: 1});
});

test('held units cannot be moved, sold or offered until the hold expires', async () => {
  const {backend, business, variantId, warehouseId, hold, linesOf, stock} = await holdingShop(3);
  await hold(2);
  const held = {code: 'stock-is-held', values: {count: 1, held: 2}};
  expect(
    await refusalOf(business.run(moveStock, {variantId, fromWh: warehouseId, qty: 2})),
  ).toMatchObject(held);
  expect(
    await refusalOf(
      business.run(winDeal, {...(await addDeal(business, {lines: linesOf(2)})), warehouseId}),
    ),
  ).toMatchObject(held);
  expect((await business.write(unit => searchCatalogue(unit, 'scarves'))).offerings).toMatchObject([
    {available: 1},
  ]);
  await backend.passTime(days(17));
  expect(await stock()).toMatchObject({onHand: 3, held: 0});
  expect(await business.list('holds')).toMatchObject([{status: 'expired'}]);
});

test('an accepted quote takes over the customer’s hold, and winning makes it the sale', async () => {
  const {business, contactId, hold, linesOf, stock} = await holdingShop(3);
  await hold(2);
  const sent = await addSentQuote(business, {lines: linesOf(3)}, {contactId});
  await answerAt(sent.answerUrl, 'accepted');
  expect(await stock()).toMatchObject({onHand: 3, held: 3});
  await business.run(winDeal, sent);
  expect(await stock()).toMatchObject({onHand: 0, held: 0});
  expect(await business.list('holds', {orderBy: 'createdAt'})).toMatchObject([
    {status: 'quoted'},
    {status: 'sold'},
  ]);
});

test('a quote accepted after its stock has gone alerts the agent and holds nothing', async () => {
  const {business, linesOf, stock} = await holdingShop(3);
  const [first, second] = [
    await addSentQuote(business, {lines: linesOf(2)}),
    await addSentQuote(business, {lines: linesOf(2)}),
  ];
  await answerAt(first.answerUrl, 'accepted');
  await answerAt(second.answerUrl, 'accepted');
  expect(await business.list('holds')).toMatchObject([{dealId: first.dealId}]);
  expect(await business.list('notifications', {where: {kind: 'quoteShortOfStock'}})).toMatchObject([
    {uid: business.uid, values: {item: 'Scarf'}},
  ]);
  await business.run(loseDeal, {...first, reason: 'Price'});
  expect(await stock()).toMatchObject({held: 0});
});

test('declining a revision releases the hold of the accepted quote that it replaced', async () => {
  const {business, linesOf, stock} = await holdingShop(3);
  const sent = await addSentQuote(business, {lines: linesOf(2)});
  await answerAt(sent.answerUrl, 'accepted');
  const revision = await business.run(saveQuote, {for: sent, lines: linesOf(3)});
  await business.run(shareQuote, revision);
  await business.run(recordQuoteAnswer, {...revision, answer: 'rejected'});
  expect(await stock()).toMatchObject({held: 0});
});

test('a quote’s hold lists a variant once for each warehouse', async () => {
  const {business, contactId, hold, linesOf} = await holdingShop(3);
  await hold(2);
  const sent = await addSentQuote(business, {lines: linesOf(3)}, {contactId});
  await answerAt(sent.answerUrl, 'accepted');
  expect(await business.list('holds', {where: {status: 'active'}})).toMatchObject([
    {lots: [{qty: 3}]},
  ]);
});

test('deleting a contact frees what was held for them', async () => {
  const {backend, business, contactId, hold, linesOf, stock} = await holdingShop(5);
  await answerAt(
    (await addSentQuote(business, {lines: linesOf(2)}, {contactId})).answerUrl,
    'accepted',
  );
  await hold(1);
  await business.run(deleteContact, {contactId});
  await backend.settle();
  expect(await stock()).toMatchObject({onHand: 5, held: 0});
  expect([...(await business.list('holds')), ...(await business.list('quotes'))]).toEqual([]);
});

test('whatever happens, levels equal the sum of movements and held units the sum of holds', async () => {
  const {backend, business, contactId, warehouseId: main} = await holdingShop(0);
  const places = [main, (await business.run(saveWarehouse, {name: 'Annex'})).warehouseId];
  const inAnHour = () => toLocalDateTime(backend.clock.now() + hours(1), 'America/Lima');
  const onFirst = async (name, status, act) =>
    Promise.all((await business.list(name, {where: {status}, limit: 1})).map(act));
  const acts = {
    receive: ({variantId, qty, here}) =>
      business.run(moveStock, {variantId, qty: qty + 2, toWh: here}),
    remove: ({variantId, qty, here}) => business.run(moveStock, {variantId, qty, fromWh: here}),
    transfer: ({variantId, qty, here}) =>
      business.run(moveStock, {variantId, qty, fromWh: here, toWh: places.find(id => id !== here)}),
    count: ({variantId, qty, here}) =>
      business.run(countStock, {variantId, qty, warehouseId: here}),
    hold: ({variantId, qty}) =>
      business.run(placeHold, {variantId, qty, contactId, until: inAnHour()}),
    release: () => onFirst('holds', 'active', ({id}) => business.run(releaseHold, {holdId: id})),
    wait: () => backend.passTime(minutes(40)),
    win: async ({variantId, qty, here}) =>
      business.run(winDeal, {
        ...(await addDeal(business, {contactId, lines: [{variantId, qty, unitPrice: '1'}]})),
        warehouseId: here,
      }),
    reopen: () => onFirst('deals', 'won', ({id}) => business.run(reopenDeal, {dealId: id})),
  };
  const step = fc.record({
    act: fc.constantFrom(...Object.keys(acts), 'hold'),
    qty: fc.integer({min: 1, max: 4}),
    here: fc.constantFrom(...places),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 20}), async steps => {
      const {variantId} = await addProduct(business, {stock: 6});
      for (const {act, ...details} of steps) {
        await acts[act]({variantId, ...details}).catch(
          error => error instanceof Refusal || Promise.reject(error),
        );
      }
      const where = {variantId};
      const [levels, movements, holds] = await Promise.all([
        business.list('stockLevels', {where}),
        business.list('stockMovements', {where}),
        business.list('holds', {where: {status: 'active'}}),
      ]);
      const units = (rows, test) =>
        sum(rows.filter(row => row.variantId === variantId && test(row)).map(({qty}) => qty));
      for (const {warehouseId, qty, held} of levels) {
        expect(qty).toBe(
          units(movements, ({toWh}) => toWh === warehouseId) -
            units(movements, ({fromWh}) => fromWh === warehouseId),
        );
        expect(held).toBe(
          units(
            holds.flatMap(({lots}) => lots),
            lot => lot.warehouseId === warehouseId,
          ),
        );
        expect(qty).toBeGreaterThanOrEqual(held);
      }
      expect(await business.get('variants', variantId)).toMatchObject({
        onHand: sum(levels.map(({qty}) => qty)),
        held: sum(levels.map(({held}) => held)),
      });
    }),
    {numRuns: 4},
  );
});
