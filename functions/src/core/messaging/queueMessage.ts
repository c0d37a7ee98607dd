import {channelTraits} from '@domain/channels/channelTypes';
import {canReplyPrivately, carrierOf, publicFormOf} from '@domain/inbox/comments';
import type {Conversation} from '@domain/inbox/conversation';
import type {Message, MessageContent, Purpose} from '@domain/inbox/message';
import {textTooLong} from '@domain/inbox/sendingRules';
import {Refusal} from '@domain/kernel/Refusal';
import type {Actor, Unit} from '../store/Unit';
import {afterOutgoing, envelopeOf} from './conversations';
import {dispatch, obstacleTo} from './deliver';

export interface Draft {
  content: MessageContent;
  purpose: Purpose;
  /** Give one that follows from the cause where a repeat must not send again. */
  id?: string;
  origin?: Message['origin'];
  citations?: Message['citations'];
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
  {content, purpose, id, origin, citations}: Draft,
): Promise<Message> {
  const {store, actor, now} = unit;
  const obstacle = await obstacleTo(unit, conversation, {purpose, template: content.template});
  const refusal = obstacle
    ? new Refusal(obstacle)
    : textTooLong(carrierOf(conversation, content.isPrivateReply), content.text);
  if (refusal) {
    throw refusal;
  }
  const author = authors[actor.kind];
  const message = store.messages.create({
    ...(channelTraits[conversation.channelType].isPublic
      ? await answerToComment(unit, conversation, content)
      : content),
    ...envelopeOf(conversation),
    id,
    direction: 'out',
    author: purpose === 'reply' ? author : 'system',
    authorUid: purpose === 'reply' && author === 'agent' ? actor.uid : null,
    purpose,
    origin,
    citations,
    status: 'pending',
    providerId: null,
    // After what it answers, even when the provider's clock is ahead of ours.
    createdAt: Math.max(now, conversation.preview ? conversation.lastMessageAt + 1 : now),
  });
  store.conversations.update(conversation, afterOutgoing(conversation, message));
  await dispatch(unit, message);
  return message;
}

async function answerToComment(
  {store, services, now}: Unit,
  conversation: Conversation,
  content: MessageContent,
): Promise<MessageContent & Pick<Message, 'commentId'>> {
  const {lastComment, contactId} = conversation;
  if (!lastComment) {
    throw new Refusal('unreachable');
  }
  if (!content.isPrivateReply) {
    const contact = await store.contacts.require(contactId);
    return {
      ...publicFormOf(content, lastComment, contact, services.publicUrl),
      commentId: lastComment.threadId,
    };
  }
  if (!canReplyPrivately(conversation, now)) {
    throw new Refusal('no-private-reply');
  }
  store.conversations.update(conversation, {
    lastComment: {...lastComment, isAnsweredPrivately: true},
  });
  return {...content, commentId: lastComment.id};
}
