import {minutes} from '@domain/time/durations';
import {defineJob, schedule, unschedule, type JobDefinition} from '@server/core/jobs/defineJob';
import type {Scope, Unit} from '@server/core/store/Unit';
import {firstSlices} from './belongings';

const goOn = (scope: Scope, contactId: string) =>
  scope.transact(unit => deleteContact(unit, contactId));

export const deleteContactJob: JobDefinition<{contactId: string}> = defineJob({
  kind: 'contacts.delete',
  run: (scope, {contactId}) => goOn(scope, contactId),
});

/**
 * Deletes a slice of the contact's records, and goes on after the commit. The contact goes last:
 * a customer who writes again gets the same id, and must find nothing left under it.
 */
export async function deleteContact(unit: Unit, contactId: string): Promise<void> {
  const {store, now} = unit;
  const [contact, slices] = await Promise.all([
    store.contacts.get(contactId),
    firstSlices(unit, contactId),
  ]);
  if (!contact) {
    return;
  }
  slices.forEach(({table, rows}) => rows.forEach(row => table.remove(row)));
  if (slices.some(({hasMore}) => hasMore)) {
    schedule(unit, deleteContactJob, {contactId}, {key: contactId, at: now + minutes(1)});
    unit.afterCommit(scope => goOn(scope, contactId));
  } else {
    store.contacts.remove(contact);
    unschedule(unit, deleteContactJob, contactId);
  }
}
