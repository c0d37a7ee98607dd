import * as commands from '@domain/inbox/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {handle} from '@server/core/commands/handle';
import {dispatch, obstacleTo} from '@server/core/messaging/deliver';
import {reply} from '@server/core/messaging/reply';

export const sendReply = handle(
  commands.sendReply,
  async (unit, {conversationId, messageId, text}) => {
    const {store} = unit;
    const [conversation, stored] = await Promise.all([
      store.conversations.require(conversationId),
      store.messages.get(messageId),
    ]);
    if (!stored) {
      await reply(unit, conversation, {id: messageId, content: {text}});
    }
  },
);

export const retryMessage = handle(commands.retryMessage, async (unit, {messageId}) => {
  const {store} = unit;
  const message = await store.messages.require(messageId);
  if (message.status !== 'failed') {
    return;
  }
  const obstacle = await obstacleTo(
    unit,
    await store.conversations.require(message.conversationId),
    message,
  );
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  store.messages.update(message, {
    status: 'pending',
    failure: null,
    sendingSince: null,
    sendAttempts: 0,
  });
  await dispatch(unit, message);
});
