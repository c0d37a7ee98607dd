import {readFileSync} from 'node:fs';
import * as commands from '@domain/inbox/commands';
import {addNote, addVoiceNote, deleteNote, retryTranscription} from '@domain/inbox/notes';
import {deleteSavedReply, saveSavedReply} from '@domain/inbox/savedReplies';
import {newId} from '@domain/kernel/newId';
import {hours} from '@domain/time/durations';
import {lastTo} from '../selling';
import type {Tour} from './Tour';

async function conversation(tour: Tour) {
  const {backend, agent, whatsapp} = tour.sample;
  const {customer, conversationId} = await tour.chat();
  await tour.runTimer('notifications.announceWaiting');
  await tour.runTimer('notifications.emailWaiting');
  await tour.run(commands.markConversationRead, {conversationId});
  await tour.run(commands.assignConversation, {conversationId, assigneeUid: agent.uid});

  const messageId = newId();
  await tour.run(commands.sendReply, {conversationId, messageId, text: 'Good morning'});
  await tour.webhook(
    'whatsapp: failure',
    whatsapp,
    whatsapp.statusOf(await lastTo(whatsapp, customer), 'failed', 131026),
  );
  await tour.run(commands.retryMessage, {messageId});
  await tour.webhook(
    'whatsapp: receipt',
    whatsapp,
    whatsapp.statusOf(await lastTo(whatsapp, customer), 'read'),
  );
  await tour.run(commands.sendPhoto, {
    conversationId,
    fileId: await tour.uploadPhoto('replyPhoto'),
    text: 'This one?',
  });

  // A provider that is busy leaves the send to a job.
  await backend.standIns.inject({
    path: `${whatsapp.channel.externalId}/messages`,
    status: 429,
    body: {error: {code: 130429}},
  });
  await agent.run(commands.sendReply, {conversationId, messageId: newId(), text: 'It is in stock'});
  await tour.runJobs();

  await tour.run(commands.snoozeConversation, {
    conversationId,
    until: backend.clock.now() + hours(1),
  });
  await tour.runTimer('inbox.wake');
  await tour.run(commands.closeConversation, {conversationId});
  await tour.webhook(
    'whatsapp: survey answer',
    whatsapp,
    whatsapp.messageFrom(customer, '5, thank you'),
  );
  await tour.run(commands.reopenConversation, {conversationId});
}

async function notes(tour: Tour) {
  const {business} = tour.sample;
  const {contactId} = await tour.chat();
  await tour.run(addVoiceNote, {
    contactId,
    fileId: await tour.upload('voiceNote', 'audio/ogg', readFileSync('dev/standIns/chime.ogg')),
  });
  await tour.runJobs();
  const [note] = await business.list('notes', {where: {contactId}});
  await business.write(({store}) => store.notes.update(note, {transcription: 'failed'}));
  await tour.run(retryTranscription, {noteId: note.id});
  await tour.run(deleteNote, {noteId: note.id});
  await tour.runTimer('files.remove');
  await tour.run(addNote, {contactId, text: 'Prefers earth tones'});
}

export async function tourInbox(tour: Tour) {
  await conversation(tour);
  await notes(tour);
  await tour.run(saveSavedReply, {name: 'Thanks', text: 'Thank you, {{first_name}}!'});
  const [{id: replyId}] = await tour.sample.business.list('savedReplies', {
    where: {name: 'Thanks'},
  });
  await tour.run(deleteSavedReply, {replyId});
}
