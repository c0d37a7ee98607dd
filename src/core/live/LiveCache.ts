import {
  collection,
  collectionGroup,
  doc,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {filtersOf, orderOf} from '@domain/kernel/query';
import {LiveDocument} from './LiveDocument';
import {LivePages} from './LivePages';
import type {LiveSource, SourceOptions} from './LiveSource';
import type {OfflineCopy} from './OfflineCopy';

export interface ListAddress {
  /** A collection's path; with `everywhere`, its name in any workspace. */
  path: string;
  everywhere?: boolean;
  where?: object;
  orderBy?: string;
  pageSize: number;
}

/** Hands out one shared listener for each query. Keys start with the reader's uid and the path. */
export class LiveCache {
  private readonly lists = new Map<string, LivePages>();
  private readonly records = new Map<string, LiveDocument>();

  constructor(
    private readonly firestore: Firestore,
    private readonly copy: OfflineCopy,
  ) {}

  list(uid: string, {path, everywhere, pageSize, ...asked}: ListAddress): LivePages {
    // A filter whose value is undefined is one that the user has not set.
    const filters = filtersOf(asked.where).filter(([, , value]) => value !== undefined);
    const key = `${uid}/${path}/${JSON.stringify([filters, asked.orderBy, pageSize])}`;
    return this.shared(this.lists, key, path, options => {
      const source = everywhere
        ? collectionGroup(this.firestore, path)
        : collection(this.firestore, path);
      const order = asked.orderBy ? [orderBy(...orderOf(asked.orderBy))] : [];
      return new LivePages(
        options,
        query(source, ...filters.map(filter => where(...filter)), ...order),
        pageSize,
      );
    });
  }

  record(uid: string, path: string, id: string, {canQuery = false} = {}): LiveDocument {
    return this.shared(
      this.records,
      `${uid}/${path}/${id}`,
      path,
      options => new LiveDocument(options, doc(this.firestore, path, id), canQuery),
    );
  }

  cachedRows(path: string): StoredRecord[] {
    return [...this.copy.rowsOf(path).values()];
  }

  /** Drops every listener and copy that is another person's, or of a workspace not listed. */
  keepOnly(uid: string | null, workspaceIds: readonly string[]): void {
    const isGone = (key: string) => {
      const [reader, root, workspaceId = ''] = key.split('/');
      return reader !== uid || (root === 'workspaces' && !workspaceIds.includes(workspaceId));
    };
    [...this.lists, ...this.records]
      .filter(([key]) => isGone(key))
      .forEach(([, source]) => source.close());
    this.copy.forget(isGone);
  }

  private shared<Source extends LiveSource>(
    sources: Map<string, Source>,
    key: string,
    path: string,
    create: (options: SourceOptions) => Source,
  ): Source {
    const source: Source =
      sources.get(key) ??
      create({
        key,
        path,
        copy: this.copy,
        onIdle: () => sources.get(key) === source && sources.delete(key),
      });
    sources.set(key, source);
    return source;
  }
}
