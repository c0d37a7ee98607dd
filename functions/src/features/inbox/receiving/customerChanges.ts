/** Events about a customer and no single message. They never create a contact. */
import type {Channel} from '@domain/channels/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {
  BlockChanged,
  CustomerEvent,
  IdentityChanged,
} from '@server/core/channels/ChannelEvent';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {latestConversation} from '@server/core/messaging/conversations';
import type {Unit} from '@server/core/store/Unit';
import {findContact, learnFromSender} from './contactOfSender';

export async function findThread(unit: Unit, channel: Channel, {customer}: CustomerEvent) {
  const contact = await findContact(unit, channel.type, customer);
  return {
    contact,
    conversation: contact && (await latestConversation(unit, contact.id, channel.id)),
  };
}

function applyBlock({store}: Unit, conversation: Conversation, {isOn, at}: BlockChanged) {
  if (at >= (conversation.block?.at ?? 0)) {
    const hasWrittenSince = (conversation.lastCustomerMessageAt ?? 0) > at;
    store.conversations.update(conversation, {block: {isOn: isOn && !hasWrittenSince, at}});
  }
}

/** A single retry, for a block that was delivered before the customer's first message. */
export const reapplyBlockJob = defineJob<BlockChanged>({
  kind: 'inbox.reapplyBlock',
  run: ({batch}, event) =>
    batch(async unit => {
      const channel = await unit.store.channels.require(event.channelId);
      const {conversation} = await findThread(unit, channel, event);
      if (conversation) {
        applyBlock(unit, conversation, event);
      }
    }),
});

export async function receiveBlock(unit: Unit, channel: Channel, event: BlockChanged) {
  const {conversation} = await findThread(unit, channel, event);
  if (conversation) {
    applyBlock(unit, conversation, event);
  } else {
    const key = `${channel.id}/${event.customer.handle}/${event.at}`;
    schedule(unit, reapplyBlockJob, event, {at: unit.now, key});
  }
}

export async function receiveIdentity(unit: Unit, channel: Channel, event: IdentityChanged) {
  const {contact, conversation} = await findThread(unit, channel, event);
  if (contact) {
    learnFromSender(unit, contact, channel.type, event.becomes);
  }
  if (conversation && event.at >= (conversation.recipientChangedAt ?? 0)) {
    unit.store.conversations.update(conversation, {
      recipient: event.becomes,
      recipientChangedAt: Math.min(event.at, unit.now),
    });
  }
}
