import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, shortName, wholeNumber, type Instant} from '../kernel/fields';
import {money} from '../money/fields';
import {mostMembers} from '../team/records';
import {localDate, localDateTime} from '../time/fields';
import {longestAppointmentMin, reminderChannels} from './appointment';

const durationMin = wholeNumber(5, longestAppointmentMin);
const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const booking = z.object({
  contactId: recordId,
  serviceId: recordId.nullable().default(null),
  agentUid: recordId,
  /** In the workspace's zone. */
  start: localDateTime,
  durationMin,
  reminders: z
    .array(z.enum(reminderChannels))
    .max(reminderChannels.length)
    .default([...reminderChannels]),
  note: optionalText(1000),
  /** Books although the agent is off work or busy in their own calendar. Never over an appointment. */
  despiteWarning: z.boolean().default(false),
});

export type Booking = z.output<typeof booking>;

/** Without an id it books; with one it changes or moves that appointment. */
export const saveAppointment = defineCommand({
  name: 'agenda.saveAppointment',
  permission: 'agenda.book',
  input: booking.extend({appointmentId: recordId.optional()}),
  result: returns<{appointmentId: string}>(),
});

export const setAppointmentStatus = defineCommand({
  name: 'agenda.setStatus',
  permission: 'agenda.book',
  input: z.object({
    appointmentId: recordId,
    status: z.enum(['confirmed', 'cancelled', 'done', 'no_show']),
  }),
});

/** Retries the latest notice on the channels where it failed. */
export const resendNotice = defineCommand({
  name: 'agenda.resendNotice',
  permission: 'agenda.book',
  input: z.object({appointmentId: recordId}),
});

export const findFreeSlots = defineCommand({
  name: 'agenda.findFreeSlots',
  permission: 'agenda.view',
  input: z.object({
    agentUid: recordId,
    durationMin,
    from: localDate,
    /** The appointment being moved, whose own time counts as free. */
    movingId: recordId.optional(),
  }),
  result: returns<{starts: Instant[]}>(),
});

export const saveService = defineCommand({
  name: 'agenda.saveService',
  permission: 'agenda.manage',
  input: z.object({
    serviceId: recordId.optional(),
    name: shortName,
    durationMin,
    price: money,
    agentUids: z.array(recordId).min(1).max(mostMembers),
  }),
  result: returns<{serviceId: string}>(),
});

export const deleteService = defineCommand({
  name: 'agenda.deleteService',
  permission: 'agenda.manage',
  input: z.object({serviceId: recordId}),
});

const shifts = z
  .array(z.object({weekday: wholeNumber(0, 6), from: timeOfDay, to: timeOfDay}))
  .max(28)
  .superRefine((all, context) =>
    all.forEach(({weekday, from, to}, index) => {
      if (to <= from) {
        context.addIssue({code: 'custom', message: 'ends-before-start', path: [index, 'to']});
      } else if (
        all
          .slice(0, index)
          .some(other => other.weekday === weekday && other.from < to && from < other.to)
      ) {
        context.addIssue({code: 'custom', message: 'shifts-overlap', path: [index, 'from']});
      }
    }),
  );

// Agents keep their own hours and time off; a colleague's needs `agenda.manage` as well.

export const setWorkingHours = defineCommand({
  name: 'agenda.setWorkingHours',
  permission: 'agenda.book',
  input: z.object({agentUid: recordId, shifts}),
});

export const addTimeOff = defineCommand({
  name: 'agenda.addTimeOff',
  permission: 'agenda.book',
  input: z
    .object({agentUid: recordId, start: localDateTime, end: localDateTime, note: optionalText(200)})
    .refine(({start, end}) => start < end, {message: 'ends-before-start', path: ['end']}),
});

export const removeTimeOff = defineCommand({
  name: 'agenda.removeTimeOff',
  permission: 'agenda.book',
  input: z.object({timeOffId: recordId}),
});

/** The address of Google's consent page, for the caller's own calendar. */
export const startCalendarLink = defineCommand({
  name: 'agenda.startCalendarLink',
  permission: 'agenda.book',
  input: z.object({}),
  result: returns<{url: string}>(),
});

export const syncCalendarNow = defineCommand({
  name: 'agenda.syncCalendar',
  permission: 'agenda.book',
  input: z.object({}),
});

export const unlinkCalendar = defineCommand({
  name: 'agenda.unlinkCalendar',
  permission: 'agenda.book',
  input: z.object({}),
});
