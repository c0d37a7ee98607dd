import * as commands from '@domain/inbox/commands';
import {reopened} from '@domain/inbox/conversation';
import {Refusal} from '@domain/kernel/Refusal';
import {handle, handleInSteps} from '@server/core/commands/handle';
import {latestConversation} from '@server/core/messaging/conversations';
import {requireMemberWho} from '@server/core/team/members';

/** Takes no lock, so opening a busy conversation never holds up its incoming messages. */
export const markConversationRead = handleInSteps(
  commands.markConversationRead,
  ({batch}, {conversationId}) =>
    batch(async ({store}) => {
      store.conversations.update(await store.conversations.require(conversationId), {unread: 0});
    }),
);

export const assignConversation = handle(
  commands.assignConversation,
  async (unit, {conversationId, assigneeUid}) => {
    const {conversations} = unit.store;
    const [conversation] = await Promise.all([
      conversations.require(conversationId),
      assigneeUid && requireMemberWho(unit, assigneeUid, 'inbox.reply', 'assigneeUid'),
    ]);
    conversations.update(conversation, {assigneeUid});
  },
);

export const closeConversation = handle(
  commands.closeConversation,
  async ({store, actor, now}, {conversationId}) => {
    const conversation = await store.conversations.require(conversationId);
    if (conversation.status === 'open') {
      store.conversations.update(conversation, {
        status: 'closed',
        closedAt: now,
        closedByUid: actor.uid,
        unread: 0,
        waitingSince: null,
        snoozedUntil: null,
      });
    }
  },
);

export const reopenConversation = handle(
  commands.reopenConversation,
  async (unit, {conversationId}) => {
    const conversation = await unit.store.conversations.require(conversationId);
    const latest = await latestConversation(
      unit,
      conversation.contactId,
      conversation.channelId,
      conversation.postId,
    );
    // The customer's answers go to their latest conversation, so an older one would hear nothing.
    if (latest?.id !== conversation.id) {
      throw new Refusal('newer-conversation');
    }
    unit.store.conversations.update(conversation, reopened);
  },
);
