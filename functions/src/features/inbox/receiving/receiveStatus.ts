import {afterReport} from '@domain/inbox/deliveryState';
import type {Message} from '@domain/inbox/message';
import {flagChannel} from '@server/core/channels/channelAccess';
import type {StatusReport} from '@server/core/channels/ChannelEvent';
import {hasAttemptsLeft, retryWithBackoff} from '@server/core/messaging/deliver';
import type {Unit} from '@server/core/store/Unit';

export async function findReportedMessage(
  {store}: Unit,
  {channelId, providerId, messageId}: StatusReport,
): Promise<Message | null> {
  const message = messageId ? await store.messages.get(messageId) : null;
  return message ?? store.messages.first({where: {channelId, providerId}});
}

export async function receiveStatus(
  unit: Unit,
  message: Message,
  {channelId, providerId, report, channelError}: StatusReport,
) {
  // After a retry, the failure of the earlier attempt may still be delivered again.
  const isOfEarlierAttempt =
    message.status === 'pending'
      ? message.providerId === providerId
      : message.status !== 'failed' && message.providerId !== providerId;
  if (message.channelId !== channelId || message.direction !== 'out' || isOfEarlierAttempt) {
    return;
  }

  const isTransientFailure =
    report.status === 'failed' && report.failure.reason === 'provider-busy';
  if (
    isTransientFailure &&
    message.status === 'sent' &&
    !message.sendingSince &&
    hasAttemptsLeft(message)
  ) {
    unit.store.messages.update(message, {status: 'pending'});
    retryWithBackoff(unit, message);
    return;
  }

  const updated = unit.store.messages.update(message, {
    ...afterReport(message, report),
    providerId,
  });
  // A redelivered failure must not flag a channel that has been reconnected since.
  if (channelError && updated.status !== message.status) {
    await flagChannel(unit, channelId, channelError);
  }
}
