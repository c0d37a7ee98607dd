import {LRUCache} from 'lru-cache';
import type {Permission} from '@domain/team/permissions';
import type {Member} from '@domain/team/records';
import type {Store} from '../store/Store';

/** A prefetch hint only: the role that counts is always the one on the member document. */
const lastRoleIdByUid = new LRUCache<string, string>({max: 5000});

/** Loads an active member and their permissions, normally in one request. Null if `uid` is not active. */
export async function loadMembership(
  {members, roles}: Store,
  uid: string,
): Promise<{member: Member; permissions: readonly Permission[]} | null> {
  const lastRoleId = lastRoleIdByUid.get(uid);
  const [member] = await Promise.all([members.get(uid), lastRoleId && roles.get(lastRoleId)]);
  if (member?.status !== 'active') {
    return null;
  }
  lastRoleIdByUid.set(uid, member.roleId);
  const role = await roles.get(member.roleId);
  return {member, permissions: role?.permissions ?? []};
}
