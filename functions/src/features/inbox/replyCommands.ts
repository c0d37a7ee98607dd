import {channelTraits} from '@domain/channels/channelTypes';
import {requireSizeWithin} from '@domain/files/uploadRules';
import * as commands from '@domain/inbox/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {handle} from '@server/core/commands/handle';
import {keepFile} from '@server/core/files/fileLifetime';
import {dispatch, obstacleTo} from '@server/core/messaging/deliver';
import {reply} from '@server/core/messaging/reply';
import {copyMediaAgain} from './media/copyMedia';

export const sendReply = handle(
  commands.sendReply,
  async (unit, {conversationId, messageId, ...content}) => {
    const {store} = unit;
    const [conversation, stored] = await Promise.all([
      store.conversations.require(conversationId),
      store.messages.get(messageId),
    ]);
    if (!stored) {
      await reply(unit, conversation, {id: messageId, content});
    }
  },
);

export const sendPhoto = handle(
  commands.sendPhoto,
  async (unit, {conversationId, fileId, text}) => {
    const [conversation, {name, mimeType, size}] = await Promise.all([
      unit.store.conversations.require(conversationId),
      keepFile(unit, fileId, 'replyPhoto'),
    ]);
    requireSizeWithin(size, channelTraits[conversation.channelType].photoMegabytes);
    await reply(unit, conversation, {
      content: {text, attachments: [{kind: 'image', fileId, name, mimeType}]},
    });
  },
);

export const retryMessage = handle(commands.retryMessage, async (unit, {messageId}) => {
  const {store} = unit;
  const message = await store.messages.require(messageId);
  if (message.status !== 'failed') {
    copyMediaAgain(unit, message);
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
