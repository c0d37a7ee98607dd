import type {DocumentSnapshot, FirestoreError} from 'firebase/firestore';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {seconds} from '@domain/time/durations';
import type {OfflineCopy} from './OfflineCopy';

/** `offline` means no connection and nothing cached, which is not the same as empty. */
export type LiveStatus = 'loading' | 'ready' | 'offline' | 'forbidden' | 'error';

export interface LiveState<Row> {
  status: LiveStatus;
  rows: readonly Row[];
  /** The rows have not been confirmed by the server. */
  isCached: boolean;
  hasMore: boolean;
}

export interface SourceOptions {
  key: string;
  path: string;
  copy: OfflineCopy;
  onIdle(): void;
}

/** A listener outlives its last screen this long, so going back and forth reads nothing again. */
const lingerTime = seconds(60);

export function rowOf(snapshot: DocumentSnapshot): StoredRecord {
  const {purgeAt, ...fields} = snapshot.data() ?? {};
  return {...fields, id: snapshot.id};
}

export const withoutRows = (status: LiveStatus): LiveState<never> => ({
  status,
  rows: [],
  isCached: false,
  hasMore: false,
});

/** A Firestore listener that any number of components share, backed by the offline copy. */
export abstract class LiveSource {
  private state: LiveState<StoredRecord>;
  private readonly subscribers = new Set<() => void>();
  private isListening = false;
  private hasSynced = false;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: SourceOptions,
    cachedRows: readonly StoredRecord[] | undefined,
  ) {
    this.state = cachedRows
      ? {status: 'ready', rows: cachedRows, isCached: true, hasMore: false}
      : withoutRows('loading');
  }

  protected abstract listen(): void;
  protected abstract unlisten(): void;

  readonly getState = () => this.state;

  readonly subscribe = (onChange: () => void) => {
    clearTimeout(this.idleTimer);
    this.subscribers.add(onChange);
    this.retry();
    return () => {
      this.subscribers.delete(onChange);
      if (this.subscribers.size === 0) {
        this.idleTimer = setTimeout(() => this.close(), lingerTime);
      }
    };
  };

  readonly retry = () => {
    if (!this.isListening) {
      this.isListening = true;
      this.listen();
    }
  };

  close(): void {
    clearTimeout(this.idleTimer);
    this.stop();
    this.options.onIdle();
  }

  protected receive(
    rows: readonly StoredRecord[],
    {fromCache, hasMore = false}: {fromCache: boolean; hasMore?: boolean},
  ) {
    const {copy, key, path} = this.options;
    this.hasSynced ||= !fromCache;
    if (this.hasSynced) {
      copy.save(key, path, rows);
      this.publish({status: 'ready', rows, isCached: fromCache, hasMore});
    } else if (this.state.status !== 'ready') {
      // Firestore's memory holds only what other listeners happen to share, so our copy comes first.
      this.publish({
        status: rows.length > 0 ? 'ready' : 'offline',
        rows,
        isCached: true,
        hasMore: false,
      });
    }
  }

  protected readonly fail = ({code, message}: FirestoreError) => {
    this.stop();
    if (code === 'permission-denied') {
      this.options.copy.forget(key => key === this.options.key);
    } else {
      console.error(message);
    }
    this.publish(withoutRows(code === 'permission-denied' ? 'forbidden' : 'error'));
  };

  private stop() {
    this.unlisten();
    this.isListening = false;
    this.hasSynced = false;
  }

  private publish(state: LiveState<StoredRecord>) {
    this.state = state;
    this.subscribers.forEach(onChange => onChange());
  }
}
