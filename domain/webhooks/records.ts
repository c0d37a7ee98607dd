import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {WebhookEvent} from './events';

export const mostWebhooks = 10;

export interface Webhook {
  id: string;
  url: string;
  events: WebhookEvent[];
  /** SHA-256 of the signing secret, which itself is kept encrypted. */
  secretHash: string;
  active: boolean;
}

/** Its id is the `webhook-id` header. The body is not kept. */
export interface WebhookDelivery {
  id: string;
  webhookId: string;
  event: WebhookEvent | 'webhook.test';
  status: 'pending' | 'delivered' | 'failed';
  attempts: number;
  /** The last answer's HTTP status, or else a refusal code for why there was none. */
  lastResult: number | string | null;
  at: Instant;
}

const readers = ['admin.webhooks'] as const;

export const webhookCollections = {
  webhooks: defineCollection<Webhook>({
    readers,
    // Only the host: receivers often put a token in the path.
    audit: {
      label: ({url}) => url.split('/')[2] ?? '',
      bookkeeping: ['secretHash'],
      withheld: ['url'],
    },
  }),
  webhookDeliveries: defineCollection<WebhookDelivery>({
    readers,
    audit: false,
    keepForDays: 30,
    indexes: [['webhookId', '-at']],
    unindexed: ['at'],
  }),
};
