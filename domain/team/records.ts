import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Counter} from '../system/records';
import type {Invite, InviteCode} from './invites';
import type {Permission} from './permissions';

export const mostMembers = 200;
export const mostRoles = 30;

/** Its id is the uid. */
export interface Member {
  id: string;
  uid: string;
  workspaceId: string;
  roleId: string;
  displayName: string;
  email: string;
  status: 'active' | 'disabled';
  joinedAt: Instant;
}

export interface Role {
  id: string;
  name: string;
  permissions: Permission[];
}

export const activeMembersWith = (
  permission: Permission,
  members: readonly Member[],
  roles: readonly Role[],
) =>
  members.filter(
    ({status, roleId}) =>
      status === 'active' &&
      roles.find(role => role.id === roleId)?.permissions.includes(permission),
  );

export const teamCollections = {
  members: defineCollection<Member>({
    readers: 'members',
    audit: {label: member => member.displayName, bookkeeping: ['uid', 'workspaceId', 'joinedAt']},
    groupIndexes: [['status', 'uid']],
  }),
  roles: defineCollection<Role>({readers: 'members', audit: {label: role => role.name}}),
  invites: defineCollection<Invite>({
    readers: ['admin.members'],
    audit: {label: invite => invite.email, bookkeeping: ['codeHash']},
  }),
  inviteCodes: defineCollection<InviteCode>({
    global: true,
    readers: 'nobody',
    audit: false,
    keepForDays: 8,
  }),
  joinAttempts: defineCollection<Counter>({
    global: true,
    readers: 'nobody',
    audit: false,
    keepForDays: 1,
  }),
};
