import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import {blankConversation, continuesAt, type Conversation} from '@domain/inbox/conversation';
import {previewOf, type Message} from '@domain/inbox/message';
import {stableId} from '../store/stableId';
import type {Unit} from '../store/Unit';

export const latestConversation = ({store}: Unit, contactId: string, channelId: string) =>
  store.conversations.first({where: {contactId, channelId}, orderBy: '-createdAt'});

/** Its id follows from the one before, so that simultaneous writers agree on one conversation. */
export function startConversation(
  {store, now}: Unit,
  contact: Contact,
  channel: Channel,
  previous: Conversation | null,
): Conversation {
  return store.conversations.create({
    ...blankConversation({contact, channel, previous, now}),
    id: stableId(channel.id, contact.id, previous?.id ?? String(contact.createdAt)),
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
