import {graphError} from '@dev/standIns/meta/graphError';
import {
  changeTicket,
  createIncident,
  createTicket,
  resolveIncident,
  sendIncidentUpdate,
} from '@domain/tickets/commands';
import {hours, minutes} from '@domain/time/durations';
import {addContact} from '@test/support/addContact';
import {hugo, rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

async function withTicket(priority) {
  const shop = await testShop();
  const {business} = shop;
  const {id: contactId} = await addContact(business);
  const {ticketId} = await business.run(createTicket, {
    contactId,
    subject: 'Charged twice',
    priority,
  });
  return {
    ...shop,
    contactId,
    ticketId,
    ticket: () => business.get('tickets', ticketId),
    change: changes => business.run(changeTicket, {ticketId, ...changes}),
    news: async () => (await business.list('notifications')).map(({kind}) => kind).sort(),
  };
}

test('an urgent ticket gets a warning, and is breached an hour after it was made', async () => {
  const {backend, ticket, news} = await withTicket('urgent');
  await backend.passTime(minutes(44));
  expect(await news()).toEqual([]);
  await backend.passTime(minutes(15));
  expect([(await ticket()).breached, await news()]).toEqual([false, ['ticket-due-soon']]);
  await backend.passTime(minutes(2));
  expect([(await ticket()).breached, await news()]).toEqual([
    true,
    ['ticket-breached', 'ticket-due-soon'],
  ]);
});

test.each([{status: 'resolved'}, {priority: 'low'}])(
  'a breach stays on record when %j comes before the job runs',
  async changes => {
    const {backend, business, ticket, change} = await withTicket('urgent');
    backend.clock.advance(minutes(61));
    await change(changes);
    await backend.settle();
    expect((await ticket()).breached).toBe(true);
    const history = (await business.list('ticketEvents')).sort((a, b) => a.at - b.at);
    expect(history.map(({what}) => what.kind)).toEqual([
      'created',
      'breached',
      ...Object.keys(changes),
    ]);
  },
);

test('a new priority counts from creation, and a ticket resolved in time is left alone', async () => {
  const {backend, business, ticket, change, news} = await withTicket('urgent');
  backend.clock.advance(minutes(30));
  await change({priority: 'high', dueAt: 1, breached: true});
  await backend.passTime(hours(2));
  await change({status: 'resolved'});
  await backend.passTime(hours(10));
  await change({status: 'closed'});
  const {createdAt, ...closed} = await ticket();
  expect(closed).toMatchObject({
    dueAt: createdAt + hours(4),
    breached: false,
    resolvedByUid: business.uid,
  });
  expect(await news()).toEqual([]);
});

test("a ticket takes neither another customer's conversation nor an assignee who cannot work on it", async () => {
  const {backend, business, whatsapp, contactId, change} = await withTicket('low');
  await whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  const {uid} = await business.addMember(await backend.createPerson(), 'inventory');
  expect(
    (await refusalOf(business.run(createTicket, {contactId, conversationId, subject: 'Mixed up'})))
      .field,
  ).toBe('conversationId');
  expect((await refusalOf(change({assigneeUid: uid}))).code).toBe('member-unavailable');
});

test("an incident's update reaches each customer once, says whom it missed, and resolves together", async () => {
  const {backend, business, whatsapp, ticketId} = await withTicket('low');
  const {incidentId} = await business.run(createIncident, {name: 'Courier delay', ticketId});
  await whatsapp.write(hugo, 'Written yesterday');
  backend.clock.advance(hours(25));
  await whatsapp.write(rosa, 'Where is it?');
  const [ofRosa, ofHugo] = await Promise.all(
    [rosa, hugo].map(async customer => (await whatsapp.conversationWith(customer)).contactId),
  );
  const mailed = await Promise.all(
    Array.from({length: 9}, (_, index) =>
      addContact(business, {emails: [`c${index}@example.test`]}),
    ),
  );
  for (const contactId of [ofRosa, ofRosa, ofHugo, ...mailed.map(({id}) => id)]) {
    await business.run(changeTicket, {
      ...(await business.run(createTicket, {contactId, subject: 'Late'})),
      incidentId,
    });
  }

  await business.run(sendIncidentUpdate, {incidentId, text: 'It arrives tomorrow'});
  await backend.settle();
  expect(await whatsapp.received()).toMatchObject([
    {to: `+${rosa.id}`, text: 'It arrives tomorrow'},
  ]);
  expect(await backend.standIns.mailTo('c8@example.test')).toMatchObject([
    {text: expect.stringContaining('It arrives tomorrow')},
  ]);
  expect(await business.list('incidentUpdates')).toMatchObject([
    {customerCount: 12, waitingTicketIds: []},
  ]);
  expect(await business.get('incidents', incidentId)).toMatchObject({
    ticketCount: 13,
    missedCount: 2,
  });

  await backend.standIns.inject({
    path: '/messages',
    status: 400,
    body: graphError(131026, 'Undeliverable'),
  });
  await business.run(sendIncidentUpdate, {incidentId, text: 'It is here'});
  await backend.settle();
  await business.run(resolveIncident, {incidentId});
  expect(await business.get('incidents', incidentId)).toMatchObject({
    status: 'resolved',
    missedCount: 3,
  });
  expect(await business.list('tickets', {where: {status: 'resolved'}})).toHaveLength(13);

  const silent = await business.addMember(await backend.createPerson(), ['tickets.edit']);
  expect((await refusalOf(silent.run(sendIncidentUpdate, {incidentId, text: 'Hello'}))).code).toBe(
    'forbidden',
  );
});

test("an incident's update skips an email address that has bounced", async () => {
  const {backend, business} = await testShop();
  const {id: contactId} = await addContact(business, {
    emails: ['old@example.test', 'new@example.test'],
    bouncedEmails: ['old@example.test'],
  });
  const {ticketId} = await business.run(createTicket, {contactId, subject: 'Late'});
  const {incidentId} = await business.run(createIncident, {name: 'Courier delay', ticketId});
  await business.run(sendIncidentUpdate, {incidentId, text: 'It arrives tomorrow'});
  await backend.settle();
  expect(await backend.standIns.mailTo('new@example.test')).toHaveLength(1);
});
