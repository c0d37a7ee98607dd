/** Booking, moving and cancelling: the same for staff, the assistant and waiting lists. */
import {isPlanned, type Appointment} from '@domain/agenda/appointment';
import {isWithinHours, type Period} from '@domain/agenda/availability';
import type {Booking} from '@domain/agenda/commands';
import {contactLabel} from '@domain/contacts/records';
import type {Instant} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {toInstant} from '@domain/time/zonedTime';
import {formatsOf} from '@domain/workspace/formats';
import type {Unit} from '@server/core/store/Unit';
import {loadMembership} from '@server/core/team/loadMembership';
import {requireMemberWho} from '@server/core/team/members';
import {commitmentsOf, findNextSlots} from './freeTime';

/**
 * Loads every record that `booking` names by id in one request. A transaction's other reads wait
 * for its first, so the overlap queries then share the second round trip.
 */
export const prefetchBookingRecords = ({store}: Unit, {agentUid, contactId, serviceId}: Booking) =>
  Promise.all([
    store.agendaTurns.get(agentUid),
    store.workingHours.get(agentUid),
    loadMembership(store, agentUid),
    store.contacts.get(contactId),
    serviceId && store.services.get(serviceId),
  ]);

/** The current minute is accepted, because `start` has minute precision. */
function requireFutureStart({now}: Unit, start: Instant): void {
  if (start + minutes(1) <= now) {
    throw new Refusal('start-in-past', {field: 'start'});
  }
}

/** Locks the agent's agenda, and throws unless it is free. Appointment `movingId` is ignored. */
async function reserveSlot(
  unit: Unit,
  {agentUid, durationMin, despiteWarning}: Booking,
  start: Instant,
  movingId?: string,
): Promise<void> {
  const {store, workspace} = unit;
  const period: Period = {start, end: start + minutes(durationMin)};
  const [lock, {shifts, appointments, absences}] = await Promise.all([
    store.agendaTurns.get(agentUid),
    commitmentsOf(unit, agentUid, period, movingId),
    requireMemberWho(unit, agentUid, 'agenda.book', 'agentUid'),
  ]);
  const [conflict] = appointments;
  if (conflict) {
    const [nextFreeStart] = await findNextSlots(unit, {
      agentUid,
      durationMin,
      from: start,
      count: 1,
      movingId,
    });
    throw overlapRefusal(unit, conflict, nextFreeStart);
  }
  if (!despiteWarning && absences.length > 0) {
    throw new Refusal('agent-away');
  }
  if (!despiteWarning && !isWithinHours(shifts, period, workspace.timeZone)) {
    throw new Refusal('outside-hours');
  }
  store.agendaTurns.overwrite({id: agentUid, count: (lock?.count ?? 0) + 1});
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
  const start = toInstant(booking.start, unit.workspace.timeZone);
  requireFutureStart(unit, start);
  const [details] = await Promise.all([describe(unit, booking), reserveSlot(unit, booking, start)]);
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
  const start = toInstant(booking.start, unit.workspace.timeZone);
  const isMoved = start !== appointment.start;
  // An appointment in progress keeps its past start when it is extended or reassigned.
  if (isMoved) {
    requireFutureStart(unit, start);
  }
  const needsReservation =
    isMoved ||
    booking.agentUid !== appointment.agentUid ||
    booking.durationMin > appointment.durationMin;
  const [details] = await Promise.all([
    describe(unit, booking, appointment),
    needsReservation && reserveSlot(unit, booking, start, appointment.id),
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

/** Changes a no-show to done, unless the slot that it released has been booked since. */
export async function revertNoShow(unit: Unit, appointment: Appointment): Promise<void> {
  const {id, agentUid} = appointment;
  const [conflict] = (await commitmentsOf(unit, agentUid, appointment, id)).appointments;
  if (conflict) {
    throw new Refusal('appointment-slot-rebooked', {values: {name: conflict.contactName}});
  }
  unit.store.appointments.update(appointment, {status: 'done'});
}
