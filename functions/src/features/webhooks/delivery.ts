import {Webhook as Signer} from 'standardwebhooks';
import {Refusal} from '@domain/kernel/Refusal';
import type {WebhookDelivery} from '@domain/webhooks/records';
import {postToPublic, type Network} from '@server/core/http/publicHttps';
import {defineJob, enqueue, type JobName} from '@server/core/jobs/defineJob';
import {readSecret} from '@server/core/secrets/storedSecrets';
import type {Unit} from '@server/core/store/Unit';

interface Payload {
  deliveryId: string;
  webhookId: string;
  body: string;
}

const deliverJob: JobName<Payload> = {kind: 'webhooks.deliver'};

export const signingSecretId = (webhookId: string) => `webhook-${webhookId}`;

export function queueDelivery(
  unit: Unit,
  webhookId: string,
  event: WebhookDelivery['event'],
  data: object,
) {
  const {id} = unit.store.webhookDeliveries.create({
    webhookId,
    event,
    status: 'pending',
    attempts: 0,
    lastResult: null,
    at: unit.now,
  });
  const body = JSON.stringify({
    type: event,
    timestamp: new Date(unit.now).toISOString(),
    workspaceId: unit.workspace.id,
    data,
  });
  enqueue(unit, deliverJob, {deliveryId: id, webhookId, body});
}

function signedHeaders(secret: string, {deliveryId, body}: Payload, now: Date) {
  return {
    'Content-Type': 'application/json',
    'webhook-id': deliveryId,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Signer(secret).sign(deliveryId, now, body),
  };
}

export const deliverWebhookJob = (network: Network) =>
  defineJob<Payload>({
    kind: deliverJob.kind,
    attempts: 8,
    async run({batch, services, isLastAttempt}, payload) {
      const {webhookId, deliveryId, body} = payload;
      const [webhook, secret] = await batch(unit =>
        Promise.all([
          unit.store.webhooks.get(webhookId),
          readSecret<string>(unit, signingSecretId(webhookId)),
        ]),
      );
      const lastResult =
        webhook?.active && secret
          ? await postToPublic(
              network,
              webhook.url,
              signedHeaders(secret, payload, new Date(services.clock())),
              body,
            ).catch((error: unknown) => (error instanceof Refusal ? error.code : 'no-answer'))
          : 'webhook-paused';

      const isDelivered = typeof lastResult === 'number' && lastResult >= 200 && lastResult < 300;
      const willRetry = !isDelivered && !isLastAttempt && lastResult !== 'webhook-paused';
      await batch(async ({store: {webhookDeliveries}}) => {
        const delivery = await webhookDeliveries.require(deliveryId);
        webhookDeliveries.update(delivery, {
          lastResult,
          attempts: delivery.attempts + 1,
          ...(!willRetry && {status: isDelivered ? 'delivered' : 'failed'}),
        });
      });
      if (willRetry) {
        throw new Error(`The receiver answered ${lastResult}`);
      }
    },
  });
