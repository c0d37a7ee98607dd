import DataLoader from 'dataloader';
import type {DocumentSnapshot, Query, Timestamp, Transaction} from 'firebase-admin/firestore';
import {collectionPath, type CollectionName} from '@domain/collections';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import type {Services} from '../services';

/** One document as a unit of work found it, and as it will leave it. */
export interface Entry {
  collection: CollectionName;
  path: string;
  before: StoredRecord | null;
  after: StoredRecord | null;
  /** The version that was read. */
  updateTime?: Timestamp;
  /** Written without regard to what is there. */
  blind?: boolean;
}

export interface Amounts {
  [field: string]: number | Amounts;
}

export interface Increment {
  collection: CollectionName;
  path: string;
  amounts: Amounts;
  fields: object;
}

/** Remembers what one unit of work has read and what it means to write. Nothing is read twice. */
export class Ledger {
  readonly entries = new Map<string, Entry>();
  readonly increments = new Map<string, Increment>();
  /** Reads that start in the same tick travel as one request. */
  private readonly loader: DataLoader<string, DocumentSnapshot>;

  constructor(
    readonly services: Pick<Services, 'firestore' | 'documentLoader' | 'meter'>,
    readonly workspaceId: string,
    private transaction?: Transaction,
  ) {
    const {firestore, documentLoader, meter} = services;
    this.loader = new DataLoader(paths => {
      meter.read += paths.length;
      return this.transaction
        ? this.transaction.getAll(...paths.map(path => firestore.doc(path)))
        : Promise.all(paths.map(path => documentLoader.load(path)));
    });
  }

  /**
   * Work that failed may have branches that go on reading. For those the SDK would begin a new
   * transaction, which nobody would end and whose locks would hold up every writer.
   */
  leaveTransaction(): void {
    this.transaction = undefined;
  }

  pathOf(collection: CollectionName, id: string): string {
    if (id === '' || id.includes('/')) {
      throw new Error(`Not an id of ${collection}`);
    }
    return `${collectionPath(collection, this.workspaceId)}/${id}`;
  }

  async load(collection: CollectionName, id: string): Promise<Entry> {
    const path = this.pathOf(collection, id);
    return this.entries.get(path) ?? this.note(collection, await this.loader.load(path));
  }

  async run(collection: CollectionName, query: Query): Promise<Entry[]> {
    return (await this.fetch(query)).map(snapshot => this.note(collection, snapshot));
  }

  async ids(query: Query): Promise<string[]> {
    return (await this.fetch(query.select())).map(({id}) => id);
  }

  async count(query: Query): Promise<number> {
    const counting = query.count();
    const {count} = (
      await (this.transaction ? this.transaction.get(counting) : counting.get())
    ).data();
    this.services.meter.read += Math.max(1, Math.ceil(count / 1000));
    return count;
  }

  /** The entry for a document, starting from `before` if it has not been read. */
  entryFor(collection: CollectionName, id: string, before: StoredRecord | null): Entry {
    const path = this.pathOf(collection, id);
    const entry = this.entries.get(path) ?? {collection, path, before, after: before};
    this.entries.set(path, entry);
    return entry;
  }

  private async fetch(query: Query) {
    const {docs} = await (this.transaction ? this.transaction.get(query) : query.get());
    // Firestore bills a query that finds nothing as one read.
    this.services.meter.read += Math.max(1, docs.length);
    return docs;
  }

  private note(collection: CollectionName, snapshot: DocumentSnapshot): Entry {
    const known = this.entries.get(snapshot.ref.path);
    if (known) {
      return known;
    }
    const {purgeAt, ...fields} = snapshot.data() ?? {};
    const entry = this.entryFor(
      collection,
      snapshot.id,
      snapshot.exists ? {...fields, id: snapshot.id} : null,
    );
    entry.updateTime = snapshot.updateTime;
    return entry;
  }
}
