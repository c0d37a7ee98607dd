import {photo} from '@dev/customers/Line';
import {issueFilePass} from '@domain/files/commands';
import {retryMessage} from '@domain/inbox/commands';
import {hours, minutes} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {shopOn} from './shopOn';

async function open({backend, business}, {fileId}) {
  const {pass} = await business.run(issueFilePass, {});
  return fetch(`${backend.addresses.publicUrl}/files/${fileId}?pass=${pass}`);
}

test.each(['whatsapp', 'messenger', 'telegram'])(
  "%s's files are copied, and a customer's page is only a download",
  async type => {
    const shop = await shopOn(type);
    await shop.line.sendFile(rosa, photo);
    await shop.line.sendFile(rosa, {kind: 'document', name: 'page.html', mimeType: 'text/html'});
    await shop.backend.settle();

    const [picture, page] = (await shop.messages()).flatMap(({attachments = []}) => attachments);
    expect((await open(shop, picture)).headers.get('Content-Type')).toBe('image/jpeg');
    expect((await open(shop, page)).headers.get('Content-Type')).toBe('application/octet-stream');
    expect(page).toEqual({
      kind: 'document',
      fileId: expect.any(String),
      name: 'page.html',
      mimeType: 'text/html',
    });
  },
);

test("Instagram's media, and addresses that are not Meta's, are linked and never fetched", async () => {
  const instagram = await shopOn('instagram');
  await instagram.line.sendFile(rosa, photo);
  const messenger = await shopOn('messenger');
  const attachments = [
    {type: 'image', payload: {url: `${messenger.backend.addresses.publicUrl}/health`}},
  ];
  await messenger.line.deliver(messenger.line.event(rosa.id, {message: {mid: 'm_1', attachments}}));

  for (const {backend, business, messages} of [instagram, messenger]) {
    await backend.settle();
    expect((await messages())[1].attachments).toMatchObject([
      {fileId: null, url: expect.any(String)},
    ]);
    expect(await business.list('files')).toEqual([]);
  }
});

test('a download that keeps failing keeps its message and can be asked for again; a huge one says so', async () => {
  const {backend, business, line, messages} = await shopOn('whatsapp');
  await backend.standIns.inject({path: '/media/photo', status: 404, times: 5});
  await line.sendFile(rosa, photo);
  await line.sendFile(rosa, {kind: 'video', name: 'huge.mp4', mimeType: 'video/mp4'});
  for (let attempt = 0; attempt < 5; attempt++) {
    await backend.passTime(hours(1));
  }
  const [, failed, huge] = await messages();
  expect([failed, huge].map(({attachments}) => attachments[0].problem)).toEqual([
    'download-failed',
    'too-large',
  ]);

  await business.run(retryMessage, {messageId: failed.id});
  await backend.settle();
  expect((await messages())[1].attachments[0].fileId).toEqual(expect.any(String));
});

test('an edit or an unsend that beats its message still applies, and a repeat undoes neither', async () => {
  const {backend, business, line, messages} = await shopOn('messenger');
  const originals = ['edited', 'unsent'].map(mid => {
    backend.clock.advance(minutes(1));
    return line.event(rosa.id, {message: {mid, text: 'First words'}});
  });
  await line.deliver(
    line.event(rosa.id, {message_edit: {mid: 'edited', text: 'Better words', num_edit: 1}}),
  );
  await line.deliver(line.event(rosa.id, {message: {mid: 'unsent', is_deleted: true}}));
  for (const delivery of [...originals, ...originals]) {
    await line.deliver(delivery);
  }

  expect((await messages()).map(({text}) => text)).toEqual(['Hello', 'Better words', '']);
  expect((await line.conversationWith(rosa)).preview).toMatchObject({text: '', kind: 'deleted'});
  expect(await business.list('earlyEvents')).toEqual([]);
});

test('a quote points at its message, and unsending a photo deletes our copy', async () => {
  const {backend, business, line, messages} = await shopOn('whatsapp');
  await line.sendFile(rosa, photo);
  await backend.settle();
  const [, {id, providerId}] = await messages();
  await line.deliver(
    line.contentFrom(rosa, {type: 'text', text: {body: 'This one'}, context: {id: providerId}}),
  );
  await line.deliver(
    line.contentFrom(rosa, {type: 'revoke', revoke: {original_message_id: providerId}}),
  );
  await backend.settle();

  expect((await messages())[2].quotedId).toBe(id);
  expect(await business.list('fileChunks')).toEqual([]);
});

test('a customer who changes number keeps their contact, and replies follow them', async () => {
  const {business, line, answer} = await shopOn('whatsapp');
  await line.deliver(
    line.contentFrom(rosa, {
      type: 'system',
      system: {type: 'user_changed_number', wa_id: '51987000999', user_id: 'PE.999'},
    }),
  );
  await answer('Hello again');
  expect(await line.received()).toMatchObject([{to: '+51987000999'}]);
  expect(await business.list('contacts')).toHaveLength(1);
});

test.each(['messenger', 'instagram'])('a read receipt on %s marks the reply read', async type => {
  const {line, answer, messages} = await shopOn(type);
  await answer('Good morning');
  await line.markRead((await line.received())[0]);
  expect((await messages())[1]).toMatchObject({status: 'delivered', readAt: expect.any(Number)});
});
