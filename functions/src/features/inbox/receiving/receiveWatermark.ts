import type {Channel} from '@domain/channels/records';
import {afterReport} from '@domain/inbox/deliveryState';
import type {Watermark} from '@server/core/channels/ChannelEvent';
import {defineJob, enqueue} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {findThread} from './customerChanges';

const maxMessageCount = 20;

interface ConversationWatermark extends Pick<Watermark, 'status' | 'upTo'> {
  conversationId: string;
}

/** Skips messages whose send response is outstanding, because that send may still fail. */
async function applyWatermark(
  {store, now}: Unit,
  {conversationId, status, upTo}: ConversationWatermark,
) {
  const messages = await store.messages.find({
    where: {conversationId, createdAt: {lte: upTo}},
    orderBy: '-createdAt',
    limit: maxMessageCount,
  });
  for (const message of messages) {
    if (
      message.direction === 'out' &&
      (message.status === 'sent' || message.status === 'delivered')
    ) {
      store.messages.update(message, afterReport(message, {status, at: now}));
    }
  }
  return {hasSendInFlight: messages.some(message => message.sendingSince)};
}

export const reapplyWatermarkJob = defineJob<ConversationWatermark>({
  kind: 'inbox.reapplyWatermark',
  async run({batch}, watermark) {
    const {hasSendInFlight} = await batch(unit => applyWatermark(unit, watermark));
    if (hasSendInFlight) {
      throw new Error(`A send is still in flight in conversation ${watermark.conversationId}`);
    }
  },
});

export async function receiveWatermark(unit: Unit, channel: Channel, event: Watermark) {
  const {conversation} = await findThread(unit, channel, event);
  if (!conversation) {
    return;
  }
  const watermark = {conversationId: conversation.id, status: event.status, upTo: event.upTo};
  const {hasSendInFlight} = await applyWatermark(unit, watermark);
  if (hasSendInFlight) {
    enqueue(unit, reapplyWatermarkJob, watermark);
  }
}
