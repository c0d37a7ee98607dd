import {z} from 'zod';
import {defineCollection} from '../kernel/defineCollection';
import {defineCommand} from '../kernel/defineCommand';
import {recordId, requiredText, shortName} from '../kernel/fields';
import {fold, searchKeysOf} from '../search/searchKeys';

export interface SavedReply {
  id: string;
  name: string;
  text: string;
  sortName: string;
  searchKeys: string[];
}

export const savedReplies = defineCollection<SavedReply, 'sortName' | 'searchKeys'>({
  readers: ['inbox.reply', 'inbox.savedReplies'],
  audit: {label: reply => reply.name, bookkeeping: ['sortName', 'searchKeys'], withheld: ['text']},
  derive: ({name, text}) => ({
    sortName: fold(name),
    searchKeys: searchKeysOf({texts: [name, text]}),
  }),
  indexes: [['[]searchKeys', 'sortName']],
  unindexed: ['text'],
});

export const saveSavedReply = defineCommand({
  name: 'inbox.saveSavedReply',
  permission: 'inbox.savedReplies',
  input: z.object({replyId: recordId.nullish(), name: shortName, text: requiredText(4096)}),
});

export const deleteSavedReply = defineCommand({
  name: 'inbox.deleteSavedReply',
  permission: 'inbox.savedReplies',
  input: z.object({replyId: recordId}),
});

export const firstNameVariable = '{{first_name}}';

/** For a customer known only by a number or an address, the variable goes, with the comma before it. */
export function addressedTo(contactName: string, text: string): string {
  const firstName = /^\p{L}[\p{L}\p{M}'’-]*(?=\s|$)/u.exec(contactName)?.[0];
  return text.replace(/(,? ?)\{\{first_name\}\}/g, (_, before: string) =>
    firstName ? before + firstName : '',
  );
}
