import {connectLine} from '@dev/customers/lineFor';
import {graphError} from '@dev/standIns/meta/graphError';
import {connectTelegram, disconnectChannel, testChannel} from '@domain/channels/commands';
import {days} from '@domain/time/durations';
import {credentialsId} from '@server/core/channels/channelAccess';
import {readSecret} from '@server/core/secrets/storedSecrets';
import {rosa} from '@test/support/customers';
import {refusalOf} from '@test/support/testBackend';
import {shopOn} from './shopOn';

const credentialsOf = (business, line) =>
  business.write(unit => readSecret(unit, credentialsId(line.channel.id)));

test('an account belongs to one workspace until it is disconnected, which erases its token', async () => {
  const {backend, business, line, answer, messages} = await shopOn('messenger');
  const neighbour = await backend.createBusiness();
  const takeBy = shop =>
    connectLine(backend, shop, 'messenger', {accountId: line.channel.externalId});
  expect((await refusalOf(takeBy(neighbour))).code).toBe('account-in-use');

  await business.run(disconnectChannel, {channelId: line.channel.id});
  await line.write(rosa, 'Anyone?');
  expect(await messages()).toHaveLength(1);
  expect((await refusalOf(answer('Hello'))).code).toBe('channel-unavailable');
  expect(await credentialsOf(business, line)).not.toHaveProperty('accessToken');

  await takeBy(neighbour);
  await business.run(disconnectChannel, {channelId: line.channel.id});
  expect((await refusalOf(takeBy(business))).code).toBe('account-in-use');
});

test('a test flags an expired token and tells the admin; a lost answer flags nothing', async () => {
  const {backend, business, line} = await shopOn('instagram');
  const colleague = await business.addMember(await backend.createPerson(), 'admin');
  const runTest = () => business.run(testChannel, {channelId: line.channel.id});
  await backend.standIns.inject({path: '/me', drop: 'before'});
  expect((await refusalOf(runTest())).code).toBe('provider-unreachable');
  expect(await business.list('channels')).toMatchObject([{status: 'connected'}]);

  await backend.standIns.inject({
    path: '/me',
    status: 401,
    body: graphError(190, 'Session has expired'),
  });
  expect((await refusalOf(runTest())).code).toBe('token-refused');
  expect(await business.list('channels')).toMatchObject([
    {status: 'error', lastError: 'Session has expired'},
  ]);
  expect(await business.list('notifications')).toMatchObject([
    {kind: 'channel-stopped', uid: colleague.uid},
  ]);

  await runTest();
  expect(await business.list('channels')).toMatchObject([{status: 'connected', lastError: null}]);
});

test("Instagram's token is renewed, also after a turn that failed", async () => {
  const {backend, business, line} = await shopOn('instagram');
  await backend.standIns.inject({path: 'refresh_access_token', status: 500});
  await backend.passTime(days(2));
  await backend.passTime(days(2));
  expect((await credentialsOf(business, line)).accessToken).toMatch(/renewed$/);
});

test('Telegram refuses an unknown token, and an update without our secret', async () => {
  const {business, line} = await shopOn('telegram');
  expect(await refusalOf(business.run(connectTelegram, {accessToken: '1:revoked'}))).toMatchObject({
    code: 'token-refused',
    field: 'accessToken',
  });
  const unsigned = await fetch(line.webhook.url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(line.messageFrom(rosa, 'Hi')),
  });
  expect(unsigned.status).toBe(401);
});

test("a marketing opt-out delivered to a disconnected number's URL is applied", async () => {
  const {business, line} = await shopOn('whatsapp');
  await business.run(disconnectChannel, {channelId: line.channel.id});
  const preference = {wa_id: rosa.id, category: 'marketing_messages', value: 'stop'};

  await line.deliver(line.change({user_preferences: [preference]}, 'user_preferences'));

  expect(await business.list('contacts')).toMatchObject([{optOuts: ['whatsapp']}]);
});

test('an Instagram account is subscribed to edits and standby messages', async () => {
  const {backend, business, line} = await shopOn('instagram');
  const {accessToken} = await credentialsOf(business, line);

  const response = await fetch(`${backend.standIns.url}/instagram/v25.0/me/subscribed_apps`, {
    headers: {Authorization: `Bearer ${accessToken}`},
  });

  expect((await response.json()).data[0].subscribed_fields).toEqual(
    expect.arrayContaining(['message_edit', 'standby']),
  );
});
