import type {AutomaticActor} from '@domain/audit/records';
import type {CollectionName, RowOf} from '@domain/collections';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import type {Instant} from '@domain/kernel/fields';
import type {Permission} from '@domain/team/permissions';
import type {Workspace} from '@domain/workspace/records';
import type {Services} from '../services';
import type {Store} from './Store';

export interface Actor {
  kind: 'member' | AutomaticActor;
  /** What the audit log shows: a member's uid, or else the kind. */
  uid: string;
  /** Empty for all but members. */
  permissions: readonly Permission[];
}

export const automatic = (kind: AutomaticActor): Actor => ({kind, uid: kind, permissions: []});

interface Acting {
  workspace: Workspace;
  actor: Actor;
  services: Services;
}

/**
 * Work that commits whole or not at all. It runs again after a conflict, so it touches nothing but
 * the store: calls to the outside go before it, after it or in `afterCommit`.
 */
export interface Unit extends Acting {
  store: Store;
  now: Instant;
  /** Runs once the commit has succeeded. A failure here is logged, and undoes nothing. */
  afterCommit(task: (scope: Scope) => Promise<unknown>): void;
}

export type Work<Result> = (unit: Unit) => Result | Promise<Result>;

/** Someone acting in one workspace, between units of work. */
export interface Scope extends Acting {
  /** Everything read, queries included, still holds at the commit. */
  transact<Result>(work: Work<Result>): Promise<Result>;
  /** Takes no locks: only the records that it writes are checked. For reading, and busy paths. */
  batch<Result>(work: Work<Result>): Promise<Result>;
  as(actor: Actor): Scope;
}

export interface Change<Row> {
  before: Row | null;
  after: Row | null;
}

export interface Reaction {
  collection: CollectionName;
  run(change: Change<StoredRecord>, unit: Unit): void | Promise<void>;
}

/** Adds to the commit whatever follows from a change, whichever feature made the change. */
export function react<Name extends CollectionName>(
  collection: Name,
  run: (change: Change<RowOf<Name>>, unit: Unit) => void | Promise<void>,
): Reaction {
  return {collection, run};
}
