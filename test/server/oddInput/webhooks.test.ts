import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import {connectLine} from '@dev/customers/lineFor';
import {caseAccountId} from '@dev/replay/caseChannels';
import {providerOf} from '@server/core/channels/channelAccess';
import {mutated, mutationOf} from '@test/fuzz/oddInput';
import {webhookSamples, withNewIds} from '@test/fuzz/webhookSamples';
import {rosa} from '@test/support/customers';
import {testBackend, testShop} from '@test/support/testBackend';
import {expectWholeInbox} from './expectWholeInbox';

test.each([
  ['whatsapp', 'facebook'],
  ['messenger', 'facebook'],
  ['instagram', 'instagram'],
  ['telegram', 'facebook'],
  ['social_comments', 'facebook'],
  ['social_comments', 'instagram'],
])('a damaged webhook is stored whole or skipped: %s %#', async (type, network) => {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  const line = await connectLine(backend, business, type, {
    network,
    accountId: caseAccountId(type, network),
  });
  const samples = webhookSamples(line);
  const eventsIn = body => providerOf(backend.services, type).readEvents(body, line.channel);

  // The reader meets every mutation. The endpoint, which is slower, meets those that got past it.
  const getsThrough = ([index, mutation]) => {
    const events = eventsIn(mutated(samples[index], mutation));
    return events.length > 0 && !isEqual(events, eventsIn(samples[index]));
  };
  const damage = fc.oneof(
    ...samples.map((sample, index) => fc.tuple(fc.constant(index), mutationOf(sample))),
  );
  const readable = fc.sample(damage, 600).filter(getsThrough);

  for (const [index, mutation] of readable.slice(0, 30)) {
    const {status} = await line.post(mutated(withNewIds(samples[index]), mutation));
    expect([status, mutation]).toEqual([200, mutation]);
  }
  await expectWholeInbox(business);
});

describe('on WhatsApp', () => {
  test('a body that is no webhook is skipped, and one past the limit is refused', async () => {
    const {business, whatsapp} = await testShop();
    for (const body of [{}, [], {entry: 7}, {entry: [null, {changes: [{field: 'messages'}]}]}]) {
      expect((await whatsapp.post(body)).status).toBe(200);
    }
    expect((await whatsapp.post(whatsapp.messageFrom(rosa, 'x'.repeat(5_000_000)))).status).toBe(
      413,
    );
    expect(await business.list('contacts')).toEqual([]);
  });

  test('a message too large to store keeps its beginning, and says that there was more', async () => {
    const {business, whatsapp} = await testShop();
    await whatsapp.write(rosa, '😀'.repeat(300_000));
    await whatsapp.deliver(
      whatsapp.contentFrom(rosa, {
        type: 'order',
        order: {
          text: 'All of it',
          product_items: Array(40_000).fill({product_retailer_id: 'SCARF-RED-LARGE', quantity: 1}),
        },
      }),
    );
    expect(await business.list('messages', {orderBy: 'createdAt'})).toMatchObject([
      {text: '😀'.repeat(5000), unsupported: true},
      {text: 'All of it', unsupported: true},
    ]);
  });

  test('long edits that beat their message never outgrow the place where they wait', async () => {
    const {backend, business, whatsapp} = await testShop();
    const original = whatsapp.contentFrom(rosa, {
      id: 'wamid.1',
      type: 'text',
      text: {body: 'First'},
    });
    for (const letter of 'abcdefgh') {
      backend.clock.advance(1000);
      await whatsapp.deliver(
        whatsapp.contentFrom(rosa, {
          type: 'edit',
          edit: {
            original_message_id: 'wamid.1',
            message: {type: 'text', text: {body: letter.repeat(150_000)}},
          },
        }),
      );
    }
    await whatsapp.deliver(original);
    expect((await business.list('messages')).map(({text}) => text[0])).toEqual(['h']);
  });

  test('a tap on a button that names nothing of ours is kept as a message', async () => {
    const {business, whatsapp} = await testShop();
    const ids = [`booking:confirm:${'a'.repeat(2000)}:1`, 'booking:cancel:abc:1e999', 'survey:9'];
    for (const id of ids) {
      await whatsapp.write(rosa, {id, label: 'Tap'});
    }
    expect(await business.list('messages')).toHaveLength(ids.length);
  });
});
