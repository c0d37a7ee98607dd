import {WhatsappLine} from '@dev/customers/WhatsappLine';
import {hugo, rosa} from '@test/support/customers';
import {loggedErrors, testShop} from '@test/support/testBackend';

test('fifty simultaneous first messages give one contact and one conversation', async () => {
  const {business, whatsapp} = await testShop();
  await Promise.all(
    Array.from({length: 50}, (_, index) => whatsapp.write(rosa, `Message ${index}`)),
  );
  expect(await business.list('contacts')).toHaveLength(1);
  expect(await business.list('conversations')).toMatchObject([{status: 'open', unread: 50}]);
  expect(await business.list('messages')).toHaveLength(50);
});

test("a known sender's webhook stays within its budget of documents", async () => {
  const {backend, whatsapp} = await testShop();
  const {meter} = backend.services;
  await whatsapp.write(rosa, 'Hello');
  const before = meter.read + meter.written;
  await whatsapp.write(rosa, 'Hello again');
  expect(meter.read + meter.written - before).toBeLessThanOrEqual(14);
});

test('the handshake echoes the challenge only for the right token', async () => {
  const {url, verifyToken} = (await testShop()).whatsapp.webhook;
  const ask = token =>
    fetch(`${url}?hub.mode=subscribe&hub.challenge=1158&hub.verify_token=${token}`);
  expect(await (await ask(verifyToken)).text()).toBe('1158');
  expect((await ask('a-guess')).status).toBe(403);
});

test.each([{}, {'X-Hub-Signature-256': `sha256=${'0'.repeat(64)}`}])(
  'a bad signature gets 401 and writes nothing',
  async headers => {
    const {backend, whatsapp} = await testShop();
    const {written} = backend.services.meter;
    const body = JSON.stringify(whatsapp.messageFrom(rosa, 'Hello'));
    const response = await fetch(whatsapp.webhook.url, {
      method: 'POST',
      body,
      headers: {'Content-Type': 'application/json', ...headers},
    });
    expect(response.status).toBe(401);
    expect(backend.services.meter.written).toBe(written);
  },
);

test('odd items in a batch do not stop their neighbours', async () => {
  const {business, whatsapp} = await testShop();
  const [first, second] = [rosa, hugo].map(
    customer => whatsapp.messageFrom(customer, 'Hello').entry[0],
  );
  first.changes[0].value.messages.unshift(null, {id: 7}, {id: 'wamid.x', timestamp: 'soon'});
  expect((await whatsapp.post({entry: [first, 'nonsense', {changes: 3}, second]})).status).toBe(
    200,
  );
  expect(await business.list('messages')).toHaveLength(2);
});

test('a failure to store is answered with 500, and the next delivery stores the message', async () => {
  const {backend, business, whatsapp} = await testShop();
  const delivery = whatsapp.messageFrom(rosa, 'Hello');
  jest.spyOn(backend.services.firestore, 'batch').mockImplementationOnce(() => {
    throw new Error('unavailable');
  });
  expect((await whatsapp.post(delivery)).status).toBe(500);
  expect(loggedErrors.splice(0)).toEqual(['request failed: unavailable']);
  expect((await whatsapp.post(delivery)).status).toBe(200);
  expect(await business.list('messages')).toHaveLength(1);
});

test("one address serves the workspace's other numbers, and no other workspace's", async () => {
  const {backend, business, whatsapp} = await testShop();
  const neighbour = await backend.createBusiness();
  const [ours, theirs] = [
    await WhatsappLine.connect(backend, business),
    await WhatsappLine.connect(backend, neighbour),
  ];
  await whatsapp.post(ours.messageFrom(rosa, 'To our second number'));
  await whatsapp.post(theirs.messageFrom(rosa, 'To the neighbour'));
  expect(await business.list('messages')).toMatchObject([{channelId: ours.channel.id}]);
  expect(await neighbour.list('messages')).toEqual([]);
});

test('a sender whose identifiers were edited out of their contact gets a new one', async () => {
  const {business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'Hello');
  const [contact] = await business.list('contacts');
  await business.write(({store}) => store.contacts.update(contact, {phones: [], handles: {}}));
  await whatsapp.write(rosa, 'Hello again');
  await whatsapp.write(rosa, 'Anyone?');
  expect(await business.list('contacts')).toHaveLength(2);
});
