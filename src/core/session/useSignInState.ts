import {onIdTokenChanged, type User} from 'firebase/auth';
import {doc, setDoc} from 'firebase/firestore';
import {useEffect, useMemo, useState} from 'react';
import {collectionPath} from '@domain/collections';
import {mostRoles, type Member, type Role} from '@domain/team/records';
import type {Profile} from '@domain/workspace/profile';
import type {Workspace} from '@domain/workspace/records';
import type {LiveStatus} from '../live/LiveSource';
import {useSource} from '../live/useSource';
import {useRuntime} from '../runtime/Runtime';
import {selectedWorkspaceIds, unsent, useClientState} from '../state/slices';
import type {Account} from './Account';
import type {Membership} from './Membership';

export type Stage = 'signed-out' | 'no-workspace' | 'working';

export interface SignInState {
  stage: Stage;
  /** Of the records that the stage rests on; screens show only once it is `ready`. */
  status: LiveStatus;
  retry(): void;
  account: Account | null;
  membership: Membership | null;
}

const mostMemberships = 50;

/** The SDK changes a user in place, so what screens depend on is copied out. */
const describe = (user: User | null) => ({
  user,
  name: user?.displayName || user?.email?.split('@')[0] || '?',
  isEmailVerified: user?.emailVerified ?? false,
});

function useUser() {
  const {auth} = useRuntime();
  const [state, setState] = useState(describe(auth.currentUser));
  useEffect(() => onIdTokenChanged(auth, user => setState(describe(user))), [auth]);
  return state;
}

function useAccountRecords() {
  const {live, store, firestore} = useRuntime();
  const {user, name, isEmailVerified} = useUser();
  const uid = user?.uid ?? null;
  const profile = useSource<Profile>(uid ? live.record(uid, 'users', uid) : null);
  const members = useSource<Member>(
    uid
      ? live.list(uid, {
          path: 'members',
          everywhere: true,
          where: {uid, status: 'active'},
          pageSize: mostMemberships,
        })
      : null,
  );

  // Signing out, or losing a workspace, takes its records and unsent words off the device.
  useEffect(() => {
    if (members.status === 'ready' && !members.isCached) {
      const workspaceIds = members.rows.map(member => member.workspaceId);
      live.keepOnly(uid, workspaceIds);
      store.dispatch(unsent.actions.accessNarrowed({uid, workspaceIds}));
    }
  }, [live, store, uid, members]);

  const account = useMemo((): Account | null => {
    const {id, ...preferences} = profile.rows[0] ?? {};
    return (
      user && {
        user,
        name,
        isEmailVerified,
        preferences,
        memberships: members.rows,
        selectWorkspace: workspaceId =>
          store.dispatch(
            selectedWorkspaceIds.actions.workspaceSelected({uid: user.uid, workspaceId}),
          ),
        setPreferences: changes =>
          setDoc(doc(firestore, 'users', user.uid), {...preferences, ...changes}).catch(
            console.error,
          ),
      }
    );
  }, [user, name, isEmailVerified, profile.rows, members.rows, firestore, store]);
  return {account, sources: [members, profile]};
}

/** Follows who is signed in, and their membership and role in the workspace that they have open. */
export function useSignInState(): SignInState {
  const {live} = useRuntime();
  const {account, sources} = useAccountRecords();
  const selectedWorkspaceId = useClientState(
    state => account && state.selectedWorkspaceIds[account.user.uid],
  );
  const member =
    account?.memberships.find(each => each.workspaceId === selectedWorkspaceId) ??
    [...(account?.memberships ?? [])].sort((a, b) => a.joinedAt - b.joinedAt)[0];
  const workspaces = useSource<Workspace>(
    member ? live.record(member.uid, 'workspaces', member.workspaceId) : null,
  );
  const roles = useSource<Role>(
    member
      ? live.list(member.uid, {
          path: collectionPath('roles', member.workspaceId),
          pageSize: mostRoles,
        })
      : null,
  );
  const [workspace] = workspaces.rows;
  const role = roles.rows.find(each => each.id === member?.roleId);

  const membership = useMemo(
    (): Membership | null =>
      member && workspace && role
        ? {
            member,
            workspace,
            role,
            can: permission => !permission || role.permissions.includes(permission),
          }
        : null,
    [member, workspace, role],
  );
  const all = [...sources, workspaces, roles];
  return {
    stage: account ? (member ? 'working' : 'no-workspace') : 'signed-out',
    status:
      all.find(source => source.status !== 'ready')?.status ??
      (member && !membership ? 'loading' : 'ready'),
    retry: () => all.forEach(source => source.retry()),
    account,
    membership,
  };
}
