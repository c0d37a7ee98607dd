import {useMemo} from 'react';
import type {Permission} from '@domain/team/permissions';
import {activeMembersWith, mostMembers, mostRoles} from '@domain/team/records';
import {useLiveList} from '../live/useLiveList';

/** Everyone in the workspace. All callers share one listener. */
export function useTeam() {
  const {rows: members} = useLiveList('members', {orderBy: 'displayName', pageSize: mostMembers});
  const {rows: roles} = useLiveList('roles', {pageSize: mostRoles});
  return useMemo(
    () => ({
      members,
      roles,
      /** Undefined for nobody, and for someone who has left. */
      nameOf: (uid: string | null | undefined) =>
        members.find(member => member.uid === uid)?.displayName,
      membersWho: (permission: Permission) => activeMembersWith(permission, members, roles),
    }),
    [members, roles],
  );
}
