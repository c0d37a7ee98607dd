import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {
  allCollections,
  attributeToMember,
  messagingCollections,
  readFirstPages,
  type RecordPage,
} from './contactRecords';

function removeRecords(pages: RecordPage[]) {
  pages.forEach(({table, rows}) => rows.forEach(row => table.remove(row)));
}

/**
 * Removes one page of each collection per run, and the contact last: a customer who writes again
 * afterwards gets the same id, which must have no records left.
 */
export const deleteContactJob: JobDefinition<{contactId: string; uid: string}> = defineJob({
  kind: 'contacts.delete',
  run: (scope, {contactId, uid}) =>
    attributeToMember(scope, uid).transact(async unit => {
      const [contact, pages] = await Promise.all([
        unit.store.contacts.get(contactId),
        readFirstPages(unit, allCollections, contactId),
      ]);
      // A repeated run may find a new contact under the id.
      if (!contact?.isDeleting) {
        return;
      }
      removeRecords(pages);
      if (pages.some(({hasMore}) => hasMore)) {
        enqueue(unit, deleteContactJob, {contactId, uid});
      } else {
        unit.store.contacts.remove(contact);
      }
    }),
});

/** Hides the contact and stops all messages to it. `deleteContactJob` removes the rest. */
export async function deleteContact(unit: Unit, contactId: string): Promise<void> {
  const [contact, pages] = await Promise.all([
    unit.store.contacts.get(contactId),
    readFirstPages(unit, messagingCollections, contactId),
  ]);
  if (contact && !contact.isDeleting) {
    removeRecords(pages);
    unit.store.contacts.update(contact, {isDeleting: true});
    enqueue(unit, deleteContactJob, {contactId, uid: unit.actor.uid});
  }
}
