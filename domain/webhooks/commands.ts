import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {recordId, requiredText} from '../kernel/fields';
import {webhookEvents} from './events';

const permission = 'admin.webhooks';
const aboutWebhook = z.object({webhookId: recordId});

export const saveWebhook = defineCommand({
  name: 'webhooks.save',
  permission,
  input: z.object({
    webhookId: recordId.optional(),
    url: requiredText(2000).refine(url => /^https:\/\/[^\s/@]+(\/\S*)?$/i.test(url), 'not-https'),
    events: z.array(z.enum(webhookEvents)).min(1).max(webhookEvents.length),
    active: z.boolean().default(true),
  }),
  /** The secret comes only with a new webhook. */
  result: returns<{webhookId: string; secret: string | null}>(),
});

export const deleteWebhook = defineCommand({
  name: 'webhooks.delete',
  permission,
  input: aboutWebhook,
});
export const testWebhook = defineCommand({name: 'webhooks.test', permission, input: aboutWebhook});
