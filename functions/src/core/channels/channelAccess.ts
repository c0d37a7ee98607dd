import type {ChannelType} from '@domain/channels/channelTypes';
import type {Services} from '../services';
import type {ChannelProvider, WebhookSetup} from './ChannelProvider';

export function providerOf({channels}: Services, type: ChannelType): ChannelProvider {
  const provider = channels[type];
  if (!provider) {
    throw new Error(`No provider for ${type}`);
  }
  return provider;
}

/** The id of the secret that holds a channel's credentials. */
export const credentialsId = (channelId: string) => `channel-${channelId}`;

export const webhookSetupOf = (
  {publicUrl, vault}: Services,
  workspaceId: string,
  channelId: string,
): WebhookSetup => ({
  url: `${publicUrl}/hooks/${workspaceId}/${channelId}`,
  verifyToken: vault.sign('webhook', workspaceId, channelId),
});
