import pLimit from 'p-limit';
import type {ImportItem} from '@domain/imports/ImportFormat';
import type {Import, RowResult} from '@domain/imports/records';
import {countOutcomes, type PlannedRow} from '@domain/imports/report';
import {chunked} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import type {Scope, Unit} from '@server/core/store/Unit';
import {readUpload, type ImportKind, type StoreSlice} from './ImportKind';

const usualSliceSize = 200;
const slicesAtOnce = 4;
/** After this, what is left goes to a new job. */
const workingTime = seconds(40);
const progressInterval = seconds(0.5);

export async function resultsOf({store}: Unit, importId: string): Promise<RowResult[]> {
  const parts = await store.importParts.find({where: {importId}});
  return parts.flatMap(part => part.results).sort((a, b) => a.row - b.row);
}

async function note({store}: Unit, importId: string, patch: Partial<Import>) {
  store.imports.update(await store.imports.require(importId), patch);
}

async function commitSlice<Item>(
  unit: Unit,
  importId: string,
  slice: PlannedRow<Item>[],
  storeSlice: StoreSlice<Item>,
) {
  const id = `${importId}-${slice[0]?.result.row}`;
  const done = await unit.store.importParts.get(id);
  if (done) {
    return done.results;
  }
  const stored = (
    await storeSlice(
      unit,
      slice.flatMap(({item}) => (item ? [item] : [])),
    )
  ).values();
  const results = slice.map(({item, result}): RowResult => {
    const {outcome = 'skipped', reason} = (item && stored.next().value) || {};
    return {...result, outcome, reasons: reason ? [...result.reasons, reason] : result.reasons};
  });
  return unit.store.importParts.create({id, importId, results}).results;
}

/** Stores the rows that have no result yet, for as long as there is time, and gives all results. */
async function storeRemaining<Item extends ImportItem>(
  scope: Scope,
  kind: ImportKind<Item>,
  {id, fileId, choices}: Import,
) {
  const [{planned}, results] = await Promise.all([
    readUpload(scope, kind, {fileId, ...choices}),
    scope.batch(unit => resultsOf(unit, id)),
  ]);
  const doneRows = new Set(results.map(({row}) => row));
  const remaining = planned.filter(({result}) => !doneRows.has(result.row));
  const storeSlice = await kind.prepare(
    scope,
    remaining.flatMap(({item}) => (item ? [item] : [])),
  );

  const deadline = performance.now() + workingTime;
  let shownAt = 0;
  async function work(slice: PlannedRow<Item>[]) {
    if (performance.now() > deadline) {
      return;
    }
    results.push(...(await scope.batch(unit => commitSlice(unit, id, slice, storeSlice))));
    if (performance.now() > shownAt + progressInterval) {
      shownAt = performance.now();
      await scope.batch(unit => note(unit, id, {counts: countOutcomes(results)}));
    }
  }

  const limit = pLimit(slicesAtOnce);
  const slices = chunked(remaining, kind.sliceSize ?? usualSliceSize).map(slice =>
    limit(work, slice),
  );
  // No slice may still be writing when a failure hands the job back.
  await Promise.allSettled(slices);
  await Promise.all(slices);
  return {results, isDone: results.length >= planned.length};
}

/** What is imported is the doing of the member who started it, within their present role. */
async function asStarter(scope: Scope, uid: string): Promise<Scope> {
  const role = await scope.batch(async ({store}) => {
    const member = await store.members.get(uid);
    return member && store.roles.get(member.roleId);
  });
  return scope.as({kind: 'member', uid, permissions: role?.permissions ?? []});
}

export function importJob<Item extends ImportItem>(kind: ImportKind<Item>) {
  const job: JobDefinition<{importId: string}> = defineJob({
    kind: `${kind.definition.name}.import`,
    async run(scope, {importId}) {
      const record = await scope.batch(({store}) => store.imports.get(importId));
      if (record?.status !== 'running') {
        return;
      }
      try {
        const {results, isDone} = await storeRemaining(
          await asStarter(scope, record.startedByUid),
          kind,
          record,
        );
        await scope.batch(async unit => {
          await note(unit, importId, {
            counts: countOutcomes(results),
            status: isDone ? 'done' : 'running',
          });
          if (!isDone) {
            enqueue(unit, job, {importId});
          }
        });
      } catch (error) {
        if (scope.isLastAttempt || error instanceof Refusal) {
          await scope.batch(async unit =>
            note(unit, importId, {
              status: 'failed',
              counts: countOutcomes(await resultsOf(unit, importId)),
            }),
          );
        }
        throw error;
      }
    },
  });
  return job;
}
