/** Booking, moving and cancelling: the same for staff, the assistant and waiting lists. */
import {isPlanned, type Appointment} from '@domain/agenda/appointment';
import {isWithinHours} from '@domain/agenda/availability';
import type {Booking} from '@domain/agenda/commands';
import {contactLabel} from '@domain/contacts/records';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {toInstant} from '@domain/time/zonedTime';
import {formatsOf} from '@domain/workspace/formats';
import type {Unit} from '@server/core/store/Unit';
import {requireMemberWho} from '@server/core/team/members';
import {commitmentsOf, nextFreeSlots} from './freeTime';

/** The start of the booking, once it is certain that the agent can take it. */
async function reserve(
  unit: Unit,
  {agentUid, durationMin, despiteWarning, ...booking}: Booking,
  movingId?: string,
) {
  const {store, workspace, now} = unit;
  const start = toInstant(booking.start, workspace.timeZone);
  const period = {start, end: start + minutes(durationMin)};
  if (start + minutes(1) <= now) {
    throw new Refusal('start-in-past', {field: 'start'});
  }
  const [
    turn,
    {
      shifts,
      appointments: [inTheWay],
      absences,
    },
  ] = await Promise.all([
    store.agendaTurns.get(agentUid),
    commitmentsOf(unit, agentUid, period, movingId),
    requireMemberWho(unit, agentUid, 'agenda.book', 'agentUid'),
  ]);
  if (inTheWay) {
    const [next] = await nextFreeSlots(unit, {
      agentUid,
      durationMin,
      from: start,
      count: 1,
      movingId,
    });
    throw overlapRefusal(unit, inTheWay, next);
  }
  if (!despiteWarning && absences.length > 0) {
    throw new Refusal('agent-away');
  }
  if (!despiteWarning && !isWithinHours(shifts, period, workspace.timeZone)) {
    throw new Refusal('outside-hours');
  }
  store.agendaTurns.overwrite({id: agentUid, count: (turn?.count ?? 0) + 1});
  return start;
}

function overlapRefusal(
  {workspace}: Unit,
  {contactName, start, end}: Appointment,
  next: number | undefined,
) {
  const {time, weekdayAndDate} = formatsOf(workspace);
  const values = {name: contactName, from: time(start), to: time(end)};
  return next
    ? new Refusal('appointment-overlap', {
        field: 'start',
        values: {...values, next: `${weekdayAndDate(next)}, ${time(next)}`},
      })
    : new Refusal('appointment-overlap-none-free', {field: 'start', values});
}

async function describe(
  {store}: Unit,
  {contactId, serviceId, agentUid, durationMin, reminders, note}: Booking,
  earlier?: Appointment,
) {
  // An appointment keeps the name of a service that has since been deleted.
  const keepsService = earlier?.serviceId === serviceId;
  const [contact, service] = await Promise.all([
    store.contacts.require(contactId, 'contactId'),
    serviceId && !keepsService ? store.services.require(serviceId, 'serviceId') : null,
  ]);
  const serviceName = keepsService ? earlier.serviceName : (service?.name ?? '');
  return {
    contactId,
    contactName: contactLabel(contact),
    serviceId,
    serviceName,
    agentUid,
    durationMin,
    reminders: unique(reminders),
    note,
  };
}

/** Call within a transaction. */
export async function book(unit: Unit, booking: Booking): Promise<Appointment> {
  const [start, details] = await Promise.all([reserve(unit, booking), describe(unit, booking)]);
  return unit.store.appointments.create({
    ...details,
    start,
    status: 'booked',
    revision: 1,
    notices: [],
    externalCalendarId: null,
    bookedBy: unit.actor.uid,
    createdAt: unit.now,
  });
}

/** Changes an appointment. A new start has to be confirmed afresh. Call within a transaction. */
export async function rebook(
  unit: Unit,
  appointment: Appointment,
  changes: Pick<Booking, 'start'> & Partial<Booking>,
): Promise<Appointment> {
  if (!isPlanned(appointment)) {
    throw new Refusal('appointment-over');
  }
  const booking = {
    ...appointment,
    despiteWarning: false,
    ...changes,
    contactId: appointment.contactId,
  };
  const isMoved = toInstant(booking.start, unit.workspace.timeZone) !== appointment.start;
  const needsMoreTime =
    isMoved ||
    booking.agentUid !== appointment.agentUid ||
    booking.durationMin > appointment.durationMin;
  const [start, details] = await Promise.all([
    needsMoreTime ? reserve(unit, booking, appointment.id) : appointment.start,
    describe(unit, booking, appointment),
  ]);
  return unit.store.appointments.update(appointment, {
    ...details,
    start,
    ...(isMoved && {status: 'booked', revision: appointment.revision + 1}),
  });
}

export function setStatus(
  {store, now}: Unit,
  appointment: Appointment,
  status: Exclude<Appointment['status'], 'booked'>,
): Appointment {
  const isOutcome = status === 'done' || status === 'no_show';
  // A slot that was given up may have been taken since, so nothing returns from that.
  const isCorrection = appointment.status === 'done' && status === 'no_show';
  if (appointment.status !== status && !isPlanned(appointment) && !isCorrection) {
    throw new Refusal('appointment-over');
  }
  if (isOutcome && appointment.start > now) {
    throw new Refusal('appointment-not-started');
  }
  return store.appointments.update(appointment, {status});
}
