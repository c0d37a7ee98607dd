import type {CalendarCursor} from '@domain/agenda/records';
import {newId} from '@domain/kernel/newId';
import {days, minutes} from '@domain/time/durations';
import {
  SyncExpired,
  type CalendarAccess,
  type CalendarChanges,
  type OutsideCalendar,
} from '@server/core/calendar/OutsideCalendar';
import {defineJob, enqueue, schedule, type JobName} from '@server/core/jobs/defineJob';
import {reasonOf} from '@server/core/services';
import {pagesOf} from '@server/core/store/reading';
import {stableId} from '@server/core/store/stableId';
import type {Scope, Unit} from '@server/core/store/Unit';
import {withCalendar} from './withCalendar';

const pullInterval = minutes(5);

export const pullJob: JobName<{agentUid: string}> = {kind: 'calendar.pull'};

/** Forgets where the sync had got to, and lists the calendar afresh. */
export function startListing(unit: Unit, agentUid: string) {
  unit.store.calendarCursors.overwrite({
    id: agentUid,
    listing: newId(),
    since: unit.now - days(1),
    syncToken: null,
    pageToken: null,
  });
  enqueue(unit, pullJob, {agentUid});
}

/** Removes busy time that the current listing no longer has: all of it, once the link is gone. */
export const sweepBlocksJob = defineJob<{agentUid: string}>({
  kind: 'calendar.sweep',
  async run(scope, {agentUid}) {
    for await (const blocks of pagesOf(scope, 'calendarBlocks', {where: {agentUid}})) {
      await scope.batch(async ({store}) => {
        const cursor = await store.calendarCursors.get(agentUid);
        blocks
          .filter(({listing}) => listing !== cursor?.listing)
          .forEach(({id}) => store.calendarBlocks.discard(id));
      });
    }
  },
});

async function storePage(
  unit: Unit,
  asked: CalendarCursor,
  {events, pageToken, syncToken}: CalendarChanges,
) {
  const {store, workspace, now} = unit;
  const {id: agentUid, listing} = asked;
  const [cursor, link] = await Promise.all([
    store.calendarCursors.get(agentUid),
    store.calendarLinks.get(agentUid),
  ]);
  // Another pull got further while this one waited for its answer.
  if (
    !link ||
    cursor?.listing !== listing ||
    cursor.syncToken !== asked.syncToken ||
    cursor.pageToken !== asked.pageToken
  ) {
    return;
  }
  for (const {id: eventId, owner, busy} of events) {
    const id = stableId(agentUid, eventId);
    if (busy && owner !== workspace.id) {
      store.calendarBlocks.overwrite({...busy, id, agentUid, listing});
    } else {
      store.calendarBlocks.discard(id);
    }
  }
  store.calendarCursors.update(cursor, {pageToken, syncToken: syncToken ?? cursor.syncToken});
  if (pageToken) {
    enqueue(unit, pullJob, {agentUid});
    return;
  }
  store.calendarLinks.update(link, {isFailing: false, lastSuccessAt: now});
  if (!cursor.syncToken) {
    enqueue(unit, sweepBlocksJob, {agentUid});
  }
}

async function pullOnePage({batch}: Scope, access: CalendarAccess, agentUid: string) {
  const cursor = await batch(({store}) => store.calendarCursors.require(agentUid));
  const changes = await access
    .changesSince(cursor)
    .catch((error: unknown) => (error instanceof SyncExpired ? null : Promise.reject(error)));
  await batch(unit => (changes ? storePage(unit, cursor, changes) : startListing(unit, agentUid)));
}

async function scheduleNextPull(unit: Unit, agentUid: string): Promise<void> {
  const link = await unit.store.calendarLinks.get(agentUid);
  if (link?.status === 'connected') {
    schedule(unit, pullJob, {agentUid}, {key: agentUid, at: unit.now + pullInterval});
  }
}

export const pullBusyTimeJob = (calendar: OutsideCalendar | null) =>
  defineJob<{agentUid: string}>({
    kind: pullJob.kind,
    async run(scope, {agentUid}) {
      // An error here must fail the job, so that it is retried: no other timer continues the sync.
      await scope.batch(unit => scheduleNextPull(unit, agentUid));
      try {
        await withCalendar(scope, calendar, agentUid, access =>
          pullOnePage(scope, access, agentUid),
        );
      } catch (error) {
        scope.services.log.warn('calendar pull failed', {
          workspaceId: scope.workspace.id,
          reason: reasonOf(error),
        });
      }
    },
  });
