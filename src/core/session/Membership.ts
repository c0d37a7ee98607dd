import type {Permission} from '@domain/team/permissions';
import type {Member, Role} from '@domain/team/records';
import type {Workspace} from '@domain/workspace/records';
import {requiredContext} from '../runtime/requiredContext';

/** The signed-in person within the workspace that they have open. */
export interface Membership {
  workspace: Workspace;
  member: Member;
  role: Role;
  /** For hiding controls; the server checks again. With no permission named, true. */
  can(permission?: Permission): boolean;
}

export const [MembershipContext, useMembership] = requiredContext<Membership>('Membership');
