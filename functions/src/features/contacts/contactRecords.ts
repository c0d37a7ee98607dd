/** Generic access to the records of every collection that declares `ofContact`. */
import {collectionNames, definitionOf, type CollectionName} from '@domain/collections';
import type {Table} from '@server/core/store/Table';
import type {Scope, Unit} from '@server/core/store/Unit';

interface ContactRecord {
  id: string;
  contactId: string;
  contactName?: string;
}

/** Records per collection in one commit. */
const pageSize = 100;

export const allCollections = collectionNames.filter(name => definitionOf(name).ofContact);

/**
 * These route incoming messages or trigger outgoing ones, so a merge or a deletion updates them in
 * its own commit. A job updates the other collections.
 */
export const messagingCollections: readonly CollectionName[] = [
  'conversations',
  'appointments',
  'campaignRecipients',
  'waits',
];

export const copiesName = (name: CollectionName) =>
  definitionOf(name).ofContact?.copiesName === true;

export async function readRecordPage(
  {store}: Unit,
  name: CollectionName,
  contactId: string,
  afterId?: string,
) {
  const table = store[name] as unknown as Table<ContactRecord, ContactRecord>;
  const rows = await table.find({
    where: {contactId},
    limit: pageSize,
    after: afterId ? {id: afterId} : null,
  });
  return {name, table, rows, hasMore: rows.length === pageSize};
}

export type RecordPage = Awaited<ReturnType<typeof readRecordPage>>;

export const readFirstPages = (unit: Unit, names: readonly CollectionName[], contactId: string) =>
  Promise.all(names.map(name => readRecordPage(unit, name, contactId)));

/** Attributes a job's audit entries to the member `uid`. */
export const attributeToMember = (scope: Scope, uid: string) =>
  scope.as({kind: 'member', uid, permissions: []});
