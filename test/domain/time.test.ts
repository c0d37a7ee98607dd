import fc from 'fast-check';
import {minutes} from '@domain/time/durations';
import {startOfDay, toInstant, toLocalDate, toLocalDateTime} from '@domain/time/zonedTime';

const zones = fc.constantFrom(
  'America/Lima',
  'America/Santiago',
  'Europe/Madrid',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
);
const wholeMinutes = fc
  .integer({min: Date.UTC(2020, 0) / minutes(1), max: Date.UTC(2035, 0) / minutes(1)})
  .map(minutes);

test.each([
  ['2027-03-14T09:00', 'America/Lima', '2027-03-14T14:00Z'],
  ['2027-03-14T09:00', 'America/New_York', '2027-03-14T13:00Z'],
  ['2027-01-01T00:00', 'Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['2027-10-31T02:30', 'Europe/Madrid', '2027-10-31T00:30Z'],
])('%s in %s is %s', (local, zone, utc) => {
  expect(toInstant(local, zone)).toBe(Date.parse(utc));
});

test.each([
  ['2027-03-28T02:30', 'Europe/Madrid', 'time-skipped'],
  ['2027-09-05T00:30', 'America/Santiago', 'time-skipped'],
  ['2027-02-30T10:00', 'UTC', 'invalid-date'],
  ['tomorrow', 'UTC', 'invalid-date'],
])('%s in %s is refused as %s', (local, zone, code) => {
  expect(() => toInstant(local, zone)).toThrow(code);
});

test('a day whose midnight is skipped starts at one', () => {
  expect(toLocalDateTime(startOfDay('2027-09-05', 'America/Santiago'), 'America/Santiago')).toBe(
    '2027-09-05T01:00',
  );
});

test('any instant reads back as the same wall-clock time, within the day that holds it', () => {
  fc.assert(
    fc.property(wholeMinutes, zones, (at, zone) => {
      const local = toLocalDateTime(at, zone);
      expect(toLocalDateTime(toInstant(local, zone), zone)).toBe(local);
      expect(toInstant(local, zone)).toBeLessThanOrEqual(at);
      expect(startOfDay(toLocalDate(at, zone), zone)).toBeLessThanOrEqual(at);
    }),
  );
});
