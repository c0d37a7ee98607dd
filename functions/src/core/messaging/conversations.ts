import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import {blankConversation, continuesAt, type Conversation} from '@domain/inbox/conversation';
import {previewOf, type Message} from '@domain/inbox/message';
import {stableId} from '../store/stableId';
import type {Unit} from '../store/Unit';

export const latestConversation = (
  {store}: Unit,
  contactId: string,
  channelId: string,
  postId?: string,
) =>
  store.conversations.first({
    where: {contactId, channelId, ...(postId && {postId})},
    orderBy: '-createdAt',
  });

/** Its id follows from the one before, so that simultaneous writers agree on one conversation. */
export function startConversation(
  {store, now}: Unit,
  contact: Contact,
  channel: Channel,
  previous: Conversation | null,
  postId = previous?.postId,
): Conversation {
  return store.conversations.create({
    ...blankConversation({contact, channel, previous, now}),
    postId,
    id: stableId(channel.id, contact.id, previous?.id ?? `${contact.createdAt}${postId ?? ''}`),
  });
}

/** Where the business writes to a contact: their current conversation on the channel, or a new one. */
export async function conversationWith(
  unit: Unit,
  contact: Contact,
  channel: Channel,
): Promise<Conversation> {
  const latest = await latestConversation(unit, contact.id, channel.id);
  return latest && continuesAt(latest, unit.now)
    ? latest
    : startConversation(unit, contact, channel, latest);
}

/** What the inbox row shows once this message is in; an older message changes nothing. */
export const rowAfter = ({preview, lastMessageAt}: Conversation, message: Message) =>
  preview && message.createdAt < lastMessageAt
    ? {}
    : {preview: previewOf(message), lastMessageAt: message.createdAt};

/** What follows for a conversation from a message that the business sent in it. */
export function afterOutgoing(conversation: Conversation, message: Message): Partial<Conversation> {
  const {firstCustomerMessageAt, lastCustomerMessageAt, firstResponseAt} = conversation;
  const {author, createdAt} = message;
  if (author !== 'agent' && author !== 'ai') {
    return rowAfter(conversation, message);
  }
  const isFirstResponse =
    firstResponseAt === null && createdAt >= (firstCustomerMessageAt ?? Infinity);
  return {
    ...rowAfter(conversation, message),
    ...(isFirstResponse && {firstResponseAt: createdAt, firstResponseBy: author}),
    ...(createdAt >= (lastCustomerMessageAt ?? 0) && {waitingSince: null}),
  };
}

/** The fields that every new message takes from its conversation. */
export const envelopeOf = ({id, contactId, channelId, channelType, recipient}: Conversation) => ({
  conversationId: id,
  contactId,
  channelId,
  channelType,
  visitorId: channelType === 'webchat' ? recipient.handle : undefined,
  readAt: null,
  failure: null,
});
