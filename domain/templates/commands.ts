import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText, shortName} from '../kernel/fields';
import {standardUses, templateChannels} from './records';
import {templateCategories} from './WhatsappBusiness';

const mostVariables = 120;
const variableName = z.string().max(100);
const ofTemplate = z.object({templateId: recordId});

/** A template keeps its channel, and once Meta has it, its category and language too. */
export const saveTemplate = defineCommand({
  name: 'templates.save',
  permission: 'templates.edit',
  input: z
    .object({
      templateId: recordId.nullish(),
      channel: z.enum(templateChannels),
      name: shortName,
      subject: optionalText(200),
      body: requiredText(20_000),
      category: z.enum(templateCategories).default('marketing'),
      /** The workspace's, if left out. */
      language: z
        .string()
        .regex(/^[a-z]{2,3}(_[A-Z]{2,3})?$/)
        .nullish(),
      variables: z
        .array(
          z.object({
            name: variableName,
            source: variableName.default(''),
            fallback: optionalText(200),
          }),
        )
        .max(mostVariables)
        .default([]),
    })
    .refine(({channel, subject}) => channel !== 'email' || subject !== '', {
      message: 'required',
      path: ['subject'],
    }),
  result: returns<{templateId: string}>(),
});

export const deleteTemplate = defineCommand({
  name: 'templates.delete',
  permission: 'templates.edit',
  input: ofTemplate,
});

export const submitTemplate = defineCommand({
  name: 'templates.submit',
  permission: 'templates.edit',
  input: ofTemplate.extend({channelId: recordId}),
});

/** Submits the standard templates of `uses`, skipping those that Meta already has. */
export const submitStandardTemplates = defineCommand({
  name: 'templates.submitStandard',
  permission: 'templates.edit',
  input: z.object({
    uses: z.array(z.enum(standardUses)).min(1).max(standardUses.length),
    channelId: recordId,
  }),
});

/** Brings in the templates of every connected WhatsApp account, and refreshes those already here. */
export const pullTemplates = defineCommand({
  name: 'templates.pull',
  permission: 'templates.edit',
  input: z.object({}),
  result: returns<{added: number; unsupported: number}>(),
});

export const sendTemplate = defineCommand({
  name: 'templates.send',
  permission: 'inbox.reply',
  /** `values` are in the order of the template's variables. Without them the contact's are used. */
  input: ofTemplate.extend({
    conversationId: recordId,
    values: z.array(requiredText(500)).max(mostVariables).default([]),
  }),
});
