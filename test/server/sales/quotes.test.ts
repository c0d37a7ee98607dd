import {deleteDeal} from '@domain/deals/commands';
import {
  makeQuotePdf,
  recordQuoteAnswer,
  saveQuote,
  saveTaxSettings,
  sendQuote,
} from '@domain/quotes/commands';
import {mostLines} from '@domain/quotes/lines';
import {hours} from '@domain/time/durations';
import {updateWorkspace} from '@domain/workspace/commands';
import {pdfTextAt} from '@test/support/catalogue';
import {rosa} from '@test/support/customers';
import {addDeal, addSentQuote, answerAt, consulting} from '@test/support/sales';
import {chatWith} from '@test/support/selling';
import {refusalOf, testShop} from '@test/support/testBackend';

test('simultaneous quotes are numbered in sequence', async () => {
  const {business} = await testShop();
  const deals = [await addDeal(business), await addDeal(business), await addDeal(business)];
  await Promise.all(deals.map(deal => business.run(saveQuote, {for: deal, lines: [consulting]})));
  expect((await business.list('quotes', {orderBy: 'number'})).map(({number}) => number)).toEqual([
    'Q-0001',
    'Q-0002',
    'Q-0003',
  ]);
});

test('figures out of range are refused by field', async () => {
  const {business} = await testShop();
  const deal = await addDeal(business);
  const refused = line =>
    refusalOf(business.run(saveQuote, {for: deal, lines: [{...consulting, ...line}]}));
  expect(await refused({qty: 0})).toMatchObject({code: 'too-small', field: 'lines.0.qty'});
  expect(await refused({qty: 100_000})).toMatchObject({code: 'too-large', field: 'lines.0.qty'});
  expect(await refused({discountPct: '101'})).toMatchObject({
    code: 'too-large',
    field: 'lines.0.discountPct',
  });
  expect(await refused({unitPrice: '9999999999'})).toMatchObject({code: 'total-too-large'});
});

test('a sent quote is frozen; a change makes a revision, which the deal follows', async () => {
  const {business} = await testShop();
  await business.run(saveTaxSettings, {
    legalName: 'Old SAC',
    taxId: '201',
    defaultRate: '18',
    pricesIncludeTax: true,
  });
  const sent = await addSentQuote(business, {validUntil: '2100-01-01'});
  await business.run(saveTaxSettings, {legalName: 'New SAC', defaultRate: '18'});
  expect(await pdfTextAt((await business.get('quotes', sent.quoteId)).pdfUrl)).toMatch(
    /Old SAC.*Total PEN 180\.00.*Includes tax \(18%\) PEN 27\.46/s,
  );

  const save = qty =>
    business.run(saveQuote, {for: sent, validUntil: '2100-01-01', lines: [{...consulting, qty}]});
  expect(await save(2)).toMatchObject({quoteId: sent.quoteId});
  const {quoteId} = await save(3);
  expect(await save(4)).toMatchObject({quoteId});
  expect(await business.list('quotes', {orderBy: 'number'})).toMatchObject([
    {number: 'Q-0001', total: '180.00'},
    {number: 'Q-0001-R2', total: '360.00', status: 'draft'},
  ]);
  expect(await business.get('deals', sent.dealId)).toMatchObject({value: '360.00', quoteId});
  expect(await answerAt(sent.answerUrl, 'accepted')).toContain('was replaced');
  expect(await business.get('quotes', sent.quoteId)).toMatchObject({status: 'sent'});
});

test('a draft that is saved again takes the workspace’s new currency', async () => {
  const {business} = await testShop();
  const details = {for: await addDeal(business), lines: [consulting]};
  const {quoteId} = await business.run(saveQuote, details);
  const workspace = await business.get('workspaces', business.workspaceId);
  await business.run(updateWorkspace, {...workspace, currency: 'USD'});
  await business.run(saveQuote, details);
  expect(await business.get('quotes', quoteId)).toMatchObject({currency: 'USD'});
});

test('opening the link changes nothing, the first answer stands, and the owner hears', async () => {
  const {business} = await testShop();
  const {quoteId, answerUrl} = await addSentQuote(business, {terms: '<script>alert(1)</script>'});
  expect(await (await fetch(answerUrl)).text()).toContain('&lt;script&gt;');
  expect(await business.get('quotes', quoteId)).toMatchObject({status: 'sent', decidedAt: null});
  await answerAt(answerUrl, 'rejected');
  expect(await answerAt(answerUrl, 'accepted')).toContain('was declined');
  expect(await business.list('notifications')).toMatchObject([
    {uid: business.uid, kind: 'quoteDeclined'},
  ]);
});

test('a quote lasts to the end of its last day, and goes with its deal', async () => {
  const {backend, business} = await testShop();
  backend.clock.set('2031-05-10T23:00:00-05:00');
  const sent = await addSentQuote(business, {validUntil: '2031-05-10'});
  expect(await (await fetch(sent.answerUrl)).text()).toContain('Accept quote');
  backend.clock.advance(hours(1));
  expect(await answerAt(sent.answerUrl, 'accepted')).toContain('has expired');
  expect(
    await refusalOf(business.run(recordQuoteAnswer, {...sent, answer: 'accepted'})),
  ).toMatchObject({code: 'quote-expired'});
  await business.run(deleteDeal, sent);
  expect((await fetch(sent.answerUrl)).status).toBe(404);
});

test('a quote that cannot be sent stays a draft', async () => {
  const {backend, business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  const [hers, anothers] = [
    await business.run(saveQuote, {for: {conversationId}, lines: [consulting]}),
    await business.run(saveQuote, {for: await addDeal(business), lines: [consulting]}),
  ];
  expect(await refusalOf(business.run(sendQuote, {...anothers, conversationId}))).toMatchObject({
    code: 'quote-for-another',
  });
  backend.clock.advance(hours(25));
  expect(await refusalOf(business.run(sendQuote, {...hers, conversationId}))).toMatchObject({
    code: 'window-shut',
  });
  expect(await business.list('quotes')).toMatchObject([{status: 'draft'}, {status: 'draft'}]);
});

test('a deal that a quote starts is titled after its lines', async () => {
  const {business, whatsapp} = await testShop();
  const {conversationId} = await chatWith(whatsapp, rosa);
  const {dealId} = await business.run(saveQuote, {
    for: {conversationId},
    lines: [consulting, consulting, consulting],
  });
  expect(await business.get('deals', dealId)).toMatchObject({title: 'Consulting +2'});
});

test('the longest quote prints every line', async () => {
  const {business} = await testShop();
  const lines = Array.from({length: mostLines}, (_, index) => ({
    ...consulting,
    name: `Piece ${index}`,
  }));
  const quote = await business.run(saveQuote, {
    for: await addDeal(business),
    lines,
    terms: `${'A clause.\n'.repeat(90)}The end.`,
  });
  const text = await pdfTextAt((await business.run(makeQuotePdf, quote)).url);
  expect(text.match(/Piece \d+/g)).toHaveLength(mostLines);
  expect(text).toMatch(/Total PEN 36,000\.00.*The end\..*Page (\d+) of \1/s);
});

test('the largest amounts print on one line', async () => {
  const {business} = await testShop();
  const lines = [{name: 'Factory', qty: 1, unitPrice: '9000000000'}];
  const quote = await business.run(saveQuote, {for: await addDeal(business), lines});
  expect(await pdfTextAt((await business.run(makeQuotePdf, quote)).url)).toContain(
    '1 PEN 9,000,000,000.00 PEN 9,000,000,000.00',
  );
});
