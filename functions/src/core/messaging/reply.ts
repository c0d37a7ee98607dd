import {reopened, type Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';
import type {Unit} from '../store/Unit';
import {queueMessage, type Draft} from './queueMessage';

/**
 * An agent writes to the customer. That opens the conversation, claims it if nobody has, and
 * takes it over from the assistant.
 */
export async function reply(
  unit: Unit,
  conversation: Conversation,
  draft: Omit<Draft, 'purpose'>,
): Promise<Message> {
  const message = await queueMessage(unit, conversation, {...draft, purpose: 'reply'});
  unit.store.conversations.update(conversation, {
    ...reopened,
    assigneeUid: conversation.assigneeUid ?? unit.actor.uid,
    aiEnabled: false,
    unread: 0,
  });
  return message;
}
