import type {CommandAccess} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import type {Database} from '../store/Database';
import type {Actor, Scope} from '../store/Unit';
import {loadMembership} from '../team/loadMembership';

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!actor.permissions.includes(permission)) {
    throw new Refusal('forbidden');
  }
}

/** Read afresh for each request, so a changed role or a disabled member counts at once. */
export async function admit(
  database: Database,
  uid: string,
  workspaceId: string,
  access: CommandAccess,
): Promise<Scope> {
  const store = database.peek(workspaceId);
  const [workspace, membership] = await Promise.all([
    store.workspaces.get(workspaceId),
    loadMembership(store, uid),
  ]);
  if (!workspace || workspace.deletedAt !== null || !membership) {
    throw new Refusal('forbidden');
  }
  const actor: Actor = {kind: 'member', uid, permissions: membership.permissions};
  if (access !== 'member' && access !== 'signed-in') {
    requirePermission(actor, access);
  }
  return database.scope(workspace, actor);
}

/** A deleted account's token stays valid for up to an hour. */
export async function requireAccount({services}: Database, uid: string): Promise<void> {
  await services.auth.getUser(uid).catch((error: unknown) => {
    throw Object(error).code === 'auth/user-not-found' ? new Refusal('signed-out') : error;
  });
}
