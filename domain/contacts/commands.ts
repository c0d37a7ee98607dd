import {z} from 'zod';
import {channelTypes} from '../channels/channelTypes';
import type {FileLink} from '../files/records';
import {defineImport} from '../imports/defineImport';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText} from '../kernel/fields';
import {fieldTypes} from './customFields';
import {distinctWords, tagsIn} from './details';
import type {DuplicatePair} from './duplicates';
import * as limits from './limits';

const text = (limit: number) => z.string().trim().max(limit);
const emailOrBlank = text(254)
  .toLowerCase()
  .refine(email => email === '' || z.regexes.email.test(email), 'invalid-email');
const wordList = (tidy: (words: string[]) => string[], most: number) =>
  z
    .array(z.string())
    .max(most)
    .default([])
    .transform(tidy)
    .refine(words => words.length <= most, {message: 'too-many', params: {limit: most}})
    .refine(words => words.every(word => word.length <= limits.longestTag), {
      message: 'too-long',
      params: {limit: limits.longestTag},
    });
const ofContact = z.object({contactId: recordId});

/** Creates a contact, or with a `contactId` replaces its details. Blank entries are dropped. */
export const saveContact = defineCommand({
  name: 'contacts.save',
  permission: 'contacts.edit',
  input: z.object({
    contactId: recordId.nullish(),
    names: optionalText(limits.longestName),
    phones: z.array(text(40)).max(limits.mostListed).default([]),
    emails: z.array(emailOrBlank).max(limits.mostListed).default([]),
    /** Left out, they stay as they are. */
    handles: z.partialRecord(z.enum(channelTypes), text(160).regex(/^\S*$/).nullish()).nullish(),
    company: optionalText(limits.longestName),
    address: optionalText(limits.longestAddress),
    tags: wordList(tagsIn, limits.mostListed),
    /** By field id, as typed. A field that is left out keeps its value. */
    customFields: z
      .record(recordId, text(limits.longestFieldValue).nullish())
      .default({})
      .refine(values => Object.keys(values).length <= limits.mostCustomFields, {
        message: 'too-many',
        params: {limit: limits.mostCustomFields},
      }),
  }),
  result: returns<{contactId: string}>(),
});

export const deleteContact = defineCommand({
  name: 'contacts.delete',
  permission: 'contacts.delete',
  input: ofContact,
});

/** Where the two disagree, the kept one wins unless `prefersMerged`. */
export const mergeContacts = defineCommand({
  name: 'contacts.merge',
  permission: 'contacts.edit',
  input: z
    .object({keptId: recordId, mergedId: recordId, prefersMerged: z.boolean().default(false)})
    .refine(({keptId, mergedId}) => keptId !== mergedId, 'same-contact'),
});

export const findDuplicates = defineCommand({
  name: 'contacts.findDuplicates',
  permission: 'contacts.view',
  input: z.object({}),
  result: returns<DuplicatePair[]>(),
});

export const keepApart = defineCommand({
  name: 'contacts.keepApart',
  permission: 'contacts.edit',
  input: ofContact.extend({otherId: recordId}),
});

export const setMarketingConsent = defineCommand({
  name: 'contacts.setConsent',
  permission: 'contacts.edit',
  input: ofContact.extend({channel: z.enum([...channelTypes, 'email']), isAllowed: z.boolean()}),
});

/** The conversation in which to write to a contact on a channel. Only WhatsApp can start a new one. */
export const openConversation = defineCommand({
  name: 'contacts.openConversation',
  permission: 'inbox.reply',
  input: ofContact.extend({channelId: recordId}),
  result: returns<{conversationId: string}>(),
});

export const exportContacts = defineCommand({
  name: 'contacts.export',
  permission: 'contacts.export',
  input: z.object({segmentId: recordId.nullish()}),
  result: returns<FileLink>(),
});

export const contactImport = defineImport({
  name: 'contacts',
  permission: 'contacts.import',
  filePurpose: 'contactImport',
});

/** A field keeps the type that it was made with. */
export const saveCustomField = defineCommand({
  name: 'contacts.saveField',
  permission: 'contacts.edit',
  input: z
    .object({
      fieldId: recordId.nullish(),
      name: requiredText(limits.longestFieldName),
      type: z.enum(fieldTypes),
      choices: wordList(distinctWords, limits.mostChoices),
    })
    .refine(({type, choices}) => type !== 'choice' || choices.length > 0, {
      message: 'required',
      path: ['choices'],
    }),
  result: returns<{fieldId: string}>(),
});

export const deleteCustomField = defineCommand({
  name: 'contacts.deleteField',
  permission: 'contacts.delete',
  input: z.object({fieldId: recordId}),
});
