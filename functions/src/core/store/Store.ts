import {collectionNames, type CollectionName, type DraftOf, type RowOf} from '@domain/collections';
import type {Ledger} from './Ledger';
import {Table} from './Table';

/** One workspace's collections, as a unit of work sees them. */
export type Store = {readonly [Name in CollectionName]: Table<RowOf<Name>, DraftOf<Name>>};

export function createStore(ledger: Ledger): Store {
  const tables: Record<string, unknown> = Object.fromEntries(
    collectionNames.map(name => [name, new Table(name, ledger)]),
  );
  return tables as Store;
}
