import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {emailAddress, recordId, requiredText, shortName} from '../kernel/fields';
import {allPermissions} from './permissions';

const permission = 'admin.members';
const aboutInvite = z.object({inviteId: recordId});
const aboutMember = z.object({uid: recordId});

export const inviteMember = defineCommand({
  name: 'team.invite',
  permission,
  input: z.object({email: emailAddress, roleId: recordId}),
});
export const resendInvite = defineCommand({
  name: 'team.resendInvite',
  permission,
  input: aboutInvite,
});
export const revokeInvite = defineCommand({
  name: 'team.revokeInvite',
  permission,
  input: aboutInvite,
});

export const joinWorkspace = defineCommand({
  name: 'team.join',
  permission: 'signed-in',
  input: z.object({code: requiredText(40), displayName: shortName}),
  result: returns<{workspaceId: string}>(),
});

export const changeRole = defineCommand({
  name: 'team.changeRole',
  permission,
  input: aboutMember.extend({roleId: recordId}),
});
export const setMemberStatus = defineCommand({
  name: 'team.setMemberStatus',
  permission,
  input: aboutMember.extend({status: z.enum(['active', 'disabled'])}),
});

const withHeir = aboutMember.extend({heirUid: recordId});
export const handOverWork = defineCommand({name: 'team.handOverWork', permission, input: withHeir});
export const removeMember = defineCommand({name: 'team.removeMember', permission, input: withHeir});
export const transferOwnership = defineCommand({
  name: 'team.transferOwnership',
  permission,
  input: aboutMember,
});

export const renameSelf = defineCommand({
  name: 'team.renameSelf',
  permission: 'member',
  input: z.object({displayName: shortName}),
});

export const saveRole = defineCommand({
  name: 'team.saveRole',
  permission: 'admin.roles',
  input: z.object({
    roleId: recordId.optional(),
    name: requiredText(60),
    permissions: z.array(z.enum(allPermissions)).max(allPermissions.length),
  }),
  result: returns<{roleId: string}>(),
});

export const deleteRole = defineCommand({
  name: 'team.deleteRole',
  permission: 'admin.roles',
  input: z.object({roleId: recordId}),
});
