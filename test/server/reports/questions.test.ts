import {completionBody} from '@dev/standIns/model';
import {saveDeal, winDeal} from '@domain/deals/commands';
import {askQuestion, exportReport, readReport} from '@domain/reports/commands';
import {addContact} from '@test/support/addContact';
import {refusalOf, testShop} from '@test/support/testBackend';

const language = 'en';
const march = {from: '2027-03-01', to: '2027-03-31'};

/** The owner sells 100.10 and Diego 50.25, late on 31 March in Lima, when it is April in UTC. */
async function selling(options?) {
  const shop = await testShop(options);
  const {backend, business} = shop;
  backend.clock.set('2027-04-01T03:00Z');
  const diego = await business.addMember(
    await backend.createPerson({name: 'Diego Salazar'}),
    'agent',
  );
  const {id: contactId} = await addContact(business);
  for (const [seller, value] of [
    [business, '100.10'],
    [diego, '50.25'],
  ]) {
    await seller.run(winDeal, await seller.run(saveDeal, {contactId, value}));
  }
  async function ask(text, suggestion?) {
    await business.run(askQuestion, {text, suggestion, language});
    return (await business.list('reportQuestions', {where: {uid: business.uid}, orderBy: '-at'}))[0]
      .answer;
  }
  return {...shop, ask};
}

test('a question, its follow-ups and the export agree', async () => {
  const {business, ask} = await selling();
  expect(await ask('How much did we sell this month?')).toMatchObject({
    range: march,
    figure: {value: 15035},
  });
  expect((await ask('And by Diego?')).figure).toMatchObject({
    value: 5025,
    filter: {label: 'Diego Salazar'},
  });
  expect(await ask('And last month?')).toMatchObject({
    range: {from: '2027-02-01', to: '2027-02-28'},
    figure: {value: null},
  });
  const {url} = await business.run(exportReport, {dashboard: 'conversion', range: march, language});
  expect(await (await fetch(url)).text()).toContain('Revenue,,150.35,,PEN,2027-03-01,2027-03-31');
});

test('a follow-up builds on the last question that had an answer', async () => {
  const {ask} = await selling();
  await ask('How much did we sell this month?');
  await ask('Will it rain?');
  expect((await ask('And by Diego?')).figure).toMatchObject({metric: 'revenue', value: 5025});
});

test('a name does not select an agent whose name only contains its letters', async () => {
  const {ask} = await selling();
  expect((await ask('How much did Azar sell this month?')).figure).toMatchObject({
    value: null,
    filter: {label: 'Azar'},
  });
});

test('suggested questions work without a model, and typed ones say that it is missing', async () => {
  const {ask} = await selling({settings: {AI_URL: ''}});
  expect((await ask('Sales?', 'revenue')).figure.value).toBe(15035);
  expect((await refusalOf(ask('Sales?'))).code).toBe('ai-not-set-up');
});

test('the model cannot supply a number, a workspace or an impossible report', async () => {
  const {backend, ask} = await selling();
  const neighbour = await backend.createBusiness();
  const answering = async plan => {
    await backend.standIns.inject({
      path: '/chat/completions',
      body: completionBody({
        answer: {metric: 'revenue', range: march, groupBy: null, filter: null, ...plan},
      }),
    });
    return ask('Sales?');
  };
  expect((await answering({value: 999, workspaceId: neighbour.workspaceId})).figure.value).toBe(
    15035,
  );
  expect(await answering({groupBy: 'score'})).toBeNull();
  expect((await refusalOf(answering({metric: 'profit'}))).code).toBe('ai-unavailable');
  expect((await refusalOf(answering({range: {from: '2020-01-01', to: '2027-01-01'}}))).code).toBe(
    'range-too-long',
  );
});

test('without a metric’s permission there is no figure by either way, and a reversed range is refused', async () => {
  const {backend, business} = await selling();
  const analyst = await business.addMember(await backend.createPerson(), ['reports.view']);
  const read = range => analyst.run(readReport, {dashboard: 'conversion', range, language});
  expect(JSON.stringify(await read(march))).not.toContain('revenue');
  expect(
    (await refusalOf(analyst.run(askQuestion, {text: 'Sales?', suggestion: 'revenue', language})))
      .code,
  ).toBe('forbidden');
  expect((await refusalOf(read({from: march.to, to: march.from}))).code).toBe('range-reversed');
});

test("an export's file name is in the user's language", async () => {
  const {business} = await testShop();
  const request = {dashboard: 'responseTimes', range: march, language: 'es'};
  expect((await business.run(exportReport, request)).name).toBe(
    'tiempos-2027-03-01-2027-03-31.csv',
  );
});
