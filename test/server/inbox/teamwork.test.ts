import {uploadFile} from '@dev/backend/uploadFile';
import {
  assignConversation,
  markConversationRead,
  sendReply,
  snoozeConversation,
} from '@domain/inbox/commands';
import {addVoiceNote, deleteNote, retryTranscription} from '@domain/inbox/notes';
import {setMemberStatus} from '@domain/team/commands';
import {hours, minutes} from '@domain/time/durations';
import {hugo, rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

async function team() {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  await whatsapp.write(rosa, 'Hello');
  const {id: conversationId, contactId} = await whatsapp.conversationWith(rosa);
  const newsFor = async ({uid}) =>
    (await business.list('notifications', {where: {uid}}))
      .filter(({isRead}) => !isRead)
      .map(({kind}) => kind)
      .sort();
  return {...shop, agent, conversationId, contactId, newsFor};
}

test('everyone hears of an unassigned message until one reads it; afterwards only the assignee does', async () => {
  const {backend, business, whatsapp, agent, conversationId, newsFor} = await team();
  await backend.settle();
  expect([await newsFor(business), await newsFor(agent)]).toEqual([
    ['new-message'],
    ['new-message'],
  ]);

  await business.run(markConversationRead, {conversationId});
  await business.run(assignConversation, {conversationId, assigneeUid: agent.uid});
  expect(await newsFor(agent)).toEqual(['conversation-assigned']);
  await whatsapp.write(rosa, 'Anyone?');
  expect([await newsFor(business), await newsFor(agent)]).toEqual([
    [],
    ['conversation-assigned', 'new-message'],
  ]);
});

test('a member who asked for it gets one email about each customer left waiting', async () => {
  const {backend, business, whatsapp, agent, conversationId} = await team();
  await business.write(({store}) =>
    store.notificationSettings.create({
      id: agent.uid,
      uid: agent.uid,
      mutedTopics: [],
      emailsWhenWaiting: true,
    }),
  );
  await whatsapp.write(hugo, 'Hello');
  await backend.settle();
  await agent.run(sendReply, {conversationId, messageId: 'reply', text: 'Good morning'});
  await backend.passTime(minutes(14));
  expect(await backend.standIns.mailTo(agent.email)).toEqual([]);

  await whatsapp.write(hugo, 'Still there?');
  await backend.passTime(minutes(2));
  await backend.passTime(hours(1));
  expect(await backend.standIns.mailTo(agent.email)).toMatchObject([
    {subject: 'Hugo Salas is waiting for a reply'},
  ]);
  expect(await backend.standIns.mailTo(business.email)).toEqual([]);
});

test('a snooze ends at its time, or when the customer writes', async () => {
  const {backend, whatsapp, agent, conversationId, newsFor} = await team();
  const snooze = length =>
    agent.run(snoozeConversation, {conversationId, until: backend.clock.now() + length});
  const tray = async () => (await whatsapp.conversationWith(rosa)).tray;
  expect((await refusalOf(snooze(-1))).code).toBe('snooze-out-of-range');

  await snooze(hours(2));
  await backend.passTime(hours(1));
  expect(await tray()).toBe('snoozed');
  await backend.passTime(hours(1));
  expect([await tray(), await newsFor(agent)]).toEqual(['open', ['snooze-ended']]);

  await snooze(hours(2));
  await whatsapp.write(rosa, 'One more thing');
  expect(await tray()).toBe('open');
});

test('a voice note keeps its audio through a failed transcription, and takes it along when deleted', async () => {
  const {backend, business, agent, contactId} = await team();
  const {id: fileId} = await uploadFile(business, {
    purpose: 'voiceNote',
    name: 'note.m4a',
    mimeType: 'audio/mp4',
    content: 'SAYS<Wants two in grey>',
  });
  await backend.standIns.inject({path: '/transcriptions', status: 400});
  await business.run(addVoiceNote, {contactId, fileId});
  await backend.passTime(hours(25));
  const [note] = await business.list('notes');
  expect(note).toMatchObject({
    text: '',
    transcription: 'failed',
    transcriptionFailure: 'ai-unavailable',
  });

  await agent.run(retryTranscription, {noteId: note.id});
  await backend.settle();
  expect(await business.get('notes', note.id)).toMatchObject({
    text: 'Wants two in grey',
    fromVoice: true,
  });

  expect((await refusalOf(agent.run(deleteNote, {noteId: note.id}))).code).toBe('forbidden');
  await business.run(deleteNote, {noteId: note.id});
  expect(await business.list('files')).toEqual([]);
});

test("the team is notified when a disabled assignee's customer writes", async () => {
  const {backend, business, whatsapp, agent, conversationId, newsFor} = await team();
  await agent.run(sendReply, {conversationId, messageId: 'reply', text: 'Good morning'});
  await business.run(setMemberStatus, {uid: agent.uid, status: 'disabled'});

  await whatsapp.write(rosa, 'One more question');
  await backend.settle();

  expect(await newsFor(business)).toEqual(['new-message']);
});
