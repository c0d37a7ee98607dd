import {
  addTimeOff,
  findFreeSlots,
  setAppointmentStatus,
  setWorkingHours,
} from '@domain/agenda/commands';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {refusalOf} from '@test/support/testBackend';
import {clinic} from './clinic';

test('an overlap names what is in the way; back-to-back and a cancelled slot are free', async () => {
  const {business, book} = await clinic();
  const appointmentId = await book('2027-03-02T10:00');
  expect(await refusalOf(book('2027-03-02T10:15'))).toEqual({
    code: 'appointment-overlap',
    field: 'start',
    values: {name: 'Rosa Quispe', from: '10:00', to: '10:30', next: 'Tue 2 Mar, 10:30'},
  });
  await book('2027-03-02T09:30');
  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await book('2027-03-02T10:15');
  expect(
    (await refusalOf(business.run(setAppointmentStatus, {appointmentId, status: 'confirmed'})))
      .code,
  ).toBe('appointment-over');
});

test('ten simultaneous bookings of one slot accept one', async () => {
  const {business, book} = await clinic();
  const results = await Promise.allSettled(
    Array.from({length: 10}, () => book('2027-03-02T10:00')),
  );
  expect(results.map(result => result.reason?.code).filter(Boolean)).toEqual(
    Array(9).fill('appointment-overlap'),
  );
  expect(await business.list('appointments')).toHaveLength(1);
});

test('the past and skipped times are refused, and off hours only warn', async () => {
  const {book} = await clinic('Europe/Madrid');
  const despiteWarning = true;
  expect((await refusalOf(book('2027-03-01T09:00', {despiteWarning}))).code).toBe('start-in-past');
  expect((await refusalOf(book('2027-03-28T02:30', {despiteWarning}))).code).toBe('time-skipped');
  expect((await refusalOf(book('2027-03-02T17:45'))).code).toBe('outside-hours');
  await book('2027-03-02T17:45', {despiteWarning});
});

test('free slots follow split shifts, time off and bookings', async () => {
  const {business, book} = await clinic();
  const agentUid = business.uid;
  await business.run(setWorkingHours, {
    agentUid,
    shifts: [
      {weekday: 2, from: '09:00', to: '11:00'},
      {weekday: 2, from: '15:00', to: '17:00'},
    ],
  });
  await business.run(addTimeOff, {agentUid, start: '2027-03-02T15:00', end: '2027-03-02T16:00'});
  await book('2027-03-02T09:00', {durationMin: 45});
  const {starts} = await business.run(findFreeSlots, {
    agentUid,
    durationMin: 60,
    from: '2027-03-01',
  });
  expect(starts.slice(0, 4).map(start => toLocalDateTime(start, 'America/Lima'))).toEqual([
    '2027-03-02T09:45',
    '2027-03-02T10:00',
    '2027-03-02T16:00',
    '2027-03-09T09:00',
  ]);
});

test("an agent sets their own hours and not a colleague's", async () => {
  const {backend, business} = await clinic();
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  await agent.run(setWorkingHours, {agentUid: agent.uid, shifts: []});
  expect(
    (await refusalOf(agent.run(setWorkingHours, {agentUid: business.uid, shifts: []}))).code,
  ).toBe('forbidden');
});

test('an appointment in progress can be extended', async () => {
  const {backend, business, book} = await clinic();
  const appointmentId = await book('2027-03-01T10:00');
  backend.clock.set('2027-03-01T15:20Z');
  await book('2027-03-01T10:00', {appointmentId, durationMin: 60});
  expect((await business.get('appointments', appointmentId)).durationMin).toBe(60);
});

test('an appointment cannot be moved to a past start', async () => {
  const {book} = await clinic();
  const appointmentId = await book('2027-03-01T10:00');
  expect((await refusalOf(book('2027-02-26T10:00', {appointmentId}))).code).toBe('start-in-past');
});

test('findFreeSlots returns the whole day', async () => {
  const {business} = await clinic();
  const {starts} = await business.run(findFreeSlots, {
    agentUid: business.uid,
    durationMin: 30,
    from: '2027-03-02',
  });
  expect(starts).toHaveLength(18);
  expect(toLocalDateTime(starts.at(-1), 'America/Lima')).toBe('2027-03-02T17:30');
});

describe('a no-show', () => {
  async function createNoShow() {
    const {backend, business, book} = await clinic();
    const appointmentId = await book('2027-03-01T10:00', {durationMin: 60});
    backend.clock.set('2027-03-01T15:15Z');
    await business.run(setAppointmentStatus, {appointmentId, status: 'no_show'});
    return {business, book, appointmentId};
  }

  test('can be changed to done', async () => {
    const {business, appointmentId} = await createNoShow();
    await business.run(setAppointmentStatus, {appointmentId, status: 'done'});
    expect((await business.get('appointments', appointmentId)).status).toBe('done');
  });

  test('cannot be changed to done once its slot is rebooked', async () => {
    const {business, book, appointmentId} = await createNoShow();
    await book('2027-03-01T10:30');
    const refusal = await refusalOf(
      business.run(setAppointmentStatus, {appointmentId, status: 'done'}),
    );
    expect(refusal.code).toBe('appointment-slot-rebooked');
  });
});
