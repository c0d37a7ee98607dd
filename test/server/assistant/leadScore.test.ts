import {completionBody} from '@dev/standIns/model';
import {saveDeal} from '@domain/deals/commands';
import {minutes} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {assistedShop} from './assistedShop';

async function scoredShop() {
  const shop = await assistedShop({assistant: {startsOn: []}});
  await shop.whatsapp.write(rosa, 'Hello');
  await shop.whatsapp.write(rosa, 'I want to buy ten scarves');
  async function contactLater() {
    await shop.backend.passTime(minutes(2));
    return (await shop.business.list('contacts'))[0];
  }
  return {...shop, contactLater, first: await contactLater()};
}

test('a burst is scored once, and a deal scores it again', async () => {
  const {business, prompts, contactLater, first} = await scoredShop();
  expect(first.leadReasons).toContain('Asked about buying');
  expect(prompts()).toHaveLength(1);
  await business.run(saveDeal, {contactId: first.id, title: 'Scarves', value: '1490'});
  const {leadScore} = await contactLater();
  expect(leadScore).toBeGreaterThan(first.leadScore);
  expect(await business.list('deals')).toMatchObject([{leadScore}]);
  await contactLater();
  expect(prompts()).toHaveLength(2);
});

test('the score stays when the model is down or answers nonsense', async () => {
  const {business, whatsapp, script, contactLater, first} = await scoredShop();
  const nonsense = [{score: 140, reasons: ['Keen']}, {score: 'high'}, 'Sure'];
  for (const move of [
    {status: 503, times: 2},
    ...nonsense.map(answer => ({body: completionBody({answer})})),
  ]) {
    await script(move);
    await whatsapp.write(rosa, 'And book a fitting');
    expect(await contactLater()).toEqual(first);
  }
  expect(await business.list('failedJobs')).toEqual([]);
});
