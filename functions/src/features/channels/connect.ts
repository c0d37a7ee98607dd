import type {ChannelType} from '@domain/channels/channelTypes';
import * as commands from '@domain/channels/commands';
import {channelIdOf, mostChannels} from '@domain/channels/records';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {
  accessTo,
  credentialsId,
  providerOf,
  webhookSetupOf,
} from '@server/core/channels/channelAccess';
import {handleInSteps, type Steps} from '@server/core/commands/handle';
import {writeSecret} from '@server/core/secrets/storedSecrets';
import type {Unit} from '@server/core/store/Unit';
import {scheduleRenewal} from './health';

async function requireRoomFor({store, workspace}: Unit, channelId: string) {
  const [claim, existing] = await Promise.all([
    store.channelClaims.get(channelId),
    store.channels.get(channelId),
  ]);
  if (claim && claim.workspaceId !== workspace.id) {
    throw new Refusal('account-in-use');
  }
  if (!existing) {
    await store.channels.requireRoom(mostChannels);
  }
}

/** Connecting an account again keeps its conversations and replaces its credentials. */
const connectAs =
  (type: ChannelType) =>
  async ({workspace, services, batch, commit}: Steps, credentials: unknown) => {
    const provider = providerOf(services, type);
    const account = await provider.identify(credentials);
    const channelId = channelIdOf(type, account.externalId);
    const siblings = await batch(async unit => {
      // Checked before subscribing too, because subscribing may redirect the account's webhooks.
      await requireRoomFor(unit, channelId);
      return unit.store.channels.find({where: {externalId: account.externalId}});
    });
    const types = unique([
      type,
      ...siblings.filter(({status}) => status !== 'disconnected').map(sibling => sibling.type),
    ]);
    await provider.subscribe?.(
      credentials,
      webhookSetupOf(services, workspace.id, channelId),
      types,
    );

    return commit(async unit => {
      const {store, now} = unit;
      await requireRoomFor(unit, channelId);
      const existing = await store.channels.get(channelId);
      store.channels.put(existing, {
        ...account,
        id: channelId,
        type,
        status: 'connected',
        lastError: null,
        createdAt: existing?.createdAt ?? now,
      });
      store.channelClaims.overwrite({id: channelId, workspaceId: workspace.id});
      writeSecret(unit, credentialsId(channelId), credentials);
      if (provider.renew) {
        scheduleRenewal(unit, channelId);
      }
      return {channelId};
    });
  };

export const connectCommands = [
  handleInSteps(commands.connectWhatsapp, connectAs('whatsapp')),
  handleInSteps(commands.connectInstagram, connectAs('instagram')),
  handleInSteps(commands.connectMessenger, connectAs('messenger')),
  handleInSteps(commands.connectTelegram, connectAs('telegram')),
  handleInSteps(commands.connectWebchat, connectAs('webchat')),
  handleInSteps(commands.connectComments, connectAs('social_comments')),
];

export const disconnectChannel = handleInSteps(
  commands.disconnectChannel,
  async ({batch, commit}, {channelId}) => {
    const access = await batch(unit => accessTo(unit, channelId));
    const kept = await access?.provider.release(access.credentials);
    await commit(async unit => {
      const channel = await unit.store.channels.require(channelId);
      if (channel.status !== 'disconnected') {
        unit.store.channels.update(channel, {status: 'disconnected', lastError: null});
        unit.store.channelClaims.discard(channelId);
        writeSecret(unit, credentialsId(channelId), kept);
      }
    });
  },
);

export const readWebhookSetup = handleInSteps(
  commands.readWebhookSetup,
  async ({batch, services, workspace}, {channelId}) => {
    await batch(({store}) => store.channels.require(channelId));
    return webhookSetupOf(services, workspace.id, channelId);
  },
);
