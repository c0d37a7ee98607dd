import type {CollectionName} from '@domain/collections';
import {contactLabel} from '@domain/contacts/records';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import {react} from '@server/core/store/Unit';
import {allCollections, copiesName, readRecordPage} from './contactRecords';

interface Renaming {
  contactId: string;
  /** The cursor into a collection that has more pages. */
  rest?: {name: CollectionName; afterId?: string};
}

export const renameJob: JobDefinition<Renaming> = defineJob({
  kind: 'contacts.rename',
  run: (scope, {contactId, rest}) =>
    scope.transact(async unit => {
      const names = rest ? [rest.name] : allCollections.filter(copiesName);
      const [contact, ...pages] = await Promise.all([
        unit.store.contacts.get(contactId),
        ...names.map(name => readRecordPage(unit, name, contactId, rest?.afterId)),
      ]);
      if (!contact) {
        return;
      }
      for (const {name, table, rows, hasMore} of pages) {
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
