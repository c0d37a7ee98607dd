import {longestNote, type Note} from '@domain/inbox/notes';
import {Refusal} from '@domain/kernel/Refusal';
import {transcribeFile} from '@server/core/ai/askModel';
import {defineJob} from '@server/core/jobs/defineJob';

/** When the model fails, the note keeps its audio and says why, and its reader can ask again. */
export const transcribeNoteJob = defineJob<{noteId: string}>({
  kind: 'notes.transcribe',
  async run(scope, {noteId}) {
    const note = await scope.batch(({store}) => store.notes.get(noteId));
    if (note?.transcription !== 'pending' || !note.audioFileId) {
      return;
    }
    const outcome = await transcribeFile(scope, note.audioFileId).then(
      (text): Partial<Note> => ({text: text.trim().slice(0, longestNote), transcription: 'done'}),
      (error: unknown): Partial<Note> => {
        if (error instanceof Refusal || scope.isLastAttempt) {
          return {
            transcription: 'failed',
            transcriptionFailure: error instanceof Refusal ? error.code : 'server-error',
          };
        }
        throw error;
      },
    );
    await scope.batch(async ({store}) => {
      const current = await store.notes.get(noteId);
      return current && store.notes.update(current, outcome);
    });
  },
});
