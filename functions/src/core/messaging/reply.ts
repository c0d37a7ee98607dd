import {reopened, type Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';
import type {Unit} from '../store/Unit';
import {latestConversation} from './conversations';
import {queueMessage, type Draft} from './queueMessage';

/** Inbound messages go to the newest conversation, so a reply must not reopen a superseded one. */
async function findReplyTarget(unit: Unit, conversation: Conversation): Promise<Conversation> {
  if (conversation.status === 'open') {
    return conversation;
  }
  const {contactId, channelId, postId, createdAt} = conversation;
  const latest = await latestConversation(unit, contactId, channelId, postId);
  return latest && latest.createdAt > createdAt ? latest : conversation;
}

/**
 * Queues an agent's reply. It reopens the conversation, assigns it to the agent if it is
 * unassigned, and disables the assistant.
 */
export async function reply(
  unit: Unit,
  conversation: Conversation,
  draft: Omit<Draft, 'purpose'>,
): Promise<Message> {
  const target = await findReplyTarget(unit, conversation);
  const message = await queueMessage(unit, target, {...draft, purpose: 'reply'});
  unit.store.conversations.update(target, {
    ...reopened,
    assigneeUid: target.assigneeUid ?? unit.actor.uid,
    aiEnabled: false,
    unread: 0,
  });
  return message;
}
