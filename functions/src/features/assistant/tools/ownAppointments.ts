/** The limits on what the assistant does in the agenda, beyond those that hold for staff. */
import {isPlanned, reminderChannels, type Appointment} from '@domain/agenda/appointment';
import type {Service} from '@domain/agenda/records';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import type {Member} from '@domain/team/records';
import {minutes} from '@domain/time/durations';
import {toInstant, type LocalDateTime} from '@domain/time/zonedTime';
import type {Unit} from '@server/core/store/Unit';
import {membersWho} from '@server/core/team/members';
import {book, rebook} from '../../agenda/booking';

/** So that one visitor cannot fill the agenda. */
const maxUpcomingCount = 3;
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

/** The bookable members who provide `service`. With `agentName`, only those of that name. */
export async function getProviders(
  unit: Unit,
  service: Service,
  agentName?: string | null,
): Promise<Member[]> {
  const bookable = await membersWho(unit, 'agenda.book');
  const providers = service.agentUids
    .flatMap(agentUid => bookable.find(({uid}) => uid === agentUid) ?? [])
    .filter(({displayName}) => !agentName || fold(displayName) === fold(agentName));
  if (agentName && providers.length === 0) {
    throw new Refusal('member-unavailable');
  }
  return providers;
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

/** Idempotent: returns the existing appointment for the same `serviceId` and `start`. */
export async function bookOwn(
  unit: Unit,
  contactId: string,
  {
    serviceId,
    start,
    agentName,
  }: {serviceId: string; start: LocalDateTime; agentName?: string | null},
): Promise<Appointment> {
  const [service, upcoming] = await Promise.all([
    unit.store.services.require(serviceId),
    upcomingOf(unit, contactId),
  ]);
  const {durationMin} = service;
  const startInstant = toInstant(start, unit.workspace.timeZone);
  const existing = upcoming.find(
    each => each.serviceId === serviceId && each.start === startInstant,
  );
  if (existing) {
    return existing;
  }
  if (upcoming.length >= maxUpcomingCount) {
    throw new Refusal('too-many', {values: {limit: maxUpcomingCount}});
  }
  requireCustomerFree(upcoming, startInstant, durationMin);
  const providerUids = (await getProviders(unit, service, agentName)).map(({uid}) => uid);
  return withFirstFree(providerUids, agentUid =>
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
