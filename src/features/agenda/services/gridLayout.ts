import type {Appointment} from '@domain/agenda/appointment';
import {overlap, usualShifts, workingPeriods, type Period} from '@domain/agenda/availability';
import type {CalendarBlock, TimeOff, WorkingHours} from '@domain/agenda/records';
import type {Instant} from '@domain/kernel/fields';
import {periodOf} from '@domain/time/dateRanges';
import {wallClock, type LocalDate} from '@domain/time/zonedTime';

/** In minutes on the wall clock since midnight. */
export interface Span {
  from: number;
  to: number;
}

export interface ColumnKey {
  agentUid: string;
  date: LocalDate;
}

export interface AgendaRecords {
  appointments: readonly Appointment[];
  absences: readonly (TimeOff | CalendarBlock)[];
  hours: readonly WorkingHours[];
}

export type GridColumn = ReturnType<typeof layOutColumn>;

const wholeDay = 24 * 60;
const alwaysShown: Span = {from: 9 * 60, to: 18 * 60};

export function minuteOfDay(at: Instant, zone: string) {
  const clock = wallClock(at, zone);
  return clock.hour() * 60 + clock.minute();
}

export const clockText = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');

/** One agent's day, with everything in it placed by the wall clock. */
export function layOutColumn(
  {agentUid, date}: ColumnKey,
  {appointments, absences, hours}: AgendaRecords,
  zone: string,
) {
  const day = periodOf({from: date, to: date}, zone);
  const spanOf = ({start, end}: Period): Span => ({
    from: start <= day.start ? 0 : minuteOfDay(start, zone),
    to: end >= day.end ? wholeDay : minuteOfDay(end, zone),
  });
  const placed = <Item extends Period & {agentUid: string}>(items: readonly Item[]) =>
    items
      .filter(item => item.agentUid === agentUid && overlap(item, day))
      .map(item => ({...spanOf(item), item}));
  return {
    agentUid,
    date,
    working: workingPeriods(
      hours.find(({id}) => id === agentUid)?.shifts ?? usualShifts,
      date,
      zone,
    ).map(spanOf),
    appointments: placed(appointments.filter(({status}) => status !== 'cancelled')),
    absences: placed(absences),
  };
}

/** The whole hours that hold every shift and appointment. */
export function visibleSpan(columns: readonly GridColumn[]): Span {
  const spans = [
    alwaysShown,
    ...columns.flatMap(({working, appointments}) => [...working, ...appointments]),
  ];
  return {
    from: Math.floor(Math.min(...spans.map(({from}) => from)) / 60) * 60,
    to: Math.ceil(Math.max(...spans.map(({to}) => to)) / 60) * 60,
  };
}

export const stepsOf = ({from, to}: Span, step: number) =>
  Array.from({length: (to - from) / step}, (_, index) => from + index * step);

export type Lane = 'full' | 'left' | 'right';

/** A no-show releases its slot, so it shares the column's width with an appointment booked over it. */
export function getLane(appointment: Appointment, column: GridColumn): Lane {
  const isOverlapped = column.appointments.some(
    ({item}) => item.id !== appointment.id && overlap(item, appointment),
  );
  if (!isOverlapped) {
    return 'full';
  }
  return appointment.status === 'no_show' ? 'left' : 'right';
}
