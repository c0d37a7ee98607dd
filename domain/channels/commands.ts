import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {recordId, requiredText} from '../kernel/fields';

const metaId = requiredText(32).refine(id => /^\d+$/.test(id), 'digits-only');
/** Goes into a header, so it holds visible ASCII only. */
const token = requiredText(1024).regex(/^[\x21-\x7e]+$/);

export const whatsappCredentials = z.object({
  phoneNumberId: metaId,
  businessAccountId: metaId,
  accessToken: token,
  appSecret: token,
});

export type WhatsappCredentials = z.infer<typeof whatsappCredentials>;

export const connectWhatsapp = defineCommand({
  name: 'channels.connectWhatsapp',
  permission: 'admin.channels',
  input: whatsappCredentials,
  result: returns<{channelId: string}>(),
});

/** What an admin pastes into the provider's console. */
export const readWebhookSetup = defineCommand({
  name: 'channels.readWebhookSetup',
  permission: 'admin.channels',
  input: z.object({channelId: recordId}),
  result: returns<{url: string; verifyToken: string}>(),
});
