import {z} from 'zod';
import {defineCollection} from '../kernel/defineCollection';
import {defineCommand} from '../kernel/defineCommand';
import {recordId, requiredText, type Instant} from '../kernel/fields';
import {minutes} from '../time/durations';

export const longestNote = 10_000;
export const longestVoiceNote = minutes(5);

/** Something that the team keeps about a customer, who never sees it. */
export interface Note {
  id: string;
  contactId: string;
  text: string;
  fromVoice: boolean;
  /** A member's uid, or `system` or `assistant` for an automatic note. */
  authorUid: string;
  audioFileId?: string;
  transcription?: 'pending' | 'done' | 'failed';
  /** The refusal code that says why there is no transcript. */
  transcriptionFailure?: string;
  createdAt: Instant;
}

export const notes = defineCollection<Note>({
  ofContact: {},
  readers: ['inbox.view'],
  audit: {
    label: () => '',
    bookkeeping: ['authorUid', 'audioFileId', 'transcription', 'transcriptionFailure', 'createdAt'],
    withheld: ['text'],
  },
  indexes: [['contactId', '-createdAt']],
  unindexed: ['text', 'createdAt'],
});

const permission = 'inbox.reply';
const oneNote = z.object({noteId: recordId});

export const addNote = defineCommand({
  name: 'notes.add',
  permission,
  input: z.object({contactId: recordId, text: requiredText(longestNote)}),
});
export const addVoiceNote = defineCommand({
  name: 'notes.addVoice',
  permission,
  input: z.object({contactId: recordId, fileId: recordId}),
});
export const retryTranscription = defineCommand({
  name: 'notes.retryTranscription',
  permission,
  input: oneNote,
});
export const deleteNote = defineCommand({name: 'notes.delete', permission, input: oneNote});

/** Its author may, and so may anyone who could delete the whole contact. */
export const mayDeleteNote = (
  note: Note,
  {uid, permissions}: {uid: string; permissions: readonly string[]},
) => note.authorUid === uid || permissions.includes('contacts.delete');
