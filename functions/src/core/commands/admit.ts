import {LRUCache} from 'lru-cache';
import type {CommandAccess} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import type {Database} from '../store/Database';
import type {Actor, Scope} from '../store/Unit';

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!actor.permissions.includes(permission)) {
    throw new Refusal('forbidden');
  }
}

/** The role that each member had last time, so that it is fetched along with the member. */
const likelyRoles = new LRUCache<string, string>({max: 5000});

/** Read afresh for each request, so a changed role or a disabled member counts at once. */
export async function admit(
  database: Database,
  uid: string,
  workspaceId: string,
  access: CommandAccess,
): Promise<Scope> {
  const {workspaces, members, roles} = database.peek(workspaceId);
  const likelyRole = likelyRoles.get(uid);
  const [workspace, member] = await Promise.all([
    workspaces.get(workspaceId),
    members.get(uid),
    likelyRole && roles.get(likelyRole),
  ]);
  if (!workspace || workspace.deletedAt !== null || member?.status !== 'active') {
    throw new Refusal('forbidden');
  }
  likelyRoles.set(uid, member.roleId);
  const role = await roles.get(member.roleId);
  const actor: Actor = {kind: 'member', uid, permissions: role?.permissions ?? []};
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
