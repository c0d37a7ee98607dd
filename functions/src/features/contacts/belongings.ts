/** The records of every feature that declares `ofContact`, without knowing what they are. */
import {collectionNames, definitionOf, type CollectionName} from '@domain/collections';
import type {Table} from '@server/core/store/Table';
import type {Unit} from '@server/core/store/Unit';

interface Belonging {
  id: string;
  contactId: string;
  contactName?: string;
}

/** Records of one collection to a commit. */
const sliceSize = 100;

export const collectionsOfContact = collectionNames.filter(name => definitionOf(name).ofContact);

export const copiesName = (name: CollectionName) =>
  definitionOf(name).ofContact?.copiesName === true;

export async function sliceOf(
  {store}: Unit,
  name: CollectionName,
  contactId: string,
  afterId?: string,
) {
  const table = store[name] as unknown as Table<Belonging, Belonging>;
  const rows = await table.find({
    where: {contactId},
    limit: sliceSize,
    after: afterId ? {id: afterId} : null,
  });
  return {name, table, rows, hasMore: rows.length === sliceSize};
}

export const firstSlices = (unit: Unit, contactId: string) =>
  Promise.all(collectionsOfContact.map(name => sliceOf(unit, name, contactId)));
