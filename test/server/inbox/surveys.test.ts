import {closeConversation, reopenConversation, sendReply} from '@domain/inbox/commands';
import {hours} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

async function closedAfter(wait = 0) {
  const shop = await testShop();
  await shop.whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await shop.whatsapp.conversationWith(rosa);
  shop.backend.clock.advance(wait);
  await shop.business.run(closeConversation, {conversationId});
  return {...shop, conversationId};
}

test('a typed score and comment are stored without reopening', async () => {
  const {business, whatsapp} = await closedAfter();
  await whatsapp.write(rosa, '4, a little slow');
  expect(await business.list('csatResponses')).toMatchObject([
    {score: 4, comment: 'a little slow', agentUid: business.uid},
  ]);
  expect(await business.list('conversations')).toMatchObject([
    {status: 'closed', survey: 'answered', unread: 0},
  ]);
});

test('of two tapped scores the first stands', async () => {
  const {business, whatsapp} = await closedAfter();
  const [{choices}] = await whatsapp.received(rosa);
  await whatsapp.write(rosa, choices[1]);
  await whatsapp.write(rosa, choices[4]);
  expect(await business.list('csatResponses')).toMatchObject([{score: 2, comment: null}]);
  expect(await business.list('conversations')).toMatchObject([{status: 'closed'}]);
});

test('the survey is skipped when the reply window has shut', async () => {
  const {business, whatsapp} = await closedAfter(hours(25));
  expect(await whatsapp.received()).toEqual([]);
  expect(await business.list('conversations')).toMatchObject([{survey: 'skipped'}]);
});

test('another message within 24 hours reopens, and closing then sends no second survey', async () => {
  const {backend, business, whatsapp, conversationId} = await closedAfter();
  backend.clock.advance(hours(23));
  await whatsapp.write(rosa, '2 more scarves please');
  expect(await business.list('conversations')).toMatchObject([{status: 'open', unread: 1}]);
  await business.run(closeConversation, {conversationId});
  expect(await whatsapp.received()).toHaveLength(1);
});

test('a reply in a superseded conversation goes to the newest one', async () => {
  const {backend, business, whatsapp, conversationId} = await closedAfter();
  backend.clock.advance(hours(25));
  await whatsapp.write(rosa, 'Hello again');

  await business.run(sendReply, {conversationId, messageId: 'reply-1', text: 'Welcome back'});

  expect(await business.list('conversations', {orderBy: 'createdAt'})).toMatchObject([
    {status: 'closed'},
    {status: 'open', preview: {text: 'Welcome back'}},
  ]);
});

test('a later message starts a new conversation, and the old one stays closed', async () => {
  const {backend, business, whatsapp, conversationId} = await closedAfter();
  backend.clock.advance(hours(25));
  await whatsapp.write(rosa, 'Hello again');
  expect(await business.list('conversations', {orderBy: 'createdAt'})).toMatchObject([
    {status: 'closed'},
    {status: 'open', survey: null},
  ]);
  expect((await refusalOf(business.run(reopenConversation, {conversationId}))).code).toBe(
    'newer-conversation',
  );
});

test('a score tapped after a new conversation has started rates the surveyed one', async () => {
  const {backend, business, whatsapp, conversationId} = await closedAfter();
  const [{choices}] = await whatsapp.received(rosa);
  backend.clock.advance(hours(25));
  await whatsapp.write(rosa, 'Hello again');

  await whatsapp.write(rosa, choices[4]);

  expect(await business.list('csatResponses')).toMatchObject([{conversationId, score: 5}]);
});
