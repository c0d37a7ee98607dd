import {hours, minutes} from '@domain/time/durations';
import {credentialsId} from '@server/core/channels/channelAccess';
import {rosa} from '@test/support/customers';
import {shopOn} from './shopOn';

test('an echo that comes before a send loses its answer shows that the reply went', async () => {
  const {backend, line, answer, messages} = await shopOn('messenger');
  await backend.standIns.inject({path: '/messages', hold: true, drop: 'after'});
  const sending = answer('It is in stock', {messageId: 'ours'});
  await backend.standIns.untilHeld();
  await line.deliver(
    line.event(line.channel.externalId, {
      recipient: {id: rosa.id},
      message: {mid: 'm_1', text: 'It is in stock', is_echo: true, metadata: 'ours'},
    }),
  );
  await backend.standIns.releaseHeld();
  await sending;
  expect(await messages()).toMatchObject([{text: 'Hello'}, {status: 'sent', providerId: 'm_1'}]);
});

test('a reply whose every later attempt breaks down ends as failed', async () => {
  const {backend, business, line, answer, messages} = await shopOn('whatsapp');
  await backend.standIns.inject({path: '/messages', status: 429});
  await answer('It is in stock');
  await business.write(({store}) =>
    store.secrets.overwrite({id: credentialsId(line.channel.id), sealed: 'under another key'}),
  );
  for (let attempt = 0; attempt < 8; attempt++) {
    await backend.passTime(hours(6));
  }
  expect(await messages()).toMatchObject([
    {text: 'Hello'},
    {status: 'failed', failure: {reason: 'channel-unavailable'}},
  ]);
  expect(await line.received()).toEqual([]);
});

test('a late echo finds a reply that is in doubt, however much the customer has written since', async () => {
  const {backend, business, line, answer} = await shopOn('instagram');
  await backend.standIns.inject({path: '/messages', drop: 'after'});
  await answer('It is in stock');
  for (let count = 0; count < 11; count++) {
    await line.write(rosa, 'And another thing');
  }
  await line.deliver(line.echoOf((await line.received())[0]));
  expect(await business.list('messages', {where: {direction: 'out'}})).toMatchObject([
    {status: 'sent'},
  ]);
});

test('a transient failure in a status webhook is retried once, even if redelivered', async () => {
  const {backend, line, answer, messages} = await shopOn('whatsapp');
  await answer('It is in stock');
  const [firstAttempt] = await line.received();
  const rateLimitStatus = line.statusOf(firstAttempt, 'failed', 130429);

  await line.deliver(rateLimitStatus);
  await backend.passTime(minutes(1));
  await line.deliver(rateLimitStatus);
  await backend.passTime(minutes(1));

  expect(await line.received()).toHaveLength(2);
  expect(await messages()).toMatchObject([{text: 'Hello'}, {status: 'sent'}]);
});
