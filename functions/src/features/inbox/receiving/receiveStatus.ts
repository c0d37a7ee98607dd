import {afterReport} from '@domain/inbox/deliveryState';
import type {StatusReport} from '@server/core/channels/ChannelEvent';
import type {Unit} from '@server/core/store/Unit';

/** A report about a message that we never sent is dropped. */
export async function receiveStatus(
  {store}: Unit,
  {channelId, providerId, messageId, report}: StatusReport,
) {
  const message =
    (messageId && (await store.messages.get(messageId))) ||
    (await store.messages.first({where: {channelId, providerId}}));
  if (message?.channelId !== channelId || message.direction !== 'out') {
    return;
  }
  // After a retry, the failure of the earlier attempt may still be delivered again.
  const isOfEarlierAttempt =
    message.status === 'pending'
      ? message.providerId === providerId
      : message.status !== 'failed' && message.providerId !== providerId;
  if (!isOfEarlierAttempt) {
    store.messages.update(message, {...afterReport(message, report), providerId});
  }
}
