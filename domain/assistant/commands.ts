import {z} from 'zod';
import {channelTypes} from '../channels/channelTypes';
import type {Citation} from '../inbox/message';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText} from '../kernel/fields';
import type {HandoffReason} from './handoff';
import {sources, tones} from './records';

/** How many of a conversation's latest messages the model is shown. */
export const linesRemembered = 30;
export const longestLine = 4096;

const line = z.object({from: z.enum(['customer', 'business']), text: requiredText(longestLine)});
export type Line = z.output<typeof line>;

const manner = z.object({
  personality: optionalText(2000),
  tone: z.enum(tones),
  allowedSources: z.array(z.enum(sources)).max(sources.length),
});

export const saveAiSettings = defineCommand({
  name: 'assistant.saveSettings',
  permission: 'admin.assistant',
  input: manner.extend({startsOn: z.array(z.enum(channelTypes)).max(channelTypes.length)}),
});

export const checkModel = defineCommand({
  name: 'assistant.checkModel',
  permission: 'admin.assistant',
  input: z.object({}),
  result: returns<{isSetUp: boolean}>(),
});

export const switchAssistant = defineCommand({
  name: 'assistant.switch',
  permission: 'inbox.reply',
  input: z.object({conversationId: recordId, isOn: z.boolean()}),
});

export interface CitedText {
  text: string;
  citations: Citation[];
}

/** Sends nothing and changes nothing. */
export const suggestReply = defineCommand({
  name: 'assistant.suggestReply',
  permission: 'inbox.reply',
  input: z.object({conversationId: recordId}),
  result: returns<CitedText>(),
});

/** Answers a made-up customer under settings that need not be saved. It changes nothing. */
export const rehearse = defineCommand({
  name: 'assistant.rehearse',
  permission: 'admin.assistant',
  input: z.object({manner, lines: z.array(line).min(1).max(linesRemembered)}),
  result: returns<CitedText & {handoff: HandoffReason | null}>(),
});
