import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import * as commands from '@domain/team/commands';
import {requireCovered, withPrerequisites} from '@domain/team/grants';
import {mostRoles} from '@domain/team/records';
import {adminRoleId} from '@domain/team/starterRoles';
import {handle} from '@server/core/commands/handle';
import type {Unit} from '@server/core/store/Unit';

async function editableRole({store, actor}: Unit, roleId: string) {
  // It is the owner's, who could otherwise be locked out.
  if (roleId === adminRoleId) {
    throw new Refusal('admin-role-fixed');
  }
  const role = await store.roles.require(roleId);
  requireCovered(actor.permissions, role.permissions);
  return role;
}

export const saveRole = handle(commands.saveRole, async (unit, {roleId, name, ...input}) => {
  const {store, actor} = unit;
  const permissions = withPrerequisites(input.permissions);
  requireCovered(actor.permissions, permissions);
  const [existing, roles] = await Promise.all([
    roleId ? editableRole(unit, roleId) : null,
    store.roles.find(),
  ]);
  const others = roles.filter(({id}) => id !== roleId);
  if (others.some(role => fold(role.name) === fold(name))) {
    throw new Refusal('role-name-taken', {field: 'name'});
  }
  if (others.length >= mostRoles) {
    throw new Refusal('too-many', {values: {limit: mostRoles}});
  }
  return {roleId: store.roles.put(existing, {name, permissions}).id};
});

export const deleteRole = handle(commands.deleteRole, async (unit, {roleId}) => {
  const {roles, members, invites} = unit.store;
  const [role, ...uses] = await Promise.all([
    editableRole(unit, roleId),
    members.exists({roleId}),
    invites.exists({roleId}),
  ]);
  if (uses.includes(true)) {
    throw new Refusal('role-in-use');
  }
  roles.remove(role);
});
