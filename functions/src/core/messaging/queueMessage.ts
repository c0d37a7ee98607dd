import type {Conversation} from '@domain/inbox/conversation';
import type {Message, MessageContent, Purpose} from '@domain/inbox/message';
import {textTooLong} from '@domain/inbox/sendingRules';
import {Refusal} from '@domain/kernel/Refusal';
import type {Actor, Unit} from '../store/Unit';
import {rowAfter} from './conversations';
import {dispatch, obstacleTo} from './deliver';

export interface Draft {
  content: MessageContent;
  purpose: Purpose;
  /** Give one that follows from the cause where a repeat must not send again. */
  id?: string;
  origin?: Message['origin'];
}

const authors = {
  member: 'agent',
  assistant: 'ai',
  system: 'system',
  customer: 'system',
} as const satisfies Record<Actor['kind'], Message['author']>;

/**
 * The one path of every outgoing message. It checks consent and the reply window, stores the
 * message as pending, and sends it once the unit has committed.
 */
export async function queueMessage(
  unit: Unit,
  conversation: Conversation,
  {content, purpose, id, origin}: Draft,
): Promise<Message> {
  const {store, actor, now} = unit;
  const obstacle = await obstacleTo(unit, conversation, {purpose, template: content.template});
  const refusal = obstacle
    ? new Refusal(obstacle)
    : textTooLong(conversation.channelType, content.text);
  if (refusal) {
    throw refusal;
  }
  const author = authors[actor.kind];
  const message = store.messages.create({
    ...content,
    id,
    conversationId: conversation.id,
    contactId: conversation.contactId,
    channelId: conversation.channelId,
    channelType: conversation.channelType,
    direction: 'out',
    author: purpose === 'reply' ? author : 'system',
    authorUid: purpose === 'reply' && author === 'agent' ? actor.uid : null,
    purpose,
    origin,
    status: 'pending',
    readAt: null,
    failure: null,
    providerId: null,
    // After what it answers, even when the provider's clock is ahead of ours.
    createdAt: Math.max(now, conversation.preview ? conversation.lastMessageAt + 1 : now),
  });
  store.conversations.update(conversation, {
    ...rowAfter(conversation, message),
    ...firstResponse(conversation, message),
  });
  await dispatch(unit, message);
  return message;
}

function firstResponse(
  {firstCustomerMessageAt, firstResponseAt}: Conversation,
  {author, createdAt}: Message,
) {
  const isAwaited = firstCustomerMessageAt !== null && firstResponseAt === null;
  return isAwaited && (author === 'agent' || author === 'ai')
    ? {firstResponseAt: createdAt, firstResponseBy: author}
    : {};
}
