/** Takes a pending message to its provider, at most once. */
import type {Conversation} from '@domain/inbox/conversation';
import {afterReport} from '@domain/inbox/deliveryState';
import type {FailureReason, Message, SendFailure} from '@domain/inbox/message';
import {sendObstacle} from '@domain/inbox/sendingRules';
import type {Instant} from '@domain/kernel/fields';
import {days, minutes, seconds} from '@domain/time/durations';
import {credentialsId, flagChannel, providerOf} from '../channels/channelAccess';
import type {SendOutcome} from '../channels/ChannelProvider';
import {linkToFile} from '../files/fileLinks';
import {defineJob, enqueue, schedule, unschedule, type JobDefinition} from '../jobs/defineJob';
import {readSecret} from '../secrets/storedSecrets';
import type {Scope, Unit} from '../store/Unit';

/** No call to a provider lasts this long, so a send that began earlier has lost its worker. */
const longestSend = minutes(2);
const maxSendAttempts = 6;

const getBackoff = (attempts: number) => seconds(2) * 4 ** (attempts - 1);

export const deliverMessageJob: JobDefinition<{messageId: string}> = defineJob({
  kind: 'messages.deliver',
  attempts: 8,
  // Whatever stopped the earlier attempts must not leave the message pending for ever.
  run: (scope, {messageId}) =>
    scope.isLastAttempt ? scope.batch(unit => giveUp(unit, messageId)) : deliver(scope, messageId),
});

const checkAgainAt = (unit: Unit, messageId: string, at: Instant) =>
  schedule(unit, deliverMessageJob, {messageId}, {at, key: messageId});

/** Sends right after the commit. The timer finishes the work if this worker dies first. */
export async function dispatch(unit: Unit, {id, purpose}: Message): Promise<void> {
  checkAgainAt(unit, id, unit.now + minutes(1));
  if (purpose === 'reply') {
    // Someone is waiting, so this commit claims it too. The rest may come many to a unit, and each
    // is claimed only at its turn, so that a worker's death leaves at most one in doubt.
    const claimed = await claim(unit, id);
    unit.afterCommit(scope => send(scope, claimed));
  } else {
    unit.afterCommit(scope => deliver(scope, id));
  }
}

/** Why such a message cannot go to this conversation now, or null when it can. */
export async function obstacleTo(
  {store, now}: Unit,
  conversation: Conversation,
  {purpose = 'reply', template}: Pick<Message, 'purpose' | 'template'>,
): Promise<FailureReason | null> {
  const [channel, contact] = await Promise.all([
    store.channels.get(conversation.channelId),
    purpose === 'marketing' ? store.contacts.get(conversation.contactId) : null,
    // Sending needs these next; asking now saves it a round trip.
    store.secrets.get(credentialsId(conversation.channelId)),
  ]);
  return sendObstacle({
    conversation,
    channel,
    contact,
    purpose,
    now,
    hasTemplate: Boolean(template),
  });
}

async function deliver(scope: Scope, messageId: string): Promise<void> {
  await send(scope, await scope.batch(unit => claim(unit, messageId)));
}

async function send(scope: Scope, claimed: Awaited<ReturnType<typeof claim>>) {
  if (claimed) {
    const {credentials, ...outgoing} = claimed;
    const outcome = await providerOf(scope.services, outgoing.channel.type).send(
      outgoing,
      credentials,
    );
    await scope.batch(unit => recordOutcome(unit, outgoing.message.id, outcome));
  }
}

/** Marks the message as being sent. Of two workers that try, one commit conflicts and backs off. */
async function claim(unit: Unit, messageId: string) {
  const {store, now} = unit;
  const message = await store.messages.get(messageId);
  if (message?.status !== 'pending') {
    return null;
  }
  if (message.sendingSince) {
    if (now < message.sendingSince + longestSend) {
      checkAgainAt(unit, messageId, message.sendingSince + longestSend);
    } else {
      fail(unit, message, {reason: 'outcome-unknown', code: null});
    }
    return null;
  }
  const [conversation, channel, credentials] = await Promise.all([
    store.conversations.get(message.conversationId),
    store.channels.get(message.channelId),
    readSecret(unit, credentialsId(message.channelId)),
  ]);
  const obstacle = conversation && (await obstacleTo(unit, conversation, message));
  if (obstacle || !conversation || !channel) {
    fail(unit, message, {reason: obstacle ?? 'unreachable', code: null});
    return null;
  }
  store.messages.update(message, {
    sendingSince: now,
    sendAttempts: (message.sendAttempts ?? 0) + 1,
  });
  const files = (message.attachments ?? []).flatMap(({fileId: id, kind, ...file}) =>
    id ? {kind, ...linkToFile(unit, {id, ...file}, days(1))} : [],
  );
  return {message, conversation, channel, credentials, files, language: unit.workspace.language};
}

async function recordOutcome(unit: Unit, messageId: string, outcome: SendOutcome) {
  const {store, now} = unit;
  const message = await store.messages.get(messageId);
  if (!message) {
    return;
  }
  store.messages.update(message, {sendingSince: null, earlierPartIds: outcome.earlierPartIds});
  if (outcome.result === 'accepted') {
    store.messages.update(message, {
      ...afterReport(message, {status: 'sent', at: now}),
      providerId: outcome.providerId,
    });
    unschedule(unit, deliverMessageJob, messageId);
  } else if (outcome.result === 'failed') {
    fail(unit, message, outcome.failure);
    if (outcome.channelError) {
      await flagChannel(unit, message.channelId, outcome.channelError);
    }
  } else if (hasAttemptsLeft(message)) {
    retryWithBackoff(unit, message, outcome.retryAfter);
  } else {
    fail(unit, message, {reason: 'provider-busy', code: outcome.code});
  }
}

/** False for a message that was sent from the provider's own app, which has no `sendAttempts`. */
export const hasAttemptsLeft = ({sendAttempts}: Message) =>
  sendAttempts !== undefined && sendAttempts < maxSendAttempts;

/** Enqueues the next attempt of a pending message. `retryAfter` (ms) overrides the backoff. */
export function retryWithBackoff(unit: Unit, {id, sendAttempts = 1}: Message, retryAfter?: number) {
  enqueue(
    unit,
    deliverMessageJob,
    {messageId: id},
    {delay: retryAfter ?? getBackoff(sendAttempts)},
  );
  unschedule(unit, deliverMessageJob, id);
}

async function giveUp(unit: Unit, messageId: string) {
  const message = await unit.store.messages.get(messageId);
  if (message) {
    fail(unit, message, {
      reason: message.sendingSince ? 'outcome-unknown' : 'channel-unavailable',
      code: null,
    });
  }
}

function fail(unit: Unit, message: Message, failure: SendFailure) {
  // A status webhook may already have said what became of a send whose answer we lost.
  if (message.status === 'pending') {
    unit.store.messages.update(message, {status: 'failed', failure, sendingSince: null});
  }
  unschedule(unit, deliverMessageJob, message.id);
}
