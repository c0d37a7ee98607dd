import type {Channel} from '@domain/channels/records';
import {continuesAt, reopened} from '@domain/inbox/conversation';
import {placeInThread} from '@domain/inbox/placeInThread';
import type {IncomingMessage} from '@server/core/channels/ChannelProvider';
import type {CustomerMessage, Feature} from '@server/core/Feature';
import {
  latestConversation,
  rowAfter,
  startConversation,
} from '@server/core/messaging/conversations';
import {stableId} from '@server/core/store/stableId';
import type {Unit} from '@server/core/store/Unit';
import {createContact, findContact, learnFromSender} from './contactOfSender';

export async function receiveMessage(
  unit: Unit,
  features: readonly Feature[],
  channel: Channel,
  event: IncomingMessage,
) {
  const {store, now} = unit;
  const {sender, content, providerId} = event;
  // A time in the future would hold the reply window open and pin the conversation to the top.
  const at = Math.min(event.at, now);
  const id = stableId(channel.id, providerId);
  const [stored, known] = await Promise.all([
    store.messages.get(id),
    findContact(unit, channel.type, sender),
  ]);
  if (stored) {
    return;
  }

  const contact = known
    ? learnFromSender(unit, known, channel.type, sender)
    : await createContact(unit, channel.type, sender);
  const latest =
    (known && (await latestConversation(unit, contact.id, channel.id))) ??
    startConversation(unit, contact, channel, null);
  const claimedBy = await findClaimant(unit, features, {
    contact,
    conversation: latest,
    content,
    at: placeInThread(latest, at),
  });
  const conversation =
    claimedBy || continuesAt(latest, at)
      ? latest
      : startConversation(unit, contact, channel, latest);

  const message = store.messages.create({
    ...content,
    id,
    conversationId: conversation.id,
    contactId: contact.id,
    channelId: channel.id,
    channelType: channel.type,
    direction: 'in',
    author: 'customer',
    authorUid: null,
    status: 'delivered',
    readAt: null,
    failure: null,
    providerId,
    claimedBy,
    createdAt: placeInThread(conversation, at),
  });
  const isNewest = at >= (conversation.lastCustomerMessageAt ?? 0);
  store.conversations.update(conversation, {
    ...rowAfter(conversation, message),
    ...(isNewest && {
      lastCustomerMessageAt: at,
      recipient: {handle: sender.handle, phone: sender.phone},
    }),
    ...(!claimedBy && {
      ...reopened,
      unread: conversation.unread + 1,
      firstCustomerMessageAt: Math.min(at, conversation.firstCustomerMessageAt ?? at),
    }),
  });
}

async function findClaimant(unit: Unit, features: readonly Feature[], message: CustomerMessage) {
  for (const feature of features) {
    if (await feature.claimMessage?.(unit, message)) {
      return feature.name;
    }
  }
  return undefined;
}
