import isEqual from 'fast-deep-equal';
import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {LiveSource, rowOf, type SourceOptions} from './LiveSource';

interface Page {
  start: QueryConstraint[];
  /** By path, in order. */
  rows: Map<string, StoredRecord>;
  /** Missing until the page's first result. */
  snapshot?: QuerySnapshot;
  unsubscribe?(): void;
}

/**
 * A live list that grows by pages. Each page has its own listener: the last is bounded by a count,
 * and the others by their last row, so that no row slips between two pages.
 */
export class LivePages extends LiveSource {
  private pages: Page[] = [];

  constructor(
    options: SourceOptions,
    private readonly base: Query,
    private readonly pageSize: number,
  ) {
    super(options, options.copy.read(options.key));
  }

  readonly loadMore = () => {
    const page = this.pages.at(-1);
    const boundary: QueryDocumentSnapshot | undefined = page?.snapshot?.docs[this.pageSize - 1];
    if (page && boundary && !page.snapshot?.metadata.fromCache) {
      this.watch(page, endAt(boundary));
      this.addPage([startAfter(boundary)]);
    }
  };

  protected listen() {
    this.addPage([]);
  }

  protected unlisten() {
    this.pages.splice(0).forEach(page => page.unsubscribe?.());
  }

  private addPage(start: QueryConstraint[]) {
    const page = {start, rows: new Map()};
    this.pages.push(page);
    this.watch(page, limit(this.pageSize));
  }

  private watch(page: Page, end: QueryConstraint) {
    const stopEarlier = page.unsubscribe;
    page.unsubscribe = onSnapshot(
      query(this.base, ...page.start, end),
      {includeMetadataChanges: true},
      snapshot => this.fill(page, snapshot),
      this.fail,
    );
    // Only now, so that the new listener starts from the documents that the old one held.
    stopEarlier?.();
  }

  private fill(page: Page, snapshot: QuerySnapshot) {
    // Unchanged rows keep their identity, so that their components do not render again.
    const changed = new Set(snapshot.docChanges().map(({doc}) => doc.ref.path));
    const shown = new Map(this.getState().rows.map(row => [row.id, row]));
    const read = (doc: QueryDocumentSnapshot) => {
      const [row, known] = [rowOf(doc), shown.get(doc.id)];
      return known && isEqual(known, row) ? known : row;
    };
    page.snapshot = snapshot;
    page.rows = new Map(
      snapshot.docs.map(doc => [
        doc.ref.path,
        (!changed.has(doc.ref.path) && page.rows.get(doc.ref.path)) || read(doc),
      ]),
    );

    // A row that moves between pages is briefly in both; the page that just heard has it right.
    const rows = new Map([...this.pages, page].flatMap(each => [...each.rows]));
    const last = this.pages.at(-1)?.snapshot;
    this.receive([...rows.values()], {
      fromCache: this.pages[0]?.snapshot?.metadata.fromCache ?? true,
      hasMore: !last || last.size === this.pageSize,
    });
  }
}
