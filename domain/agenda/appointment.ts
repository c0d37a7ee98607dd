import type {Instant} from '../kernel/fields';
import {hours} from '../time/durations';

export const reminderChannels = ['whatsapp', 'email', 'push'] as const;
export type ReminderChannel = (typeof reminderChannels)[number];

export const longestAppointmentMin = 12 * 60;

export type NoticeKind = 'confirmation' | 'dayBefore' | 'hourBefore' | 'cancellation';

/** One attempt to tell someone about an appointment. */
export interface AppointmentNotice {
  kind: NoticeKind;
  revision: number;
  channel: ReminderChannel;
  /** The message or mail that carries it. */
  carrierId: string | null;
  status: 'pending' | 'sent' | 'failed';
  /** A refusal code. */
  reason: string | null;
  at: Instant;
}

export interface Appointment {
  id: string;
  contactId: string;
  contactName: string;
  agentUid: string;
  serviceId: string | null;
  serviceName: string;
  start: Instant;
  durationMin: number;
  end: Instant;
  status: 'booked' | 'confirmed' | 'cancelled' | 'done' | 'no_show';
  reminders: ReminderChannel[];
  note: string;
  /** Rises each time that it moves, which is how an older link or reminder knows it is stale. */
  revision: number;
  notices: AppointmentNotice[];
  externalCalendarId: string | null;
  /** A member's uid, or the kind of automatic actor. */
  bookedBy: string;
  createdAt: Instant;
}

/** Still to happen, as far as anyone has said. */
export const isPlanned = ({status}: Pick<Appointment, 'status'>) =>
  status === 'booked' || status === 'confirmed';

export const takesItsSlot = ({status}: Pick<Appointment, 'status'>) =>
  status !== 'cancelled' && status !== 'no_show';

export const reminderLeadTimes = [
  ['dayBefore', hours(24)],
  ['hourBefore', hours(1)],
] as const;

type NoticeKey = Pick<AppointmentNotice, 'kind' | 'revision'>;

/** False once the appointment has started, moved, or left the status that `kind` is sent in. */
export function isNoticeCurrent(
  appointment: Appointment,
  {kind, revision}: NoticeKey,
  now: Instant,
): boolean {
  if (appointment.revision !== revision || appointment.start <= now) {
    return false;
  }
  switch (kind) {
    case 'cancellation':
      return appointment.status === 'cancelled';
    case 'hourBefore':
      return appointment.status === 'booked';
    default:
      return isPlanned(appointment);
  }
}

/** The attempts to deliver one notice: at most one per channel. */
export const getAttempts = ({notices}: Appointment, {kind, revision}: NoticeKey) =>
  notices.filter(notice => notice.kind === kind && notice.revision === revision);

/** Whether the notice is sent, or still pending, on a channel that goes to the customer. */
export const isCustomerReached = (appointment: Appointment, key: NoticeKey) =>
  getAttempts(appointment, key).some(
    ({channel, status}) => channel !== 'push' && status !== 'failed',
  );

/**
 * The failed attempts of the latest notice, when it is current and reached the customer on no
 * channel. An attempt with an unknown outcome is excluded, because it may have been delivered.
 */
export function getRetryableAttempts(appointment: Appointment, now: Instant): AppointmentNotice[] {
  const latest = appointment.notices.at(-1);
  if (
    !latest ||
    !isNoticeCurrent(appointment, latest, now) ||
    isCustomerReached(appointment, latest)
  ) {
    return [];
  }
  return getAttempts(appointment, latest).filter(
    ({status, reason}) => status === 'failed' && reason !== 'outcome-unknown',
  );
}

export type Standing = 'booked' | 'confirmed' | 'cancelled' | 'moved' | 'past';

/** How an appointment stands for a customer who holds a link or button from this revision. */
export function standingOf(appointment: Appointment, revision: number, now: Instant): Standing {
  const {status, start} = appointment;
  if (status === 'cancelled') {
    return status;
  }
  if (appointment.revision !== revision) {
    return 'moved';
  }
  return (status === 'booked' || status === 'confirmed') && start > now ? status : 'past';
}
