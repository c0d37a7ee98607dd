import type {Channel} from '@domain/channels/records';
import {continuesAt, reopened} from '@domain/inbox/conversation';
import {placeInThread} from '@domain/inbox/placeInThread';
import type {IncomingMessage} from '@server/core/channels/ChannelEvent';
import type {CustomerMessage, Feature} from '@server/core/Feature';
import {rowAfter, startConversation} from '@server/core/messaging/conversations';
import type {Unit} from '@server/core/store/Unit';
import {findContact} from './contactOfSender';
import {messageIdOf, storeSaid} from './storedMessages';
import {threadOf} from './threadOf';

export async function receiveMessage(
  unit: Unit,
  features: readonly Feature[],
  channel: Channel,
  event: IncomingMessage,
) {
  const {store, now} = unit;
  const {customer, content, providerId, comment} = event;
  // A time in the future would hold the reply window open and pin the conversation to the top.
  const at = Math.min(event.at, now);
  const [stored, known] = await Promise.all([
    store.messages.get(messageIdOf(channel.id, providerId)),
    findContact(unit, channel.type, customer),
  ]);
  if (stored) {
    return;
  }

  const {contact, latest} = await threadOf(unit, channel, known, event);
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
  const recipient = {handle: customer.handle, phone: customer.phone};
  const message = await storeSaid(unit, {...conversation, recipient}, event, {
    direction: 'in',
    author: 'customer',
    status: 'delivered',
    claimedBy,
  });

  const {lastCustomerMessageAt, firstCustomerMessageAt, unread, waitingSince, block} = conversation;
  store.conversations.update(conversation, {
    ...rowAfter(conversation, message),
    ...(at >= (lastCustomerMessageAt ?? 0) && {
      lastCustomerMessageAt: at,
      recipient: at > (conversation.recipientChangedAt ?? 0) ? recipient : conversation.recipient,
      lastComment: comment,
    }),
    ...(block?.isOn && at > block.at && {block: {isOn: false, at}}),
    ...(!claimedBy && {
      ...reopened,
      unread: unread + 1,
      waitingSince: waitingSince ?? now,
      firstCustomerMessageAt: Math.min(at, firstCustomerMessageAt ?? at),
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
