import type {Appointment} from '../agenda/appointment';
import type {Instant} from '../kernel/fields';
import {minutes} from '../time/durations';
import {wallClock} from '../time/zonedTime';
import type {Wait} from './records';

/** Nobody could get there in less. */
const shortestNotice = minutes(30);

/** Whether a start is one that this customer asked to hear about. The agent must be free too. */
export function suits(
  {partOfDay}: Wait,
  appointment: Appointment,
  start: Instant,
  now: Instant,
  zone: string,
): boolean {
  const part = wallClock(start, zone).hour() < 12 ? 'morning' : 'afternoon';
  return (
    start >= now + shortestNotice &&
    start < appointment.start &&
    (partOfDay === 'any' || partOfDay === part)
  );
}

export const offerChoiceId = (waitId: string, start: Instant) => `slot:${waitId}:${start}`;

export function readOfferChoice(choiceId = '') {
  const [, waitId, start] = /^slot:([A-Za-z0-9]+):(\d{1,14})$/.exec(choiceId) ?? [];
  return waitId ? {waitId, start: Number(start)} : null;
}
