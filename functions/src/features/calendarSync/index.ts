import * as commands from '@domain/agenda/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {hours} from '@domain/time/durations';
import type {OutsideCalendar} from '@server/core/calendar/OutsideCalendar';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {enqueue, unschedule} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {consentPath, consentRoutes, consentStates} from './consentPage';
import {pullBusyTimeJob, pullJob, sweepBlocksJob} from './pullBusyTime';
import {pushAppointmentJob, pushOnChange} from './pushAppointments';
import {tokenId} from './withCalendar';

async function unlink(unit: Unit, agentUid: string) {
  const {calendarLinks, calendarCursors, secrets} = unit.store;
  const link = await calendarLinks.get(agentUid);
  if (link) {
    calendarLinks.remove(link);
    calendarCursors.discard(agentUid);
    secrets.discard(tokenId(agentUid));
    unschedule(unit, pullJob, agentUid);
    enqueue(unit, sweepBlocksJob, {agentUid});
  }
}

const unlinkLeavers = react('members', async ({before, after}, unit) => {
  if (before?.status === 'active' && after?.status !== 'active') {
    await unlink(unit, before.uid);
  }
});

/** All calls to the calendar happen in jobs, so its being down never holds up a booking. */
export const calendarSyncFeature = (calendar: OutsideCalendar | null): Feature => ({
  name: 'calendarSync',
  commands: [
    handleInSteps(commands.startCalendarLink, async steps => {
      if (!calendar) {
        throw new Refusal('calendar-not-set-up');
      }
      const {publicUrl, clock} = steps.services;
      return {
        url: calendar.consentUrl(
          `${publicUrl}${consentPath}`,
          consentStates.tokenFor(steps, {uid: steps.actor.uid}, clock() + hours(1)),
        ),
      };
    }),
    handle(commands.syncCalendarNow, async unit =>
      enqueue(unit, pullJob, {agentUid: unit.actor.uid}),
    ),
    handle(commands.unlinkCalendar, unit => unlink(unit, unit.actor.uid)),
  ],
  jobs: [pushAppointmentJob(calendar), pullBusyTimeJob(calendar), sweepBlocksJob],
  reactions: [pushOnChange, unlinkLeavers],
  routes: (router, {database}) => calendar && consentRoutes(router, database, calendar),
});
