/** The limits on what the assistant does in the agenda, beyond those that hold for staff. */
import {isPlanned, reminderChannels, type Appointment} from '@domain/agenda/appointment';
import type {Service} from '@domain/agenda/records';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {toInstant, type LocalDateTime} from '@domain/time/zonedTime';
import type {Unit} from '@server/core/store/Unit';
import {membersWho} from '@server/core/team/members';
import {book, rebook} from '../../agenda/booking';

/** So that one visitor cannot fill the agenda. */
const mostUpcoming = 3;
const mostRead = 50;

export async function upcomingOf({store, now}: Unit, contactId: string): Promise<Appointment[]> {
  const found = await store.appointments.find({
    where: {contactId, start: {gt: now}},
    orderBy: 'start',
    limit: mostRead,
  });
  return found.filter(isPlanned);
}

/** Another customer's appointment is refused just like one that does not exist. */
export async function requireOwn(
  unit: Unit,
  contactId: string,
  appointmentId: string,
): Promise<Appointment> {
  const appointment = (await upcomingOf(unit, contactId)).find(({id}) => id === appointmentId);
  if (!appointment) {
    throw new Refusal('not-found');
  }
  return appointment;
}

export async function agentsFor(unit: Unit, {agentUids}: Service): Promise<string[]> {
  const able = await membersWho(unit, 'agenda.book');
  return agentUids.filter(agentUid => able.some(({uid}) => uid === agentUid));
}

function requireCustomerFree(others: Appointment[], start: number, durationMin: number) {
  if (others.some(other => other.start < start + minutes(durationMin) && start < other.end)) {
    throw new Refusal('customer-has-appointment');
  }
}

async function withFirstFree(
  agentUids: string[],
  attempt: (agentUid: string) => Promise<Appointment>,
) {
  for (const agentUid of agentUids) {
    try {
      return await attempt(agentUid);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  }
  throw new Refusal('time-not-free');
}

/** Asking again for the same booking gives the one that exists. */
export async function bookOwn(
  unit: Unit,
  contactId: string,
  {serviceId, start}: {serviceId: string; start: LocalDateTime},
): Promise<Appointment> {
  const [service, upcoming] = await Promise.all([
    unit.store.services.require(serviceId),
    upcomingOf(unit, contactId),
  ]);
  const {durationMin} = service;
  const at = toInstant(start, unit.workspace.timeZone);
  const same = upcoming.find(each => each.serviceId === serviceId && each.start === at);
  if (same) {
    return same;
  }
  if (upcoming.length >= mostUpcoming) {
    throw new Refusal('too-many', {values: {limit: mostUpcoming}});
  }
  requireCustomerFree(upcoming, at, durationMin);
  return withFirstFree(await agentsFor(unit, service), agentUid =>
    book(unit, {
      contactId,
      serviceId,
      agentUid,
      start,
      durationMin,
      reminders: [...reminderChannels],
      note: '',
      despiteWarning: false,
    }),
  );
}

/** It keeps its agent if they are free. */
export async function moveOwn(
  unit: Unit,
  contactId: string,
  {appointmentId, start}: {appointmentId: string; start: LocalDateTime},
): Promise<Appointment> {
  const appointment = await requireOwn(unit, contactId, appointmentId);
  const others = (await upcomingOf(unit, contactId)).filter(({id}) => id !== appointmentId);
  requireCustomerFree(others, toInstant(start, unit.workspace.timeZone), appointment.durationMin);
  const service = appointment.serviceId
    ? await unit.store.services.get(appointment.serviceId)
    : null;
  return withFirstFree([appointment.agentUid, ...(service?.agentUids ?? [])], agentUid =>
    rebook(unit, appointment, {start, agentUid}),
  );
}
