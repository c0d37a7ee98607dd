import type * as commands from '@domain/contacts/commands';
import {mergeFields} from '@domain/contacts/mergeFields';
import {contactLabel, type Contact} from '@domain/contacts/records';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {defineJob, enqueue, schedule, type JobDefinition} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {prefetchSegments} from '../segments/membership';
import {
  allCollections,
  attributeToMember,
  copiesName,
  messagingCollections,
  readFirstPages,
  type RecordPage,
} from './contactRecords';
import {contactOrHeir} from './lookUp';

/** Removes the records instead when `target` has been deleted since the merge. */
function reassignRecords(pages: RecordPage[], target: Contact | null) {
  for (const {name, table, rows} of pages) {
    rows.forEach(row =>
      target
        ? table.update(row, {
            contactId: target.id,
            ...(copiesName(name) && {contactName: contactLabel(target)}),
          })
        : table.remove(row),
    );
  }
}

/** Reassigns one page of each collection per run. */
export const finishMergeJob: JobDefinition<{mergedId: string; uid: string}> = defineJob({
  kind: 'contacts.finishMerge',
  run: (scope, {mergedId, uid}) =>
    attributeToMember(scope, uid).transact(async unit => {
      const [target, pages] = await Promise.all([
        contactOrHeir(unit, mergedId),
        readFirstPages(unit, allCollections, mergedId),
      ]);
      // A new contact has reused `mergedId`, and these records are its own.
      if (target?.id === mergedId) {
        return;
      }
      reassignRecords(pages, target);
      if (pages.some(({hasMore}) => hasMore)) {
        enqueue(unit, finishMergeJob, {mergedId, uid});
      }
    }),
});

export async function mergeContacts(
  unit: Unit,
  {keptId, mergedId, prefersMerged}: ParsedInputOf<typeof commands.mergeContacts>,
): Promise<void> {
  const {store, actor, now} = unit;
  const [kept, merged, pages] = await Promise.all([
    store.contacts.require(keptId),
    store.contacts.require(mergedId),
    readFirstPages(unit, messagingCollections, mergedId),
    prefetchSegments(unit),
  ]);
  if (kept.isDeleting || merged.isDeleting) {
    throw new Refusal('not-found');
  }
  const fields = prefersMerged ? mergeFields(merged, kept) : mergeFields(kept, merged);
  reassignRecords(pages, store.contacts.update(kept, fields));
  store.contacts.remove(merged);
  store.contactMerges.overwrite({id: mergedId, intoId: keptId});

  const payload = {mergedId, uid: actor.uid};
  enqueue(unit, finishMergeJob, payload);
  // The second run catches records that lock-free units were writing during the merge.
  schedule(unit, finishMergeJob, payload, {key: mergedId, at: now + minutes(1)});
}
