import isEqual from 'fast-deep-equal';
import {LRUCache} from 'lru-cache';
import type {Channel} from '@domain/channels/records';
import type {Workspace} from '@domain/workspace/records';
import {credentialsId} from '@server/core/channels/channelAccess';
import {readSecret} from '@server/core/secrets/storedSecrets';
import type {Database} from '@server/core/store/Database';
import {provided} from '@server/core/store/provided';
import {automatic, type Scope} from '@server/core/store/Unit';

interface HookAddress {
  workspaceId: string;
  channelId: string;
}

export interface Target {
  workspace: Workspace;
  channel: Channel;
  credentials: unknown;
}

/** Finds the workspace, channel and credentials that a webhook's address stands for. */
export class HookTargets {
  private readonly recent = new LRUCache<string, Target>({max: 500});

  constructor(private readonly database: Database) {}

  /**
   * Null when there is no such target. The work starts at once on the target as it last was, and
   * commits nothing until a fresh read has confirmed that; otherwise it runs again.
   */
  async workOn<Result>(
    address: HookAddress,
    work: (target: Target, scope: Scope) => Promise<Result>,
  ): Promise<Result | null> {
    const key = `${address.workspaceId}/${address.channelId}`;
    const assumed = this.recent.get(key);
    const reading = this.read(address);
    if (assumed) {
      const scope = this.scopeOf(assumed);
      const confirmation = reading.then(
        current => isEqual(current, assumed) || Promise.reject(new Outdated()),
      );
      try {
        return await provided(confirmation, () =>
          work(assumed, {
            ...scope,
            batch: step => scope.batch(unit => provided(confirmation, () => step(unit))),
          }),
        );
      } catch (error) {
        if (!(error instanceof Outdated)) {
          throw error;
        }
      }
    }
    const target = await reading;
    this.recent.set(key, target ?? undefined);
    return target && work(target, this.scopeOf(target));
  }

  private scopeOf({workspace}: Target) {
    return this.database.scope(workspace, automatic('customer'));
  }

  private async read({workspaceId, channelId}: HookAddress): Promise<Target | null> {
    const {services} = this.database;
    const store = this.database.peek(workspaceId);
    const [workspace, channel, credentials] = await Promise.all([
      store.workspaces.get(workspaceId),
      store.channels.get(channelId),
      readSecret({store, services, workspace: {id: workspaceId}}, credentialsId(channelId)),
    ]);
    return workspace?.deletedAt === null && channel && credentials
      ? {workspace, channel, credentials}
      : null;
  }
}

class Outdated extends Error {}
