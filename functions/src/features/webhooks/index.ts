import {createHash, randomBytes} from 'node:crypto';
import {unique} from '@domain/kernel/lists';
import {requireCovered} from '@domain/team/grants';
import * as commands from '@domain/webhooks/commands';
import {webhookEventReaders, webhookEvents} from '@domain/webhooks/events';
import {mostWebhooks} from '@domain/webhooks/records';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {resolvePublic, type Network} from '@server/core/http/publicHttps';
import {writeSecret} from '@server/core/secrets/storedSecrets';
import {react} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';
import {announcements, subscriptionMark} from './announcements';
import {deliverWebhookJob, queueDelivery, signingSecretId} from './delivery';

const saveWebhook = (network: Network) =>
  handleInSteps(
    commands.saveWebhook,
    async ({actor, batch, commit}, {webhookId, url, active, ...input}) => {
      const events = unique(input.events);
      requireCovered(
        actor.permissions,
        events.map(event => webhookEventReaders[event]),
      );
      const stored = webhookId ? await batch(({store}) => store.webhooks.require(webhookId)) : null;
      // Pausing must work when the stored URL's host no longer resolves.
      if (active || url !== stored?.url) {
        await resolvePublic(network, url);
      }

      return commit(async unit => {
        const {webhooks} = unit.store;
        if (webhookId) {
          webhooks.update(await webhooks.require(webhookId), {url, events, active});
          return {webhookId, secret: null};
        }
        await webhooks.requireRoom(mostWebhooks);
        const secret = `whsec_${randomBytes(32).toString('base64')}`;
        const {id} = webhooks.create({
          url,
          events,
          active,
          secretHash: createHash('sha256').update(secret).digest('hex'),
        });
        writeSecret(unit, signingSecretId(id), secret);
        return {webhookId: id, secret};
      });
    },
  );

const deleteWebhook = handle(commands.deleteWebhook, async ({store}, {webhookId}) => {
  store.webhooks.remove(await store.webhooks.require(webhookId));
  store.secrets.discard(signingSecretId(webhookId));
});

const testWebhook = handle(commands.testWebhook, async (unit, {webhookId}) => {
  queueDelivery(unit, (await unit.store.webhooks.require(webhookId)).id, 'webhook.test', {});
});

const markSubscriptions = react('webhooks', async ({after}, unit) => {
  const subscribed = [after, ...(await unit.store.webhooks.find())].flatMap(webhook =>
    webhook?.active ? webhook.events : [],
  );
  for (const event of webhookEvents) {
    await setInUse(unit, subscriptionMark(event), subscribed.includes(event));
  }
});

export const webhooksFeature = (network: Network): Feature => ({
  name: 'webhooks',
  commands: [saveWebhook(network), deleteWebhook, testWebhook],
  jobs: [deliverWebhookJob(network)],
  reactions: [markSubscriptions, ...announcements],
});
