import {connectLine} from '@dev/customers/lineFor';
import {sendReply} from '@domain/inbox/commands';
import {newId} from '@domain/kernel/newId';
import {rosa} from '@test/support/customers';
import {testBackend} from '@test/support/testBackend';

/** A shop with one channel, on which Rosa has said hello. */
export async function shopOn(type, options?) {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  const line = await connectLine(backend, business, type, options);
  await line.write(rosa, 'Hello');
  const conversation = await line.conversationWith(rosa);
  return {
    backend,
    business,
    line,
    conversation,
    messages: async () =>
      (await business.list('messages')).sort((a, b) => a.createdAt - b.createdAt),
    answer: (text, more = {}) =>
      business.run(sendReply, {conversationId: conversation.id, messageId: newId(), text, ...more}),
  };
}
