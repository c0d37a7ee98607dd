import type {Transaction} from 'firebase-admin/firestore';
import {recordId} from '@domain/kernel/fields';
import {groupBy} from '@domain/kernel/lists';
import type {Workspace} from '@domain/workspace/records';
import {reasonOf, type Services} from '../services';
import {retryOnConflict} from './conflicts';
import {runReactions, writeAuditEntries, type Reactions} from './consequences';
import {flush} from './flush';
import {Ledger} from './Ledger';
import {createStore, type Store} from './Store';
import type {Actor, Reaction, Scope, Unit, Work} from './Unit';

/** The one way into Firestore. Every write goes through a unit of work that it opens. */
export class Database {
  private readonly reactions: Reactions;

  constructor(
    readonly services: Services,
    reactions: readonly Reaction[],
  ) {
    this.reactions = groupBy(reactions, reaction => reaction.collection);
  }

  /** For reads before anyone is known to be acting. Without a workspace, for global collections. */
  peek(workspaceId = ''): Store {
    return createStore(new Ledger(this.services, workspaceId));
  }

  /** For bookkeeping about someone who has no workspace yet. Nothing reacts, and nothing is audited. */
  outsideWorkspaces(work: (store: Store) => Promise<void>): Promise<void> {
    return retryOnConflict('', async () => {
      const ledger = new Ledger(this.services, '');
      const batch = this.services.firestore.batch();
      await work(createStore(ledger));
      flush(ledger, batch, this.services.clock());
      await batch.commit();
    });
  }

  /** Null when there is no such workspace, or it has been deleted. */
  async open(workspaceId: string, actor: Actor): Promise<Scope | null> {
    const workspace = recordId.safeParse(workspaceId).success
      ? await this.peek().workspaces.get(workspaceId)
      : null;
    return workspace && workspace.deletedAt === null ? this.scope(workspace, actor) : null;
  }

  scope(workspace: Workspace, actor: Actor): Scope {
    const {firestore} = this.services;
    const scope: Scope = {
      workspace,
      actor,
      services: this.services,
      as: other => this.scope(workspace, other),
      batch: work => this.commit(scope, () => this.attempt(scope, work)),
      // The SDK waits a second or more before each retry, so conflicts are retried here instead.
      transact: work =>
        this.commit(scope, () =>
          firestore.runTransaction(transaction => this.attempt(scope, work, transaction), {
            maxAttempts: 1,
          }),
        ),
    };
    return scope;
  }

  private async attempt<Result>(
    {workspace, actor, services}: Scope,
    work: Work<Result>,
    transaction?: Transaction,
  ): Promise<Attempt<Result>> {
    const ledger = new Ledger(services, workspace.id, transaction);
    const followUps: Attempt<Result>['followUps'] = [];
    const unit: Unit = {
      workspace,
      actor,
      services,
      store: createStore(ledger),
      now: services.clock(),
      afterCommit: task => followUps.push(task),
    };
    let result: Result;
    try {
      result = await work(unit);
      await runReactions(ledger, unit, this.reactions);
    } finally {
      ledger.leaveTransaction();
    }
    writeAuditEntries(ledger, unit);

    const batch = services.firestore.batch();
    const written = flush(ledger, transaction ?? batch, unit.now);
    if (!transaction && written > 0) {
      await batch.commit();
    }
    return {result, written, followUps};
  }

  private async commit<Result>(
    scope: Scope,
    attempt: () => Promise<Attempt<Result>>,
  ): Promise<Result> {
    const {result, written, followUps} = await retryOnConflict(scope.workspace.id, attempt);
    this.services.meter.written += written;
    for (const followUp of followUps) {
      await followUp(scope).catch((error: unknown) =>
        this.services.log.error('follow-up failed', {
          workspaceId: scope.workspace.id,
          reason: reasonOf(error),
        }),
      );
    }
    return result;
  }
}

interface Attempt<Result> {
  result: Result;
  written: number;
  followUps: Parameters<Unit['afterCommit']>[0][];
}
