import isEqual from 'fast-deep-equal';
import type {Appointment} from '@domain/agenda/appointment';
import {isPresent, unique} from '@domain/kernel/lists';
import type {OutsideCalendar} from '@server/core/calendar/OutsideCalendar';
import {defineJob, enqueue, type JobName} from '@server/core/jobs/defineJob';
import {stableId} from '@server/core/store/stableId';
import {react} from '@server/core/store/Unit';
import {withCalendar} from './withCalendar';

interface Push {
  appointmentId: string;
  agentUid: string;
}

export const pushJob: JobName<Push> = {kind: 'calendar.push'};

/** What this agent's calendar should show of the appointment, if anything. */
function eventOf(appointment: Appointment | null, agentUid: string) {
  if (appointment?.agentUid !== agentUid || appointment.status === 'cancelled') {
    return null;
  }
  const {serviceName, contactName, start, end} = appointment;
  return {title: [serviceName, contactName].filter(Boolean).join(' · '), start, end};
}

export const pushOnChange = react('appointments', ({before, after}, unit) => {
  const appointmentId = (after ?? before)?.id;
  if (appointmentId && unit.workspace.uses.includes('calendar')) {
    unique([before?.agentUid, after?.agentUid].filter(isPresent))
      .filter(agentUid => !isEqual(eventOf(before, agentUid), eventOf(after, agentUid)))
      .forEach(agentUid => enqueue(unit, pushJob, {appointmentId, agentUid}));
  }
});

export const pushAppointmentJob = (calendar: OutsideCalendar | null) =>
  defineJob<Push>({
    kind: pushJob.kind,
    attempts: 10,
    run: (scope, {appointmentId, agentUid}) =>
      withCalendar(scope, calendar, agentUid, async access => {
        const owner = scope.workspace.id;
        // Hexadecimal, which Google accepts as an event's id.
        const id = stableId(owner, appointmentId);
        const event = eventOf(
          await scope.batch(({store}) => store.appointments.get(appointmentId)),
          agentUid,
        );
        await (event ? access.put({...event, id, owner}) : access.remove(id));

        await scope.batch(async unit => {
          const latest = await unit.store.appointments.get(appointmentId);
          if (!isEqual(eventOf(latest, agentUid), event)) {
            // It changed meanwhile, and that change's own push may have landed before this one.
            enqueue(unit, pushJob, {appointmentId, agentUid});
          } else if (latest?.agentUid === agentUid) {
            unit.store.appointments.update(latest, {externalCalendarId: event && id});
          }
        });
      }),
  });
