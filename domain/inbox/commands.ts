import {z} from 'zod';
import {defineCommand} from '../kernel/defineCommand';
import {instant, optionalText, recordId, requiredText} from '../kernel/fields';

const inConversation = z.object({conversationId: recordId});

export const sendReply = defineCommand({
  name: 'inbox.reply',
  permission: 'inbox.reply',
  /** The app makes the message's id, so a reply that it sends twice is stored once. */
  input: inConversation.extend({
    messageId: recordId,
    text: requiredText(4096),
    isPrivateReply: z.boolean().optional(),
  }),
});

export const sendPhoto = defineCommand({
  name: 'inbox.sendPhoto',
  permission: 'inbox.reply',
  input: inConversation.extend({fileId: recordId, text: optionalText(1000)}),
});

/** Sends a failed message again, or fetches the files of one whose download failed. */
export const retryMessage = defineCommand({
  name: 'inbox.retryMessage',
  permission: 'inbox.reply',
  input: z.object({messageId: recordId}),
});

export const markConversationRead = defineCommand({
  name: 'inbox.markRead',
  permission: 'inbox.view',
  input: inConversation,
});

export const assignConversation = defineCommand({
  name: 'inbox.assign',
  permission: 'inbox.assign',
  input: inConversation.extend({assigneeUid: recordId.nullable()}),
});

export const closeConversation = defineCommand({
  name: 'inbox.close',
  permission: 'inbox.close',
  input: inConversation,
});

export const reopenConversation = defineCommand({
  name: 'inbox.reopen',
  permission: 'inbox.close',
  input: inConversation,
});

export const longestSnoozeDays = 90;

export const snoozeConversation = defineCommand({
  name: 'inbox.snooze',
  permission: 'inbox.close',
  /** Null wakes it now. */
  input: inConversation.extend({until: instant.nullable()}),
});
