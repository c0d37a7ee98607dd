import {saveService} from '@domain/agenda/commands';
import {rehearse, suggestReply, switchAssistant} from '@domain/assistant/commands';
import {assignConversation} from '@domain/inbox/commands';
import {rosa} from '@test/support/customers';
import {refusalOf} from '@test/support/testBackend';
import {assistedShop, calls, says} from './assistedShop';

const voiceMessage = {kind: 'audio', name: 'voice.mp3', mimeType: 'audio/mpeg'} as const;

test('a burst gets one labelled answer, with its source', async () => {
  const {whatsapp, ask, texts, business} = await assistedShop();
  await whatsapp.write(rosa, 'One question');
  expect(await ask('Can I return a gift?')).toContain('within 30 days');
  expect(await texts()).toHaveLength(1);
  expect(await business.list('messages', {where: {direction: 'out'}})).toMatchObject([
    {author: 'ai', citations: [{kind: 'article', label: 'Returns'}]},
  ]);
});

test('it is silent until an agent turns it on, and then answers what is waiting', async () => {
  const {whatsapp, ask, texts, business, pause} = await assistedShop({
    assistant: {startsOn: ['webchat']},
  });
  expect(await ask('Do you have a scarf?')).toBeUndefined();
  await business.run(switchAssistant, {
    conversationId: (await whatsapp.conversationWith(rosa)).id,
    isOn: true,
  });
  await pause();
  expect(await texts()).toEqual([expect.stringContaining('149.00 (4 available)')]);
});

test('without a model it never starts', async () => {
  const {whatsapp, ask, business} = await assistedShop({settings: {AI_URL: ''}});
  expect(await ask('Hello')).toBeUndefined();
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  expect(await refusalOf(business.run(switchAssistant, {conversationId, isOn: true}))).toEqual({
    code: 'ai-not-set-up',
  });
});

test('it books, moves, notes a wish for an earlier time and cancels, audited as itself', async () => {
  const {ask, business, script} = await assistedShop();
  expect(await ask('I want to book a fitting')).toContain('Monday, 1 March 2027, 09:30');
  expect(await ask('9:30')).toContain('is booked');
  const [{id: appointmentId}] = await business.list('appointments');
  await script(
    calls('move_appointment', {appointmentId, start: '2027-03-02T15:00'}),
    says('Your appointment has been moved to 3 pm on 2 March.'),
  );
  expect(await ask('Make it tomorrow afternoon')).toContain('moved');
  await ask('Anything earlier?');
  expect(await business.list('waits')).toMatchObject([{kind: 'slot'}]);
  expect(await ask('Cancel it')).toContain('is cancelled');
  const entries = (await business.list('auditEntries')).filter(
    ({entityId}) => entityId === appointmentId,
  );
  expect(entries.map(({uid}) => uid)).toEqual(['assistant', 'assistant', 'assistant']);
});

test('held stock is not offered, and a wish and a budget are noted', async () => {
  const {ask, business, variantId} = await assistedShop();
  await business.write(async ({store}) =>
    store.variants.update(await store.variants.require(variantId), {held: 4}),
  );
  expect(await ask('Do you have a scarf?')).toContain('sold out');
  await ask('Let me know');
  expect(await business.list('waits')).toMatchObject([
    {subjectId: variantId, contactName: rosa.name},
  ]);
  await ask('My budget is 500');
  expect(await business.list('notes')).toMatchObject([
    {authorUid: 'assistant', text: 'Budget: my budget is 500'},
  ]);
});

test('a voice message is transcribed first, and handed over when it cannot be', async () => {
  const {backend, whatsapp, business, pause, texts, expectHandoff} = await assistedShop();
  await backend.standIns.inject({path: 'transcriptions', body: {text: 'Can I return it?'}});
  await whatsapp.sendFile(rosa, voiceMessage);
  await pause();
  await pause();
  expect(await texts()).toEqual([expect.stringContaining('30 days')]);
  expect(await business.list('messages', {where: {direction: 'in'}})).toMatchObject([
    {attachments: [{transcript: 'Can I return it?'}]},
  ]);

  await backend.standIns.inject({path: 'transcriptions', status: 400});
  await whatsapp.sendFile(rosa, voiceMessage);
  await pause();
  await pause();
  await expectHandoff('voice');
});

test('a request for a person needs no model, unassigns and tells the team', async () => {
  const {ask, business, whatsapp, prompts, expectHandoff} = await assistedShop();
  await whatsapp.write(rosa, 'Oi');
  await business.run(assignConversation, {
    conversationId: (await whatsapp.conversationWith(rosa)).id,
    assigneeUid: business.uid,
  });
  expect(await ask('quero falar com um atendnte')).toContain('nossa equipe');
  await expectHandoff('person');
  expect(prompts()).toEqual([]);
  expect(await business.list('notifications')).toContainEqual(
    expect.objectContaining({kind: 'conversation-handed-off'}),
  );
});

test('a suggestion and a rehearsal change nothing', async () => {
  const {ask, business, whatsapp, prompts, texts} = await assistedShop({assistant: {startsOn: []}});
  await ask('Book me at 9:30');
  const before = await business.list('auditEntries');
  const {text} = await business.run(suggestReply, {
    conversationId: (await whatsapp.conversationWith(rosa)).id,
  });
  expect(text).toContain('has these times free');
  expect(JSON.stringify(prompts()[0].tools)).not.toContain('book_appointment');
  expect(
    await business.run(rehearse, {
      manner: {tone: 'brief', allowedSources: ['agenda']},
      lines: [{from: 'customer', text: 'Book me at 9:30'}],
    }),
  ).toMatchObject({text: expect.stringContaining('is booked'), handoff: null});
  expect([
    await business.list('auditEntries'),
    await business.list('appointments'),
    await texts(),
  ]).toEqual([before, [], []]);
});

test('search_articles returns a working URL without the title slug', async () => {
  const {ask, prompts} = await assistedShop();
  await ask('Can I return a gift?');
  const toolTurn = prompts()[1].turns.find(({role}) => role === 'tool');
  const [{sourceId, url}] = JSON.parse(toolTurn.content).results;
  expect(url).toMatch(new RegExp(`/articles/${sourceId}$`));
  expect((await fetch(url)).status).toBe(200);
});

test('book_appointment books the agent named in agentName', async () => {
  const {ask, backend, business, script, serviceId} = await assistedShop();
  const dentist = await business.addMember(
    await backend.createPerson({name: 'Tomás Paz'}),
    'agent',
  );
  const service = await business.get('services', serviceId);
  await business.run(saveService, {...service, serviceId, agentUids: [business.uid, dentist.uid]});
  await script(
    calls('book_appointment', {serviceId, start: '2027-03-02T15:00', agentName: 'Tomas Paz'}),
    says('You are booked at 15:00.'),
  );
  await ask('Tomorrow at 3 pm with Tomás, please');
  expect(await business.list('appointments')).toMatchObject([{agentUid: dentist.uid}]);
});
