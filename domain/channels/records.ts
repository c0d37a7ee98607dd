import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {ChannelType, Network} from './channelTypes';

export const mostChannels = 30;

export interface Channel {
  id: string;
  type: ChannelType;
  /** The account's id at the provider. */
  externalId: string;
  name: string;
  /** How customers know the account: a number, a handle or a site. */
  address: string;
  /** What a web chat shows before the visitor has written. */
  greeting?: string;
  status: 'connected' | 'error' | 'disconnected';
  lastError: string | null;
  createdAt: Instant;
}

/** Named after a channel's id: an outside account belongs to one workspace. */
export interface ChannelClaim {
  id: string;
  workspaceId: string;
}

/** Ids follow from the account, so a webhook finds its channel without a query. */
export const channelIdOf = (type: ChannelType, externalId: string) => `${type}-${externalId}`;

/** For Meta's channels other than WhatsApp: an Instagram account goes by a handle, a page by its address. */
export const networkOf = ({address}: Channel): Network =>
  address.startsWith('@') ? 'instagram' : 'facebook';

export const channelCollections = {
  channels: defineCollection<Channel>({
    readers: 'members',
    audit: {label: channel => channel.name, bookkeeping: ['createdAt']},
  }),
  channelClaims: defineCollection<ChannelClaim>({global: true, readers: 'nobody', audit: false}),
};
