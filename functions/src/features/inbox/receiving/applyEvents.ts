import pLimit from 'p-limit';
import type {Channel} from '@domain/channels/records';
import {groupBy} from '@domain/kernel/lists';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import type {Feature} from '@server/core/Feature';
import {inTurn} from '@server/core/store/conflicts';
import type {Scope} from '@server/core/store/Unit';
import {applyEvent} from './applyEvent';

const maxConcurrentGroups = 10;

/**
 * Commits each event separately: sequentially for one customer, concurrently across customers.
 * Rejects with the first error, after every event has been attempted.
 */
export async function applyEvents(
  scope: Scope,
  features: readonly Feature[],
  addressed: Channel,
  events: readonly ChannelEvent[],
) {
  const channels = await loadChannels(scope, addressed, events);
  const errors: unknown[] = [];

  async function commitEvent(event: ChannelEvent) {
    const channel = channels.find(({id}) => id === event.channelId);
    // Notices, such as opt-outs, also concern the other numbers that share this webhook URL.
    if (!channel || (channel.status === 'disconnected' && event.kind !== 'notice')) {
      return;
    }
    await scope.batch(unit => applyEvent(unit, features, channel, event));
  }

  async function commitGroup(group: readonly ChannelEvent[]) {
    for (const event of group) {
      await commitEvent(event).catch((error: unknown) => errors.push(error));
    }
  }

  const limit = pLimit(maxConcurrentGroups);
  await Promise.all(
    [...groupBy(events, getGroupKey)].map(([key, group]) =>
      limit(() => inTurn(`${scope.workspace.id}/events/${key}`, () => commitGroup(group))),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** A Meta app has one webhook URL for all its accounts. Only this workspace's are returned. */
async function loadChannels(scope: Scope, addressed: Channel, events: readonly ChannelEvent[]) {
  const otherIds = events.map(event => event.channelId).filter(id => id !== addressed.id);
  const others =
    otherIds.length > 0 ? await scope.batch(({store}) => store.channels.getMany(otherIds)) : [];
  return [addressed, ...others];
}

function getGroupKey(event: ChannelEvent) {
  switch (event.kind) {
    case 'status':
      return event.providerId;
    case 'notice':
      return event.topic;
    default:
      return event.customer.handle ?? event.customer.phone;
  }
}
