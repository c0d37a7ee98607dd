import {connectLine} from '@dev/customers/lineFor';
import {standInPost} from '@dev/standIns/meta/accounts';
import {closeConversation} from '@domain/inbox/commands';
import {days} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {refusalOf} from '@test/support/testBackend';
import {shopOn} from './shopOn';

const privately = {isPrivateReply: true};

test.each(['facebook', 'instagram'])(
  'a comment on %s shows its post, and is answered publicly and once privately',
  async network => {
    const {backend, line, answer, messages} = await shopOn('social_comments', {network});
    await backend.settle();
    const [comment] = await messages();
    expect(comment.about).toMatchObject({kind: 'post', text: standInPost});

    await answer('We wrote to you');
    await answer('It is S/ 120', privately);
    expect((await refusalOf(answer('And another thing', privately))).code).toBe('no-private-reply');
    const [open, direct] = await line.received(rosa);
    expect(open.request).toEqual({message: 'We wrote to you'});
    expect(direct.request).toMatchObject({recipient: {comment_id: comment.providerId}});

    const us = {id: line.channel.externalId, name: 'Test Shop'};
    await line.deliver(
      line.commentFrom(us, open.text, {commentId: open.providerId, parentId: comment.providerId}),
    );
    await line.deliver(line.commentFrom(us, 'Typed on the post', {parentId: comment.providerId}));
    expect((await messages()).map(({direction}) => direction)).toEqual(['in', 'out', 'out', 'out']);
  },
);

test('nothing personal goes out publicly, and a private answer lapses after a week', async () => {
  const {backend, business, line, conversation, answer} = await shopOn('social_comments');
  const [contact] = await business.list('contacts');
  await business.write(({store}) =>
    store.contacts.update(contact, {phones: ['+51987000101'], emails: ['rosa@example.test']}),
  );
  for (const text of [
    'We will call 987 000 101',
    'Sent to ROSA@example.test',
    `Here: ${backend.addresses.publicUrl}/file/abc`,
  ]) {
    expect((await refusalOf(answer(text))).code).toBe('not-private');
  }
  await business.run(closeConversation, {conversationId: conversation.id});
  backend.clock.advance(days(7));
  expect((await refusalOf(answer('Sorry for the wait', privately))).code).toBe('no-private-reply');
  expect(await line.received()).toEqual([]);
});

test("each post has its conversation, and the page's one address brings Messenger to the same contact", async () => {
  const {backend, business, line} = await shopOn('social_comments');
  const messenger = await connectLine(backend, business, 'messenger', {
    accountId: line.channel.externalId,
  });
  await line.deliver(line.commentFrom(rosa, 'This one too', {postId: '700000000000002'}));
  await line.deliver(messenger.messageFrom(rosa, 'In private'));

  expect(await business.list('conversations')).toHaveLength(3);
  expect(await business.list('contacts')).toHaveLength(1);
  const subscription = await fetch(`${backend.standIns.url}/meta/me/subscribed_apps`, {
    headers: {Authorization: `Bearer EAA-${line.channel.externalId}`},
  });
  expect((await subscription.json()).data[0].subscribed_fields).toEqual(
    expect.arrayContaining(['feed', 'messages']),
  );
});
