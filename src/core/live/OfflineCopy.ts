import {LRUCache} from 'lru-cache';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {PrefixedStorage, type StoredItems} from '../state/PrefixedStorage';

const mostResults = 150;
/** In characters. It leaves room for the reply queue within a browser's 5 MB. */
const mostSize = 1_500_000;
const mostRowsPerResult = 60;

interface Copy {
  /** The collection's path. */
  path: string;
  rows: readonly StoredRecord[];
  savedAt: number;
}

/** The latest results of recent queries, kept on the device: Firestore caches only in memory. */
export class OfflineCopy {
  private readonly storage = new PrefixedStorage<Copy>('copy');
  private readonly copies = new LRUCache<string, Copy>({
    max: mostResults,
    maxSize: mostSize,
    maxEntrySize: mostSize / 5,
    sizeCalculation: copy => JSON.stringify(copy).length,
    dispose: (_copy, key, reason) => reason !== 'set' && this.storage.remove(key),
  });

  constructor(stored: StoredItems) {
    this.storage
      .getEntries(stored)
      .sort(([, a], [, b]) => a.savedAt - b.savedAt)
      .forEach(([key, copy]) => this.copies.set(key, copy));
  }

  read(key: string): readonly StoredRecord[] | undefined {
    return this.copies.get(key)?.rows;
  }

  /** The newest copy of each of a collection's records, whether opened or only seen in a list. */
  rowsOf(path: string): Map<string, StoredRecord> {
    const oldestFirst = [...this.copies.values()]
      .filter(copy => copy.path === path)
      .sort((a, b) => a.savedAt - b.savedAt);
    return new Map(oldestFirst.flatMap(copy => copy.rows).map(row => [row.id, row]));
  }

  save(key: string, path: string, rows: readonly StoredRecord[]): void {
    const copy = {path, rows: rows.slice(0, mostRowsPerResult), savedAt: Date.now()};
    if (this.copies.set(key, copy).has(key)) {
      this.storage.put(key, copy);
    } else {
      this.storage.remove(key);
    }
  }

  forget(isGone: (key: string) => boolean): void {
    [...this.copies.keys()].filter(isGone).forEach(key => this.copies.delete(key));
  }
}
