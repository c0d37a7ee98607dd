import pLimit from 'p-limit';
import type {Channel} from '@domain/channels/records';
import {groupBy} from '@domain/kernel/lists';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import type {Feature} from '@server/core/Feature';
import {inTurn} from '@server/core/store/conflicts';
import type {Scope} from '@server/core/store/Unit';
import {applyEvent} from './applyEvent';

const subjectsAtOnce = 10;

/**
 * Stores each event in a commit of its own: in order for one customer, side by side for several.
 * It rejects only after every event has had its turn.
 */
export async function applyEvents(
  scope: Scope,
  features: readonly Feature[],
  addressed: Channel,
  events: readonly ChannelEvent[],
) {
  const channels = await channelsOf(scope, addressed, events);
  const failures: unknown[] = [];

  async function applyInOrder(ofOneSubject: readonly ChannelEvent[]) {
    for (const event of ofOneSubject) {
      const channel = channels.find(({id}) => id === event.channelId);
      if (channel) {
        await scope
          .batch(unit => applyEvent(unit, features, channel, event))
          .catch((error: unknown) => failures.push(error));
      }
    }
  }

  const limit = pLimit(subjectsAtOnce);
  await Promise.all(
    [...groupBy(events, subjectOf)].map(([subject, group]) =>
      limit(() => inTurn(`${scope.workspace.id}/${subject}`, () => applyInOrder(group))),
    ),
  );
  if (failures.length > 0) {
    throw failures[0];
  }
}

/** One Meta app has one webhook address for all its accounts. Only this workspace's are taken. */
async function channelsOf(scope: Scope, addressed: Channel, events: readonly ChannelEvent[]) {
  const otherIds = events.map(event => event.channelId).filter(id => id !== addressed.id);
  const others =
    otherIds.length > 0 ? await scope.batch(({store}) => store.channels.getMany(otherIds)) : [];
  return [addressed, ...others].filter(channel => channel.status !== 'disconnected');
}

function subjectOf(event: ChannelEvent) {
  switch (event.kind) {
    case 'status':
      return event.providerId;
    case 'notice':
      return event.topic;
    default:
      return event.customer.handle ?? event.customer.phone;
  }
}
