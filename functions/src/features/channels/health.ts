import isEqual from 'fast-deep-equal';
import * as commands from '@domain/channels/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {days} from '@domain/time/durations';
import {accessTo, credentialsId, flagChannel} from '@server/core/channels/channelAccess';
import {handleInSteps} from '@server/core/commands/handle';
import {defineJob, schedule, type JobDefinition} from '@server/core/jobs/defineJob';
import {writeSecret} from '@server/core/secrets/storedSecrets';
import {react, type Scope, type Unit} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';

/** A token can be renewed once it is a day old, and its age at connection is not known. */
const renewalInterval = days(2);

/** A refusal in the provider's own words is about the account; one without them is about the network. */
const flagIfRefused =
  ({batch}: Scope, channelId: string) =>
  async (error: unknown): Promise<never> => {
    const said = error instanceof Refusal && error.details.values?.message;
    if (said) {
      await batch(unit => flagChannel(unit, channelId, String(said)));
    }
    throw error;
  };

export const testChannel = handleInSteps(commands.testChannel, async (steps, {channelId}) => {
  const access = await steps.batch(unit => accessTo(unit, channelId));
  if (!access) {
    throw new Refusal('channel-unavailable');
  }
  const {name, address} = await access.provider
    .identify(access.credentials)
    .catch(flagIfRefused(steps, channelId));
  await steps.commit(async ({store}) => {
    const channel = await store.channels.require(channelId);
    if (channel.status !== 'disconnected') {
      store.channels.update(channel, {name, address, status: 'connected', lastError: null});
    }
  });
});

export const scheduleRenewal = (unit: Unit, channelId: string) =>
  schedule(unit, renewTokenJob, {channelId}, {at: unit.now + renewalInterval, key: channelId});

export const renewTokenJob: JobDefinition<{channelId: string}> = defineJob({
  kind: 'channels.renewToken',
  async run(scope, {channelId}) {
    const access = await scope.batch(unit => accessTo(unit, channelId));
    // A token lasts 60 days, so after a failure the next turn comes soon enough.
    const renewed = await access?.provider
      .renew?.(access.credentials)
      .catch(flagIfRefused(scope, channelId))
      .catch(() => access.credentials);
    await scope.batch(async unit => {
      const isStillInUse = isEqual(
        (await accessTo(unit, channelId))?.credentials,
        access?.credentials,
      );
      if (renewed && isStillInUse) {
        writeSecret(unit, credentialsId(channelId), renewed);
        scheduleRenewal(unit, channelId);
      }
    });
  },
});

export const tellAdminsOfTrouble = react('channels', async ({before, after}, unit) => {
  if (before?.status === 'connected' && after?.status === 'error') {
    await notifyAllWho(unit, 'admin.channels', {
      topic: 'admin',
      kind: 'channel-stopped',
      values: {name: after.name},
      link: `/admin/channels/${after.id}`,
    });
  }
});
