import {once} from 'node:events';
import {request} from 'node:https';
import {createServer} from 'node:net';
import {Webhook} from 'standardwebhooks';
import {hours} from '@domain/time/durations';
import {saveWebhook, testWebhook} from '@domain/webhooks/commands';
import {postToPublic, resolvePublic} from '@server/core/http/publicHttps';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

const subscribe = (business, path, events = ['message.received']) =>
  business.run(saveWebhook, {url: `https://erp.example${path}`, events});

test('a subscribed event arrives signed, and no other does', async () => {
  const {backend, business, whatsapp} = await testShop();
  const {secret} = await subscribe(business, '/in');
  await whatsapp.write(rosa, '¿Hay stock?');
  await backend.settle();
  const received = await backend.standIns.call('GET', '/receiver/in');
  expect(
    received.map(({body, headers}) => new Webhook(secret).verify(body, headers)),
  ).toMatchObject([{type: 'message.received', data: {text: '¿Hay stock?'}}]);
  expect(await business.list('webhookDeliveries')).toMatchObject([
    {status: 'delivered', lastResult: 204},
  ]);
});

test.each(['/down/500', '/moved/302'])(
  '%s is tried eight times under one id, and never followed',
  async path => {
    const {backend, business} = await testShop();
    await business.run(testWebhook, await subscribe(business, path));
    for (let round = 0; round < 9; round++) {
      await backend.passTime(hours(7));
    }
    const [delivery] = await business.list('webhookDeliveries');
    expect(delivery).toMatchObject({status: 'failed', attempts: 8});
    expect(
      (await backend.standIns.call('GET', `/receiver${path}`)).map(
        ({headers}) => headers['webhook-id'],
      ),
    ).toEqual(Array(8).fill(delivery.id));
    expect(await backend.standIns.call('GET', '/receiver/redirected')).toEqual([]);
  },
);

test('nobody subscribes to what they may not read', async () => {
  const {backend, business} = await testShop();
  const integrator = await business.addMember(await backend.createPerson(), ['admin.webhooks']);
  expect((await refusalOf(subscribe(integrator, '/in'))).code).toBe('beyond-own-permissions');
});

test('a webhook whose URL no longer passes the address check can be paused', async () => {
  const {business} = await testShop();
  const settings = {url: 'https://127.0.0.1/in', events: ['message.received']};
  const {id: webhookId} = await business.write(({store}) =>
    store.webhooks.create({...settings, active: true, secretHash: ''}),
  );

  await business.run(saveWebhook, {...settings, webhookId, active: false});

  expect(await business.get('webhooks', webhookId)).toMatchObject({active: false});
});

describe('the address guard', () => {
  const resolvingTo = (...addresses) => ({
    resolve: async () =>
      addresses.map(address => ({address, family: address.includes(':') ? 6 : 4})),
  });

  // These have no way to connect: only the resolver's answer is judged.
  test.each([
    [['10.0.0.5']],
    [['192.168.1.1']],
    [['169.254.0.9']],
    [['::ffff:127.0.0.1']],
    [['fd00::1']],
    [['1.2.3.4', '172.16.0.1']],
  ])('refuses a name that resolves to %j', async addresses => {
    expect(
      (await refusalOf(resolvePublic(resolvingTo(...addresses), 'https://erp.example'))).code,
    ).toBe('private-address');
  });

  test.each([
    ['http://erp.example', 'not-https'],
    ['https://2130706433', 'private-address'],
    ['https://[::1]', 'private-address'],
  ])('refuses %s', async (url, code) => {
    expect((await refusalOf(resolvePublic(resolvingTo('1.2.3.4'), url))).code).toBe(code);
  });

  test('a loopback server behind a public-looking name is never connected to', async () => {
    const onConnection = jest.fn(socket => socket.destroy());
    const server = createServer(onConnection).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const posting = postToPublic(
      {...resolvingTo('127.0.0.1'), request},
      `https://erp.example:${server.address().port}`,
      {},
      '{}',
    );
    expect((await refusalOf(posting)).code).toBe('private-address');
    expect(onConnection).not.toHaveBeenCalled();
    server.close();
  });
});
