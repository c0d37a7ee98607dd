import {graphError} from '@dev/standIns/meta/graphError';
import {retryMessage, sendReply} from '@domain/inbox/commands';
import {hours, minutes} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

async function conversing() {
  const shop = await testShop();
  await shop.whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await shop.whatsapp.conversationWith(rosa);
  return {
    ...shop,
    answer: () =>
      shop.business.run(sendReply, {conversationId, messageId: 'reply', text: 'Good morning'}),
    stored: () => shop.business.get('messages', 'reply'),
    failSend: fault => shop.backend.standIns.inject({path: '/messages', ...fault}),
  };
}

test('a reply that is sent twice reaches the customer once, and claims the conversation', async () => {
  const {backend, business, whatsapp, answer, stored} = await conversing();
  await answer();
  await answer();
  await backend.passTime(minutes(5));
  expect(await whatsapp.received()).toMatchObject([{to: '+51987000101', text: 'Good morning'}]);
  expect(await stored()).toMatchObject({status: 'sent', author: 'agent'});
  expect(await whatsapp.conversationWith(rosa)).toMatchObject({
    assigneeUid: business.uid,
    unread: 0,
    firstResponseBy: 'agent',
  });
});

test('a reply after the 24-hour window is refused', async () => {
  const {backend, whatsapp, answer} = await conversing();
  backend.clock.advance(hours(24));
  expect((await refusalOf(answer())).code).toBe('window-shut');
  expect(await whatsapp.received()).toEqual([]);
});

test('a rate limit backs off and then gets through', async () => {
  const {backend, whatsapp, answer, stored, failSend} = await conversing();
  await failSend({status: 429, body: graphError(130429, 'Rate limit hit')});
  await answer();
  expect((await stored()).status).toBe('pending');
  await backend.passTime(minutes(1));
  expect((await stored()).status).toBe('sent');
  expect(await whatsapp.received()).toHaveLength(1);
});

test('a send whose answer was lost is never repeated, and a receipt settles it', async () => {
  const {backend, whatsapp, answer, stored, failSend} = await conversing();
  await failSend({drop: 'after'});
  await answer();
  await backend.passTime(hours(1));
  expect(await stored()).toMatchObject({status: 'failed', failure: {reason: 'outcome-unknown'}});
  const deliveries = await whatsapp.received();
  expect(deliveries).toHaveLength(1);

  const receipt = whatsapp.statusOf(deliveries[0], 'sent');
  receipt.entry[0].changes[0].value.statuses[0].biz_opaque_callback_data = 'reply';
  await whatsapp.post(receipt);
  expect(await stored()).toMatchObject({status: 'sent', failure: null});
});

test('an expired token fails the reply and flags the channel', async () => {
  const {business, whatsapp, answer, stored, failSend} = await conversing();
  await failSend({status: 401, body: graphError(190, 'Session has expired')});
  await answer();
  expect((await stored()).failure).toEqual({reason: 'channel-unavailable', code: 190});
  expect(await business.get('channels', whatsapp.channel.id)).toMatchObject({
    status: 'error',
    lastError: 'Session has expired (190)',
  });
});

test("after a retry, the first attempt's failure arriving again changes nothing", async () => {
  const {business, whatsapp, answer, stored} = await conversing();
  await answer();
  const failure = whatsapp.statusOf((await whatsapp.received())[0], 'failed', 131026);
  failure.entry[0].changes[0].value.statuses[0].biz_opaque_callback_data = 'reply';
  await whatsapp.post(failure);
  await business.run(retryMessage, {messageId: 'reply'});
  await whatsapp.post(failure);
  expect((await stored()).status).toBe('sent');
});
