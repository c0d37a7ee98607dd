import type {Instant} from '../kernel/fields';
import {minutes} from '../time/durations';
import {addDays, calendar, toInstantOrLater, toLocalDate, type LocalDate} from '../time/zonedTime';

/** From its start up to, and not including, its end. */
export interface Period {
  start: Instant;
  end: Instant;
}

export interface Shift {
  /** 0 is Sunday. */
  weekday: number;
  /** `09:00`. */
  from: string;
  to: string;
}

export const usualShifts: Shift[] = [1, 2, 3, 4, 5].map(weekday => ({
  weekday,
  from: '09:00',
  to: '18:00',
}));

const defaultBreak = {from: '13:00', to: '15:00'};

/** Adds a shift to `weekday`. A shift that spans `defaultBreak` is split around it. */
export function addShift(shifts: readonly Shift[], weekday: number): Shift[] {
  const dayShifts = shifts.filter(shift => shift.weekday === weekday);
  const spanning = dayShifts.find(({from, to}) => from < defaultBreak.from && to > defaultBreak.to);
  if (spanning) {
    return [
      ...shifts.filter(shift => shift !== spanning),
      {...spanning, to: defaultBreak.from},
      {...spanning, from: defaultBreak.to},
    ];
  }
  const hasMorningShift = dayShifts.some(({from}) => from < defaultBreak.from);
  const times = hasMorningShift
    ? {from: defaultBreak.to, to: '19:00'}
    : {from: '09:00', to: defaultBreak.from};
  return [...shifts, {weekday, ...times}];
}

/** Back-to-back periods do not overlap. */
export const overlap = (a: Period, b: Period) => a.start < b.end && b.start < a.end;

/** An agent's working periods on one day, in order. Shifts that touch are one period. */
export function workingPeriods(shifts: readonly Shift[], date: LocalDate, zone: string): Period[] {
  const weekday = calendar(date).day();
  const periods: Period[] = [];
  for (const {from, to} of shifts
    .filter(shift => shift.weekday === weekday)
    .sort((a, b) => a.from.localeCompare(b.from))) {
    const period = {
      start: toInstantOrLater(`${date}T${from}`, zone),
      end: toInstantOrLater(`${date}T${to}`, zone),
    };
    const earlier = periods.at(-1);
    if (earlier && earlier.end >= period.start) {
      earlier.end = Math.max(earlier.end, period.end);
    } else {
      periods.push(period);
    }
  }
  return periods;
}

export const isWithinHours = (shifts: readonly Shift[], {start, end}: Period, zone: string) =>
  workingPeriods(shifts, toLocalDate(start, zone), zone).some(
    period => period.start <= start && end <= period.end,
  );

interface SlotSearch {
  shifts: readonly Shift[];
  /** Appointments, time off and calendar events alike. */
  busy: readonly Period[];
  /** Slots start within this. */
  within: Period;
  durationMin: number;
  zone: string;
}

const slotStep = minutes(30);

/**
 * The starts at which an agent is free for the whole duration, in order: every half hour of a
 * shift, and the moment that anything busy ends, so that no gap is wasted.
 */
export function freeSlots({shifts, busy, within, durationMin, zone}: SlotSearch): Instant[] {
  const length = minutes(durationMin);
  const slots = new Set<Instant>();
  for (
    let date = toLocalDate(within.start, zone);
    date <= toLocalDate(within.end, zone);
    date = addDays(date, 1)
  ) {
    for (const period of workingPeriods(shifts, date, zone)) {
      const steps = Array.from(
        {length: Math.ceil((period.end - period.start) / slotStep)},
        (_, index) => period.start + index * slotStep,
      );
      [...steps, ...busy.map(({end}) => end)]
        .filter(
          start =>
            start >= Math.max(period.start, within.start) &&
            start < within.end &&
            start + length <= period.end,
        )
        .filter(start => !busy.some(taken => overlap(taken, {start, end: start + length})))
        .forEach(start => slots.add(start));
    }
  }
  return [...slots].sort((a, b) => a - b);
}
