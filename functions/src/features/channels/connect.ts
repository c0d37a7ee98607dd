import type {ChannelType} from '@domain/channels/channelTypes';
import * as commands from '@domain/channels/commands';
import {channelIdOf, mostChannels} from '@domain/channels/records';
import {Refusal} from '@domain/kernel/Refusal';
import {credentialsId, providerOf, webhookSetupOf} from '@server/core/channels/channelAccess';
import {handleInSteps, type Steps} from '@server/core/commands/handle';
import {writeSecret} from '@server/core/secrets/storedSecrets';
import type {Unit} from '@server/core/store/Unit';

async function requireUnclaimed({store, workspace}: Unit, channelId: string) {
  const claim = await store.channelClaims.get(channelId);
  if (claim && claim.workspaceId !== workspace.id) {
    throw new Refusal('account-in-use');
  }
}

/** Connecting an account again keeps its conversations and replaces its credentials. */
async function connect(
  {workspace, services, batch, commit}: Steps,
  type: ChannelType,
  credentials: unknown,
) {
  const provider = providerOf(services, type);
  const account = await provider.identify(credentials);
  const channelId = channelIdOf(type, account.externalId);
  // Checked before subscribing too, because subscribing may redirect the account's webhooks.
  await batch(unit => requireUnclaimed(unit, channelId));
  await provider.subscribe(credentials, webhookSetupOf(services, workspace.id, channelId));

  return commit(async unit => {
    const {store, now} = unit;
    const [existing] = await Promise.all([
      store.channels.get(channelId),
      requireUnclaimed(unit, channelId),
    ]);
    const connected = {...account, status: 'connected', lastError: null} as const;
    if (existing) {
      store.channels.update(existing, connected);
    } else if ((await store.channels.count()) >= mostChannels) {
      throw new Refusal('too-many', {values: {limit: mostChannels}});
    } else {
      store.channels.create({...connected, id: channelId, type, createdAt: now});
    }
    store.channelClaims.overwrite({id: channelId, workspaceId: workspace.id});
    writeSecret(unit, credentialsId(channelId), credentials);
    return {channelId};
  });
}

export const connectWhatsapp = handleInSteps(commands.connectWhatsapp, (steps, credentials) =>
  connect(steps, 'whatsapp', credentials),
);

export const readWebhookSetup = handleInSteps(
  commands.readWebhookSetup,
  async ({batch, services, workspace}, {channelId}) => {
    await batch(({store}) => store.channels.require(channelId));
    return webhookSetupOf(services, workspace.id, channelId);
  },
);
