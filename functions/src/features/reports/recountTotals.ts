/**
 * Rebuilds the report totals from the records, one job per step. A pass saves the revision of each
 * date, counts the records page by page into `recountedTotals`, and then replaces the totals of
 * every date whose revision is unchanged. Dates that changed meanwhile get another pass.
 */
import type {RowOf} from '@domain/collections';
import {unique} from '@domain/kernel/lists';
import {newId} from '@domain/kernel/newId';
import {contributionsOf, countedCollections, type Counted} from '@domain/reports/contributions';
import type {Recount} from '@domain/reports/records';
import {
  getDifferingDates,
  getRevisionsByDate,
  linesOf,
  Tally,
  type Line,
} from '@domain/reports/totals';
import {hours, minutes} from '@domain/time/durations';
import {defineJob, enqueue, schedule} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';

export const recountPageSize = 1000;
const recountId = 'current';

const getRetryDelay = (passCount: number) => Math.min(hours(6), minutes(5) * 6 ** (passCount - 1));

/** Supersedes any recount in progress, whose pending job no longer matches `stepId`. */
export function startRecount(unit: Unit): void {
  const stepId = newId();
  unit.store.recounts.overwrite({
    id: recountId,
    stepId,
    passCount: 0,
    startRevisions: {},
    pendingDates: null,
  });
  enqueue(unit, startPassJob, {stepId});
}

/** Returns null when the step `stepId` has already committed or was superseded. */
async function getRecountAtStep({store}: Unit, stepId: string) {
  const recount = await store.recounts.get(recountId);
  return recount?.stepId === stepId ? recount : null;
}

/** Marks the current step as done, in the same commit as its work. Returns the next step's id. */
function completeStep({store}: Unit, recount: Recount, patch: Partial<Recount> = {}) {
  return store.recounts.update(recount, {...patch, stepId: newId()}).stepId;
}

async function startPass(unit: Unit, recount: Recount): Promise<void> {
  const {store} = unit;
  const [totals, staleIds] = await Promise.all([
    store.totals.find(),
    store.recountedTotals.ids({}),
  ]);
  staleIds.forEach(id => store.recountedTotals.discard(id));
  const stepId = completeStep(unit, recount, {
    passCount: recount.passCount + 1,
    startRevisions: getRevisionsByDate(totals),
  });
  enqueue(unit, countPageJob, {stepId, collection: countedCollections[0], afterId: null});
}

interface PageCursor<Name extends Counted = Counted> {
  collection: Name;
  afterId: string | null;
}

async function countPage<Name extends Counted>(
  unit: Unit,
  recount: Recount,
  {collection, afterId}: PageCursor<Name>,
): Promise<void> {
  const {store, workspace} = unit;
  const rows = await store[collection].find({
    limit: recountPageSize,
    after: afterId === null ? null : ({id: afterId} as RowOf<Name>),
  });
  const tally = new Tally(workspace.timeZone);
  rows.forEach(row => tally.add(contributionsOf[collection](row)));
  const earlierTotals = await store.recountedTotals.getMany(tally.documents().map(({id}) => id));
  tally
    .addLines(linesOf(earlierTotals))
    .documents()
    .forEach(document => store.recountedTotals.overwrite(document));

  const stepId = completeStep(unit, recount);
  const lastRow = rows[recountPageSize - 1];
  const nextCollection = countedCollections[countedCollections.indexOf(collection) + 1];
  if (lastRow) {
    enqueue(unit, countPageJob, {stepId, collection, afterId: lastRow.id});
  } else if (nextCollection) {
    enqueue(unit, countPageJob, {stepId, collection: nextCollection, afterId: null});
  } else {
    enqueue(unit, finishPassJob, {stepId});
  }
}

async function finishPass(unit: Unit, recount: Recount): Promise<void> {
  const {store, workspace, now} = unit;
  const [current, recounted] = await Promise.all([
    store.totals.find(),
    store.recountedTotals.find(),
  ]);
  // The pass may or may not have read a concurrent change, so that date keeps its current totals.
  const revisions = getRevisionsByDate(current);
  const hasChanged = ({date}: Line) => revisions[date] !== recount.startRevisions[date];
  const corrected = new Tally(workspace.timeZone)
    .addLines(linesOf(current).filter(hasChanged))
    .addLines(linesOf(recounted).filter(line => !hasChanged(line)))
    .documents();
  for (const id of unique([...current, ...corrected].map(document => document.id))) {
    const days = corrected.find(document => document.id === id)?.days ?? {};
    store.totals.put(current.find(document => document.id === id) ?? null, {id, days});
  }
  recounted.forEach(document => store.recountedTotals.remove(document));

  // A date that an earlier pass corrected stays correct, so `pendingDates` only shrinks.
  const pendingDates = getDifferingDates(corrected, recounted, workspace.timeZone).filter(
    date => recount.pendingDates?.includes(date) ?? true,
  );
  if (pendingDates.length === 0) {
    store.recounts.remove(recount);
    return;
  }
  const stepId = completeStep(unit, recount, {pendingDates});
  const at = now + getRetryDelay(recount.passCount);
  schedule(unit, startPassJob, {stepId}, {key: recountId, at});
}

function defineStepJob<Payload extends {stepId: string}>(
  kind: string,
  unitType: 'batch' | 'transact',
  runStep: (unit: Unit, recount: Recount, payload: Payload) => Promise<void>,
) {
  return defineJob<Payload>({
    kind,
    run: (scope, payload) =>
      scope[unitType](async unit => {
        const recount = await getRecountAtStep(unit, payload.stepId);
        if (recount) {
          await runStep(unit, recount, payload);
        }
      }),
  });
}

const startPassJob = defineStepJob('reports.startPass', 'batch', startPass);
const countPageJob = defineStepJob<PageCursor & {stepId: string}>(
  'reports.countPage',
  'batch',
  countPage,
);
/** A transaction, because a batch would keep conflicting with increments to the current month. */
const finishPassJob = defineStepJob('reports.finishPass', 'transact', finishPass);

export const recountJobs = [startPassJob, countPageJob, finishPassJob];

/** Totals are keyed by local date, which depends on `timeZone`. */
export const recountOnTimeZoneChange = react('workspaces', ({before, after}, unit) => {
  if (before && after && before.timeZone !== after.timeZone) {
    startRecount(unit);
  }
});
