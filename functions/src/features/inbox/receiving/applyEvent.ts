import isEqual from 'fast-deep-equal';
import type {Channel} from '@domain/channels/records';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import type {Feature} from '@server/core/Feature';
import type {Unit} from '@server/core/store/Unit';
import {receiveBlock, receiveIdentity, receiveWatermark} from './customerChanges';
import {receiveEcho, receiveOwnComment} from './receiveEcho';
import {receiveMessage} from './receiveMessage';
import {receiveStatus} from './receiveStatus';
import {findMessage, messageIdOf, reviseMessage} from './storedMessages';

const mostEarlyEvents = 20;

export async function applyEvent(
  unit: Unit,
  features: readonly Feature[],
  channel: Channel,
  event: ChannelEvent,
): Promise<void> {
  const {earlyEvents} = unit.store;

  /** Keeps the event until the message that it is about arrives, if it ever does. */
  async function waitFor(providerId: string) {
    const id = messageIdOf(channel.id, providerId);
    const waiting = (await earlyEvents.get(id)) ?? earlyEvents.create({id, events: []});
    const others = waiting.events.filter(each => !isEqual(each, event));
    earlyEvents.update(waiting, {events: [...others, event].slice(-mostEarlyEvents)});
  }

  async function catchUpAfter(storing: Promise<void>, providerId: string) {
    const [waiting] = await Promise.all([
      earlyEvents.get(messageIdOf(channel.id, providerId)),
      storing,
    ]);
    if (waiting) {
      earlyEvents.remove(waiting);
      for (const early of waiting.events as ChannelEvent[]) {
        await applyEvent(unit, features, channel, early);
      }
    }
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
        : waitFor(event.comment.threadId);
    }
    case 'revision': {
      const message = await findMessage(unit, channel.id, event.providerId);
      return message ? reviseMessage(unit, message, event.revision) : waitFor(event.providerId);
    }
    case 'status':
      return receiveStatus(unit, event);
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
