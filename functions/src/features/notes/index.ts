import * as commands from '@domain/inbox/notes';
import {Refusal} from '@domain/kernel/Refusal';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {dropFile, keepFile} from '@server/core/files/fileLifetime';
import {enqueue} from '@server/core/jobs/defineJob';
import {react} from '@server/core/store/Unit';
import {transcribeNoteJob} from './transcribe';
import {writeNote} from './writeNote';

const addNote = handle(commands.addNote, async (unit, {contactId, text}) => {
  await unit.store.contacts.require(contactId);
  writeNote(unit, contactId, text);
});

const addVoiceNote = handle(commands.addVoiceNote, async (unit, {contactId, fileId}) => {
  const {store} = unit;
  await Promise.all([store.contacts.require(contactId), keepFile(unit, fileId, 'voiceNote')]);
  const note = store.notes.update(writeNote(unit, contactId, ''), {
    fromVoice: true,
    audioFileId: fileId,
    transcription: 'pending',
  });
  enqueue(unit, transcribeNoteJob, {noteId: note.id});
});

const retryTranscription = handle(commands.retryTranscription, async (unit, {noteId}) => {
  const note = await unit.store.notes.require(noteId);
  if (note.transcription === 'failed') {
    unit.store.notes.update(note, {transcription: 'pending', transcriptionFailure: undefined});
    enqueue(unit, transcribeNoteJob, {noteId});
  }
});

const deleteNote = handle(commands.deleteNote, async ({store, actor}, {noteId}) => {
  const note = await store.notes.require(noteId);
  if (!commands.mayDeleteNote(note, actor)) {
    throw new Refusal('forbidden');
  }
  store.notes.remove(note);
});

const dropAudio = react('notes', ({before, after}, unit) => {
  if (before?.audioFileId && !after) {
    dropFile(unit, before.audioFileId);
  }
});

export const notesFeature: Feature = {
  name: 'notes',
  commands: [addNote, addVoiceNote, retryTranscription, deleteNote],
  jobs: [transcribeNoteJob],
  reactions: [dropAudio],
};
