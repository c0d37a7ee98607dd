import {setAppointmentStatus, startCalendarLink, unlinkCalendar} from '@domain/agenda/commands';
import {minutes} from '@domain/time/durations';
import {refusalOf} from '@test/support/testBackend';
import {clinic} from './clinic';

const meeting = (id, hour, more = {}) => ({
  id,
  start: {dateTime: `2027-03-02T${hour}:00:00-05:00`},
  end: {dateTime: `2027-03-02T${hour}:30:00-05:00`},
  ...more,
});

async function linkCalendar({backend, business}) {
  const {searchParams} = new URL((await business.run(startCalendarLink, {})).url);
  await fetch(
    `${searchParams.get('redirect_uri')}?code=dentist&state=${searchParams.get('state')}`,
    {method: 'POST'},
  );
  await backend.settle();
}

async function linkedClinic() {
  const shop = await clinic();
  const {backend, business} = shop;
  await linkCalendar(shop);
  const google = (method, path, body) =>
    backend.standIns.call(method, `/google/accounts/dentist${path}`, body);
  async function busyStartsAfterSync() {
    await backend.passTime(minutes(6));
    return (await business.list('calendarBlocks'))
      .map(({start}) => new Date(start).toISOString().slice(5, 16))
      .sort();
  }
  return {
    ...shop,
    google,
    busyStartsAfterSync,
    link: () => business.get('calendarLinks', business.uid),
  };
}

test('bookings, moves and cancellations go out, and do not come back as busy time', async () => {
  const {backend, business, book, google, busyStartsAfterSync} = await linkedClinic();
  const appointmentId = await book('2027-03-02T10:00');
  await backend.settle();
  await book('2027-03-02T11:00', {appointmentId});
  expect(await busyStartsAfterSync()).toEqual([]);
  expect(await google('GET', '/events')).toMatchObject([
    {summary: 'Rosa Quispe', start: {dateTime: '2027-03-02T16:00:00.000Z'}},
  ]);
  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await backend.settle();
  expect(await google('GET', '/events')).toEqual([]);
});

test('busy time comes in over several pages, without free or cancelled events', async () => {
  const {book, google, busyStartsAfterSync} = await linkedClinic();
  await google('POST', '/events', [
    meeting('a', 10),
    meeting('b', 11),
    meeting('free', 12, {transparency: 'transparent'}),
    {id: 'holiday', start: {date: '2027-03-04'}, end: {date: '2027-03-05'}},
    meeting('c', 13),
  ]);
  expect(await busyStartsAfterSync()).toEqual([
    '03-02T15:00',
    '03-02T16:00',
    '03-02T18:00',
    '03-04T05:00',
  ]);
  expect((await refusalOf(book('2027-03-04T10:00'))).code).toBe('agent-away');
  await book('2027-03-05T10:00');

  await google('POST', '/events', [{id: 'a', status: 'cancelled'}]);
  expect(await busyStartsAfterSync()).toEqual(['03-02T16:00', '03-02T18:00', '03-04T05:00']);
});

test('an expired sync token lists afresh, and unlinking clears the busy time', async () => {
  const {business, google, busyStartsAfterSync} = await linkedClinic();
  await google('POST', '/events', [meeting('gone', 10)]);
  await busyStartsAfterSync();
  await google('PATCH', '', {hasExpiredSyncToken: true, log: [meeting('new', 14)]});
  expect(await busyStartsAfterSync()).toEqual(['03-02T19:00']);
  await business.run(unlinkCalendar, {});
  expect(await busyStartsAfterSync()).toEqual([]);
});

test('an outage blocks no booking and heals by itself', async () => {
  const {backend, book, google, link} = await linkedClinic();
  await backend.standIns.inject({path: '/calendar/', status: 503, times: 100});
  await book('2027-03-02T10:00');
  await backend.passTime(minutes(6));
  expect((await link()).isFailing).toBe(true);
  await backend.standIns.clearFaults();
  await backend.passTime(minutes(6));
  expect((await link()).isFailing).toBe(false);
  expect(await google('GET', '/events')).toHaveLength(1);
});

test('revoked access stops the sync and tells the agent', async () => {
  const {backend, business, google, link} = await linkedClinic();
  await google('PATCH', '', {isRevoked: true});
  await backend.passTime(minutes(6));
  expect((await link()).status).toBe('revoked');
  expect(await business.list('notifications')).toMatchObject([{kind: 'calendarRevoked'}]);
});

test('the sync continues after a pull fails before it reaches Google', async () => {
  const {backend, google, busyStartsAfterSync} = await linkedClinic();
  await google('POST', '/events', [meeting('a', 10)]);
  jest.spyOn(backend.services.vault, 'open').mockImplementationOnce(() => {
    throw new Error('Transient read failure');
  });
  expect(await busyStartsAfterSync()).toEqual([]);
  expect(await busyStartsAfterSync()).toEqual(['03-02T15:00']);
});

test('relinking deletes the event of an appointment cancelled while unlinked', async () => {
  const {backend, business, book, google} = await linkedClinic();
  const appointmentId = await book('2027-03-02T10:00');
  await backend.settle();
  await business.run(unlinkCalendar, {});
  await business.run(setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await backend.settle();
  expect(await google('GET', '/events')).toHaveLength(1);
  await linkCalendar({backend, business});
  expect(await google('GET', '/events')).toEqual([]);
});
