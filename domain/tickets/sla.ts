import type {Instant} from '../kernel/fields';
import {hours} from '../time/durations';

export const priorities = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof priorities)[number];

export const targetHours: Record<Priority, number> = {urgent: 1, high: 4, normal: 24, low: 72};
const dueSoonPeriod = hours(1);

export interface SlaClock {
  priority: Priority;
  createdAt: Instant;
  dueAt: Instant;
  /** Once true, it stays true. */
  breached: boolean;
  /** Null while the ticket is neither resolved nor closed. */
  resolvedAt: Instant | null;
}

export const dueAtOf = ({createdAt, priority}: Pick<SlaClock, 'createdAt' | 'priority'>) =>
  createdAt + hours(targetHours[priority]);

/** True from the due instant, whether or not the server has recorded it yet. */
export const isBreached = ({breached, resolvedAt, dueAt}: SlaClock, now: Instant) =>
  breached || (resolvedAt ?? now) >= dueAt;

/** The clock after a change. A deadline that was already missed counts, even if the change moves it. */
export function slaAfter(
  before: SlaClock,
  {priority, isDone}: {priority: Priority; isDone: boolean},
  now: Instant,
): SlaClock {
  const {createdAt} = before;
  const moved = {
    priority,
    createdAt,
    dueAt: dueAtOf({createdAt, priority}),
    resolvedAt: isDone ? (before.resolvedAt ?? now) : null,
    breached: isBreached(before, now),
  };
  return {...moved, breached: isBreached(moved, now)};
}

/** An hour before the deadline, or a quarter of the target if that is less. */
export const warningAt = ({dueAt, priority}: SlaClock) =>
  dueAt - Math.min(dueSoonPeriod, hours(targetHours[priority]) / 4);

export const slaStates = ['breached', 'dueSoon', 'onTime', 'done'] as const;
export type SlaState = (typeof slaStates)[number];

export function slaStateOf(clock: SlaClock, now: Instant): SlaState {
  if (clock.resolvedAt !== null) {
    return 'done';
  }
  if (isBreached(clock, now)) {
    return 'breached';
  }
  return clock.dueAt - now <= dueSoonPeriod ? 'dueSoon' : 'onTime';
}

/** Sorts tickets into the order of `slaStates` at any time, so that one paged query lists every group. */
export function slaOrderOf({resolvedAt, breached, createdAt, dueAt}: SlaClock): number {
  if (resolvedAt !== null) {
    return Number.MAX_SAFE_INTEGER - resolvedAt;
  }
  return breached ? createdAt : dueAt;
}
