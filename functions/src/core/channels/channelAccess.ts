import type {ChannelType} from '@domain/channels/channelTypes';
import {readSecret} from '../secrets/storedSecrets';
import type {Services} from '../services';
import type {Unit} from '../store/Unit';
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

/** What a call to a channel's provider takes. Null for a channel that is gone or disconnected. */
export async function accessTo(unit: Unit, channelId: string) {
  const [channel, credentials] = await Promise.all([
    unit.store.channels.get(channelId),
    readSecret(unit, credentialsId(channelId)),
  ]);
  return channel && channel.status !== 'disconnected'
    ? {channel, credentials, provider: providerOf(unit.services, channel.type)}
    : null;
}

/** Marks a channel as needing to be reconnected. */
export async function flagChannel({store}: Unit, channelId: string, lastError: string) {
  const channel = await store.channels.get(channelId);
  if (channel && channel.status !== 'disconnected') {
    store.channels.update(channel, {status: 'error', lastError});
  }
}
