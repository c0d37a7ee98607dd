import {addWebchat, ChatVisitor} from '@dev/customers/ChatVisitor';
import {disconnectChannel} from '@domain/channels/commands';
import {megabytes} from '@domain/files/records';
import {sendReply} from '@domain/inbox/commands';
import {rosa} from '@test/support/customers';
import {testShop} from '@test/support/testBackend';

const textsOf = async visitor => (await visitor.lines()).map(({text}) => text);

test("a visitor reads only their own chat, and a typed phone joins nobody's contact", async () => {
  const {business, whatsapp} = await testShop();
  const url = await addWebchat(business);
  const [first, second] = [new ChatVisitor(url), new ChatVisitor(url)];
  await whatsapp.write(rosa, 'My address is private');
  await first.write('It is me, Rosa', {id: 'once', name: rosa.name, reachAt: `+${rosa.id}`});
  await first.write('It is me, Rosa', {id: 'once'});
  await second.write('Hello', {id: 'once'});

  const contacts = await business.list('contacts');
  expect(contacts.map(({phones}) => phones.length).sort()).toEqual([0, 0, 1]);
  const asked = (await business.list('messages')).find(({contactCards}) => contactCards);
  await business.run(sendReply, {
    conversationId: asked.conversationId,
    messageId: 'reply',
    text: 'How can we help?',
  });

  // As a merge of the three contacts would.
  await business.write(async ({store}) =>
    (await store.messages.find()).forEach(message =>
      store.messages.update(message, {contactId: asked.contactId}),
    ),
  );
  expect(await textsOf(first)).toEqual(['It is me, Rosa', 'How can we help?']);
  expect(await textsOf(second)).toEqual(['Hello']);
  expect((await fetch(`${url}/messages`)).status).toBe(401);
});

test('size and rate are limited, and a disconnected chat is gone', async () => {
  const {business} = await testShop();
  const url = await addWebchat(business);
  const visitor = new ChatVisitor(url);
  const upload = size =>
    visitor.post(
      `files?id=f${size}&name=list.txt&mimeType=text/plain`,
      Buffer.alloc(size),
      'application/octet-stream',
    );

  expect(await (await visitor.write('x'.repeat(2001))).json()).toMatchObject({
    refusal: {code: 'too-long', values: {limit: 2000}},
  });
  expect((await upload(megabytes(5) + 1)).status).toBe(413);
  await upload(10);
  expect(await visitor.lines()).toMatchObject([{files: [{name: 'list.txt', isPhoto: false}]}]);
  const answers = await Promise.all(Array.from({length: 30}, () => visitor.write('')));
  expect(answers.filter(({status}) => status === 429)).toHaveLength(1);

  const [chat] = await business.list('channels', {where: {type: 'webchat'}});
  await business.run(disconnectChannel, {channelId: chat.id});
  expect([(await fetch(url)).status, (await upload(11)).status]).toEqual([404, 404]);
});
