import isEqual from 'fast-deep-equal';
import type {Channel} from '@domain/channels/records';
import type {EarlyEvents} from '@domain/inbox/records';
import {minutes} from '@domain/time/durations';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import type {Feature} from '@server/core/Feature';
import {defineJob, enqueue, schedule, type JobDefinition} from '@server/core/jobs/defineJob';
import {automatic, type Unit} from '@server/core/store/Unit';
import {receiveBlock, receiveIdentity} from './customerChanges';
import {receiveEcho, receiveOwnComment} from './receiveEcho';
import {receiveMessage} from './receiveMessage';
import {findReportedMessage, receiveStatus} from './receiveStatus';
import {receiveWatermark} from './receiveWatermark';
import {bytesOf, storable} from './storable';
import {findMessage, messageIdOf, reviseMessage} from './storedMessages';

const mostEarly = {events: 20, bytes: 800_000};

const latestThatFit = (events: unknown[]): unknown[] =>
  events.length > mostEarly.events || bytesOf(events) > mostEarly.bytes
    ? latestThatFit(events.slice(1))
    : events;

/** Stores `event` until the message with `providerId` exists, if it ever does. */
async function deferEvent(unit: Unit, event: ChannelEvent, providerId: string) {
  const {earlyEvents} = unit.store;
  const {channelId} = event;
  const id = messageIdOf(channelId, providerId);
  const deferred = (await earlyEvents.get(id)) ?? earlyEvents.create({id, events: []});
  const otherEvents = deferred.events.filter(each => !isEqual(each, event));
  earlyEvents.update(deferred, {events: latestThatFit([...otherEvents, event])});
  // The job covers a concurrent commit of the message, and the timer covers a slow send response.
  enqueue(unit, catchUpJob, {channelId, providerId});
  schedule(unit, catchUpJob, {channelId, providerId}, {at: unit.now + minutes(1), key: id});
}

async function catchUp(unit: Unit, channel: Channel, waiting: EarlyEvents | null) {
  if (waiting) {
    unit.store.earlyEvents.remove(waiting);
    for (const event of waiting.events as ChannelEvent[]) {
      await applyEvent(unit, [], channel, event);
    }
  }
}

/** For a message and its unsend that two instances stored at once, each without seeing the other. */
export const catchUpJob: JobDefinition<{channelId: string; providerId: string}> = defineJob({
  kind: 'inbox.catchUp',
  run: (scope, {channelId, providerId}) =>
    scope.as(automatic('customer')).batch(async unit => {
      const [channel, waiting] = await Promise.all([
        unit.store.channels.get(channelId),
        unit.store.earlyEvents.get(messageIdOf(channelId, providerId)),
      ]);
      if (channel && waiting && (await findMessage(unit, channelId, providerId))) {
        await catchUp(unit, channel, waiting);
      }
    }),
});

export async function applyEvent(
  unit: Unit,
  features: readonly Feature[],
  channel: Channel,
  received: ChannelEvent,
): Promise<void> {
  const event = storable(received, unit.now);

  async function catchUpAfter(storing: Promise<void>, providerId: string) {
    const [waiting] = await Promise.all([
      unit.store.earlyEvents.get(messageIdOf(channel.id, providerId)),
      storing,
    ]);
    await catchUp(unit, channel, waiting);
  }

  switch (event.kind) {
    case 'message':
      return catchUpAfter(receiveMessage(unit, features, channel, event), event.providerId);
    case 'echo': {
      if (!event.comment) {
        return catchUpAfter(receiveEcho(unit, channel, event), event.providerId);
      }
      const parent = await findMessage(unit, channel.id, event.comment.threadId);
      return parent
        ? catchUpAfter(receiveOwnComment(unit, parent, event), event.providerId)
        : deferEvent(unit, event, event.comment.threadId);
    }
    case 'revision': {
      const message = await findMessage(unit, channel.id, event.providerId);
      return message
        ? reviseMessage(unit, message, event.revision)
        : deferEvent(unit, event, event.providerId);
    }
    case 'status': {
      const message = await findReportedMessage(unit, event);
      return message
        ? receiveStatus(unit, message, event)
        : deferEvent(unit, event, event.providerId);
    }
    case 'watermark':
      return receiveWatermark(unit, channel, event);
    case 'block':
      return receiveBlock(unit, channel, event);
    case 'identity':
      return receiveIdentity(unit, channel, event);
    case 'notice':
      for (const feature of features) {
        await feature.accountNotices?.[event.topic]?.(unit, event.payload, channel);
      }
  }
}
