import type {CollectionName} from '@domain/collections';
import {contactLabel} from '@domain/contacts/records';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import {react} from '@server/core/store/Unit';
import {collectionsOfContact, copiesName, sliceOf} from './belongings';

interface Renaming {
  contactId: string;
  /** Where to go on, in a collection that one slice did not finish. */
  rest?: {name: CollectionName; afterId?: string};
}

export const renameJob: JobDefinition<Renaming> = defineJob({
  kind: 'contacts.rename',
  run: (scope, {contactId, rest}) =>
    scope.transact(async unit => {
      const names = rest ? [rest.name] : collectionsOfContact.filter(copiesName);
      const [contact, ...slices] = await Promise.all([
        unit.store.contacts.get(contactId),
        ...names.map(name => sliceOf(unit, name, contactId, rest?.afterId)),
      ]);
      if (!contact) {
        return;
      }
      for (const {name, table, rows, hasMore} of slices) {
        rows.forEach(row => table.update(row, {contactName: contactLabel(contact)}));
        if (hasMore) {
          enqueue(unit, renameJob, {contactId, rest: {name, afterId: rows.at(-1)?.id}});
        }
      }
    }),
});

export const followRenames = react('contacts', ({before, after}, unit) => {
  if (before && after && contactLabel(before) !== contactLabel(after)) {
    enqueue(unit, renameJob, {contactId: after.id});
  }
});
