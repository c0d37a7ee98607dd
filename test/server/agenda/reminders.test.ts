import {resendNotice, setAppointmentStatus} from '@domain/agenda/commands';
import {approve} from '@test/support/campaigns';
import {rosa} from '@test/support/customers';
import {clinic} from './clinic';

const reminders = ['email'];
const [booked, comingUp, inAnHour] = [
  'Your appointment is booked',
  'Your appointment is coming up',
  'Your appointment is in an hour',
];
const subjectsOf = async mails => (await mails()).map(({subject}) => subject);
const linkIn = mail => /http\S+/.exec(mail.text)[0];
const answerOn = async (link, answer) =>
  (await fetch(link, {method: 'POST', body: new URLSearchParams({answer})})).text();

test('an unconfirmed appointment gets a confirmation with a calendar file and both reminders', async () => {
  const {backend, book, waitUntil, mails} = await clinic();
  await book('2027-03-03T10:00', {reminders});
  await backend.settle();
  expect((await mails())[0].attachments[0]).toContain('DTSTART:20270303T150000Z');
  await waitUntil('2027-03-02T14:59Z');
  expect(await subjectsOf(mails)).toEqual([booked]);
  await waitUntil('2027-03-02T15:00Z');
  await waitUntil('2027-03-03T14:00Z');
  expect(await subjectsOf(mails)).toEqual([booked, comingUp, inAnHour]);
});

test('opening the link changes nothing; confirming on it drops the last reminder', async () => {
  const {backend, business, book, waitUntil, mails} = await clinic();
  const id = await book('2027-03-01T16:00', {reminders});
  await backend.settle();
  const link = linkIn((await mails())[0]);
  await fetch(`${link}?answer=confirm`);
  expect((await business.get('appointments', id)).status).toBe('booked');
  expect(await answerOn(link, 'confirm')).toContain('it is confirmed');
  await waitUntil('2027-03-01T20:30Z');
  expect(await subjectsOf(mails)).toEqual([booked]);
});

test('moving replaces the reminders, and old links say what happened', async () => {
  const {backend, business, book, waitUntil, mails} = await clinic();
  const appointmentId = await book('2027-03-03T10:00', {reminders});
  await backend.settle();
  await book('2027-03-05T10:00', {reminders, appointmentId});
  await waitUntil('2027-03-03T14:30Z');
  expect(await subjectsOf(mails)).toEqual([booked, 'Your appointment has moved']);
  const [oldLink, newLink] = (await mails()).map(linkIn);
  expect(await answerOn(oldLink, 'cancel')).toContain('has moved to Friday, 5 March');

  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await waitUntil('2027-03-05T14:30Z');
  expect(await subjectsOf(mails)).toEqual([
    booked,
    'Your appointment has moved',
    'Your appointment is cancelled',
  ]);
  expect(await answerOn(newLink, 'confirm')).toContain('is cancelled');
});

test.each([
  ['Europe/Madrid', '2027-03-28T10:00', '2027-03-27T08:00Z'],
  ['Europe/Madrid', '2027-10-31T10:00', '2027-10-30T09:00Z'],
  ['America/Santiago', '2027-04-04T10:00', '2027-04-03T14:00Z'],
  ['America/Santiago', '2027-09-05T10:00', '2027-09-04T13:00Z'],
])('across a clock change in %s, %s is recalled at %s', async (zone, start, due) => {
  const {book, waitUntil, mails} = await clinic(zone);
  await book(start, {reminders, despiteWarning: true});
  await waitUntil(Date.parse(due) - 60_000);
  expect(await subjectsOf(mails)).toEqual([booked]);
  await waitUntil(due);
  expect((await mails())[1].text).toContain('at 10:00');
});

test('a customer cancels with a WhatsApp button, and the agent is told', async () => {
  const {backend, business, whatsapp, book} = await clinic();
  await whatsapp.write(rosa, 'Tomorrow at ten, please');
  const id = await book('2027-03-02T10:00', {reminders: ['whatsapp', 'push']});
  await backend.settle();
  await whatsapp.write(rosa, (await whatsapp.received(rosa))[0].choices[1]);
  await backend.settle();
  expect(await business.get('appointments', id)).toMatchObject({
    status: 'cancelled',
    notices: [
      {kind: 'confirmation', channel: 'whatsapp', status: 'sent'},
      {kind: 'cancellation', channel: 'push'},
    ],
  });
  expect((await whatsapp.received(rosa)).map(({text}) => text)).toEqual([
    expect.stringContaining('You are booked'),
    expect.stringContaining('is cancelled'),
  ]);
});

test('the appointment shows who could not be reached', async () => {
  const {backend, business, book} = await clinic();
  const id = await book('2027-03-02T10:00', {reminders: ['whatsapp']});
  await backend.settle();
  expect((await business.get('appointments', id)).notices).toMatchObject([
    {status: 'failed', reason: 'needs-template'},
  ]);
  expect(await business.list('conversations')).toEqual([]);
});

test('outside the window an approved template carries the confirmation and its buttons', async () => {
  const shop = await clinic();
  const {backend, business, whatsapp, book} = shop;
  await approve(shop, 'confirmation');
  const id = await book('2027-03-02T10:00', {reminders: ['whatsapp']});
  await backend.settle();
  const [{request, choices}] = await whatsapp.received(rosa);
  expect(request.type).toBe('template');
  expect(choices.map(({label}) => label)).toEqual(['Confirm', 'Cancel']);
  await whatsapp.write(rosa, choices[0]);
  expect((await business.get('appointments', id)).status).toBe('confirmed');
});

test('a cancellation outside the reply window uses the cancellation template', async () => {
  const fixture = await clinic();
  const {backend, business, whatsapp, book} = fixture;
  await approve(fixture, 'cancellation');
  const appointmentId = await book('2027-03-02T10:00', {reminders: ['whatsapp']});
  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await backend.settle();
  expect(await whatsapp.received(rosa)).toMatchObject([
    {text: expect.stringMatching(/^Template appointment_cancellation/)},
  ]);
});

test('resending a failed confirmation twice delivers it once', async () => {
  const fixture = await clinic();
  const {backend, business, whatsapp, book} = fixture;
  const appointmentId = await book('2027-03-02T10:00', {reminders: ['whatsapp']});
  await backend.settle();
  await approve(fixture, 'confirmation');
  await business.run(resendNotice, {appointmentId});
  await backend.settle();
  await business.run(resendNotice, {appointmentId});
  await backend.settle();
  expect(await whatsapp.received(rosa)).toHaveLength(1);
});

test('a reassignment notifies the previous and the new agent', async () => {
  const {backend, business, book} = await clinic();
  const previousAgent = await business.addMember(await backend.createPerson(), 'agent');
  const newAgent = await business.addMember(await backend.createPerson(), 'agent');
  const appointmentId = await book('2027-03-02T10:00', {
    agentUid: previousAgent.uid,
    reminders: ['push'],
  });
  await backend.settle();
  await book('2027-03-02T10:00', {appointmentId, agentUid: newAgent.uid, reminders: ['push']});
  expect(await business.list('notifications')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({uid: previousAgent.uid, kind: 'appointment.reassignment'}),
      expect.objectContaining({uid: newAgent.uid, kind: 'appointment.confirmation'}),
    ]),
  );
});

test("a cancellation email links to the workspace's WhatsApp number", async () => {
  const {backend, business, book, mails} = await clinic();
  const appointmentId = await book('2027-03-02T10:00', {reminders});
  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await backend.settle();
  expect(linkIn((await mails()).at(-1))).toMatch(/^https:\/\/wa\.me\/\d+$/);
});
