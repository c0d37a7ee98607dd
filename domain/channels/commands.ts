import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText, shortName} from '../kernel/fields';
import {networks} from './channelTypes';

const metaId = requiredText(32).refine(id => /^\d+$/.test(id), 'digits-only');
/** Goes into a header, so it holds visible ASCII only. */
const token = requiredText(1024).regex(/^[\x21-\x7e]+$/);

const whatsappCredentials = z.object({
  phoneNumberId: metaId,
  businessAccountId: metaId,
  accessToken: token,
  appSecret: token,
});

export type WhatsappCredentials = z.infer<typeof whatsappCredentials>;

/** For a Facebook page or an Instagram account. The token says which one it is. */
const metaCredentials = z.object({accessToken: token, appSecret: token});
export type MetaCredentials = z.infer<typeof metaCredentials>;

const commentsCredentials = metaCredentials.extend({network: z.enum(networks)});
export type CommentsCredentials = z.infer<typeof commentsCredentials>;

const telegramCredentials = z.object({
  accessToken: requiredText(128).refine(typed => /^\d+:[\w-]+$/.test(typed), 'not-a-bot-token'),
});
export type TelegramCredentials = z.infer<typeof telegramCredentials>;

const webchatDetails = z.object({
  chatId: recordId.min(16).max(40),
  name: shortName,
  site: optionalText(120),
  greeting: optionalText(300),
});
export type WebchatDetails = z.infer<typeof webchatDetails>;

const connecting = {permission: 'admin.channels', result: returns<{channelId: string}>()} as const;

export const connectWhatsapp = defineCommand({
  ...connecting,
  name: 'channels.connectWhatsapp',
  input: whatsappCredentials,
});
export const connectMessenger = defineCommand({
  ...connecting,
  name: 'channels.connectMessenger',
  input: metaCredentials,
});
export const connectInstagram = defineCommand({
  ...connecting,
  name: 'channels.connectInstagram',
  input: metaCredentials,
});
export const connectComments = defineCommand({
  ...connecting,
  name: 'channels.connectComments',
  input: commentsCredentials,
});
export const connectTelegram = defineCommand({
  ...connecting,
  name: 'channels.connectTelegram',
  input: telegramCredentials,
});
export const connectWebchat = defineCommand({
  ...connecting,
  name: 'channels.connectWebchat',
  input: webchatDetails,
});

const onChannel = {permission: 'admin.channels', input: z.object({channelId: recordId})} as const;

/** Tries the stored credentials, and sets the channel's status by the answer. */
export const testChannel = defineCommand({...onChannel, name: 'channels.test'});

/** Its conversations stay, its token is erased, and another workspace may then connect the account. */
export const disconnectChannel = defineCommand({...onChannel, name: 'channels.disconnect'});

/** What an admin pastes into the provider's console. */
export const readWebhookSetup = defineCommand({
  ...onChannel,
  name: 'channels.readWebhookSetup',
  result: returns<{url: string; verifyToken: string}>(),
});
