/** Events about a customer and no single message. Those about someone unknown are dropped. */
import type {Channel} from '@domain/channels/records';
import {afterReport} from '@domain/inbox/deliveryState';
import type {
  BlockChanged,
  CustomerEvent,
  IdentityChanged,
  Watermark,
} from '@server/core/channels/ChannelEvent';
import {latestConversation} from '@server/core/messaging/conversations';
import type {Unit} from '@server/core/store/Unit';
import {findContact, learnFromSender} from './contactOfSender';

const mostUnderWatermark = 20;

async function findThread(unit: Unit, channel: Channel, {customer}: CustomerEvent) {
  const contact = await findContact(unit, channel.type, customer);
  return {
    contact,
    conversation: contact && (await latestConversation(unit, contact.id, channel.id)),
  };
}

export async function receiveWatermark(unit: Unit, channel: Channel, event: Watermark) {
  const {messages} = unit.store;
  const {conversation} = await findThread(unit, channel, event);
  const covered = conversation
    ? await messages.find({
        where: {conversationId: conversation.id, createdAt: {lte: event.upTo}},
        orderBy: '-createdAt',
        limit: mostUnderWatermark,
      })
    : [];
  covered
    .filter(
      ({direction, status}) => direction === 'out' && (status === 'sent' || status === 'delivered'),
    )
    .forEach(message =>
      messages.update(message, afterReport(message, {status: event.status, at: unit.now})),
    );
}

export async function receiveBlock(unit: Unit, channel: Channel, event: BlockChanged) {
  const {conversation} = await findThread(unit, channel, event);
  if (conversation && event.at >= (conversation.block?.at ?? 0)) {
    const hasWrittenSince = (conversation.lastCustomerMessageAt ?? 0) > event.at;
    unit.store.conversations.update(conversation, {
      block: {isOn: event.isOn && !hasWrittenSince, at: event.at},
    });
  }
}

export async function receiveIdentity(unit: Unit, channel: Channel, event: IdentityChanged) {
  const {contact, conversation} = await findThread(unit, channel, event);
  if (contact) {
    learnFromSender(unit, contact, channel.type, event.becomes);
  }
  if (conversation) {
    unit.store.conversations.update(conversation, {recipient: event.becomes});
  }
}
