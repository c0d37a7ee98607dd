/**
 * The only module that knows time zones. On Hermes, dayjs's `.tz()` and `formatToParts` are
 * unreliable, so a zone's offset is read from plain formatted text and the rest is UTC arithmetic.
 */
import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {LRUCache} from 'lru-cache';
import type {Instant} from '../kernel/fields';
import {Refusal} from '../kernel/Refusal';
import {days, minutes} from './durations';

dayjs.extend(utc);

/** A calendar day, `2027-03-14`. */
export type LocalDate = string;
/** A wall-clock time, `2027-03-14T09:00`. */
export type LocalDateTime = string;

const dateFormat = 'YYYY-MM-DD';
const dateTimeFormat = 'YYYY-MM-DDTHH:mm';
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

function lookUpOffset(wholeMinute: Instant, zone: string): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = (
    formatterFor(zone).format(wholeMinute).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines write midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
}

/** Clocks change only on a quarter of an hour, and looking that up is slow, above all on Hermes. */
const offsetsByQuarter = new LRUCache<string, number>({max: 2000});

/** Milliseconds that the zone's clocks are ahead of UTC at this instant. */
function offsetAt(at: Instant, zone: string): number {
  const quarter = Math.floor(at / minutes(15)) * minutes(15);
  const offset = offsetsByQuarter.get(zone + quarter) ?? lookUpOffset(quarter, zone);
  offsetsByQuarter.set(zone + quarter, offset);
  return offset;
}

/** What the zone's clocks read at this instant, for formatting and calendar arithmetic. */
export const wallClock = (at: Instant, zone: string): Dayjs => dayjs.utc(at + offsetAt(at, zone));

/** A local date or time as a zoneless dayjs value. */
export const calendar = (local: LocalDate | LocalDateTime): Dayjs => dayjs.utc(local);

export const dateOf = (clock: Dayjs): LocalDate => clock.format(dateFormat);
export const toLocalDate = (at: Instant, zone: string) => dateOf(wallClock(at, zone));
export const toLocalDateTime = (at: Instant, zone: string): LocalDateTime =>
  wallClock(at, zone).format(dateTimeFormat);
export const addDays = (date: LocalDate, count: number) => dateOf(calendar(date).add(count, 'day'));

/** The Monday of the date's week. */
export const startOfWeek = (date: LocalDate) => addDays(date, -((calendar(date).day() + 6) % 7));

const readsBackAs = (text: string, format: string) =>
  /^\d{4}-/.test(text) && calendar(text).format(format) === text;
export const isLocalDate = (text: string) => readsBackAs(text, dateFormat);
export const isLocalDateTime = (text: string) => readsBackAs(text, dateTimeFormat);

/** The instants that a wall-clock time would be under the offsets before and after that day. */
function readingsOf(local: LocalDateTime, zone: string) {
  const wall = calendar(local).valueOf();
  const earlier = wall - offsetAt(wall - days(1), zone);
  const later = wall - offsetAt(wall + days(1), zone);
  return {exact: [earlier, later].find(at => at + offsetAt(at, zone) === wall), afterGap: earlier};
}

/** A time that occurs twice gives its first occurrence. One that a clock change skips is refused. */
export function toInstant(local: LocalDateTime, zone: string): Instant {
  if (!isLocalDateTime(local)) {
    throw new Refusal('invalid-date');
  }
  const {exact} = readingsOf(local, zone);
  if (exact === undefined) {
    throw new Refusal('time-skipped');
  }
  return exact;
}

/** For boundaries such as opening hours: a skipped time moves forward with the clocks. */
export function toInstantOrLater(local: LocalDateTime, zone: string): Instant {
  const {exact, afterGap} = readingsOf(local, zone);
  return exact ?? afterGap;
}

export const startOfDay = (date: LocalDate, zone: string) =>
  toInstantOrLater(`${date}T00:00`, zone);
