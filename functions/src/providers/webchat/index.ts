import type {WebchatDetails} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';

/** Our own channel. Visitors write through the chat's routes, and fetch what is stored for them. */
export const webchat: ChannelProvider<WebchatDetails> = {
  identify: async ({chatId, name, site, greeting}) => ({
    externalId: chatId,
    name,
    address: site,
    greeting,
  }),
  release: async () => ({}),
  isAuthentic: () => false,
  readEvents: () => [],
  send: async ({message}) => ({result: 'accepted', providerId: message.id}),
};
