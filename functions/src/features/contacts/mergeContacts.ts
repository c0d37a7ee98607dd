import {filledIn} from '@domain/contacts/details';
import {contactLabel, type Contact} from '@domain/contacts/records';
import {minutes} from '@domain/time/durations';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import type {Scope, Unit} from '@server/core/store/Unit';
import {copiesName, firstSlices} from './belongings';
import {contactOrHeir} from './lookUp';

/** Gives a slice of a merged contact's records to its heir, and says whether more are left. */
async function handOverSlice(unit: Unit, mergedId: string): Promise<boolean> {
  const [heir, slices] = await Promise.all([
    contactOrHeir(unit, mergedId),
    firstSlices(unit, mergedId),
  ]);
  if (heir?.id === mergedId) {
    return false;
  }
  for (const {name, table, rows} of slices) {
    rows.forEach(row =>
      heir
        ? table.update(row, {
            contactId: heir.id,
            ...(copiesName(name) && {contactName: contactLabel(heir)}),
          })
        : table.remove(row),
    );
  }
  return slices.some(({hasMore}) => hasMore);
}

async function handOverRest(scope: Scope, {mergedId}: {mergedId: string}) {
  let hasMore: boolean;
  do {
    hasMore = await scope.transact(unit => handOverSlice(unit, mergedId));
  } while (hasMore);
}

export const finishMergeJob = defineJob({kind: 'contacts.finishMerge', run: handOverRest});

export async function mergeContacts(
  unit: Unit,
  kept: Contact,
  merged: Contact,
  prefersMerged = false,
): Promise<Contact> {
  const {store, now} = unit;
  const mergedId = merged.id;
  const {leadScore, leadReasons} = merged.leadScore > kept.leadScore ? merged : kept;
  const {source, createdAt} = merged.createdAt < kept.createdAt ? merged : kept;
  const contact = store.contacts.update(kept, {
    ...(prefersMerged ? filledIn(merged, kept) : filledIn(kept, merged)),
    leadScore,
    leadReasons,
    source,
    createdAt,
  });
  store.contacts.remove(merged);
  store.contactMerges.overwrite({id: mergedId, intoId: kept.id});

  // The timer finishes an interrupted merge, and catches what was being written during this one.
  schedule(unit, finishMergeJob, {mergedId}, {key: mergedId, at: now + minutes(1)});
  if (await handOverSlice(unit, mergedId)) {
    unit.afterCommit(scope => handOverRest(scope, {mergedId}));
  }
  return contact;
}
