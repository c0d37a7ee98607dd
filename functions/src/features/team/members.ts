import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/team/commands';
import {requireCovered} from '@domain/team/grants';
import {adminRoleId} from '@domain/team/starterRoles';
import {handle} from '@server/core/commands/handle';
import {enqueue} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {handOverJob} from './handOver';

/** A member whom the actor may change: not the owner, not themselves, and not above them. */
async function managedMember({store, actor, workspace}: Unit, uid: string) {
  const [member, {ownerId}] = await Promise.all([
    store.members.require(uid),
    store.workspaces.require(workspace.id),
  ]);
  if (uid === ownerId) {
    throw new Refusal('owner-protected');
  }
  if (uid === actor.uid) {
    throw new Refusal('not-on-yourself');
  }
  requireCovered(actor.permissions, (await store.roles.require(member.roleId)).permissions);
  return member;
}

async function activeMember({store}: Unit, uid: string, field: string) {
  const member = await store.members.get(uid);
  if (member?.status !== 'active') {
    throw new Refusal('member-unavailable', {field});
  }
  return member;
}

async function startHandOver(unit: Unit, {uid, heirUid}: {uid: string; heirUid: string}) {
  if (heirUid === uid) {
    throw new Refusal('member-unavailable', {field: 'heirUid'});
  }
  const [member] = await Promise.all([
    managedMember(unit, uid),
    activeMember(unit, heirUid, 'heirUid'),
  ]);
  enqueue(unit, handOverJob, {uid, heirUid});
  return member;
}

export const changeRole = handle(commands.changeRole, async (unit, {uid, roleId}) => {
  const [member, role] = await Promise.all([
    managedMember(unit, uid),
    unit.store.roles.require(roleId),
  ]);
  requireCovered(unit.actor.permissions, role.permissions);
  unit.store.members.update(member, {roleId});
});

export const setMemberStatus = handle(commands.setMemberStatus, async (unit, {uid, status}) => {
  unit.store.members.update(await managedMember(unit, uid), {status});
});

export const handOverWork = handle(commands.handOverWork, async (unit, input) => {
  await startHandOver(unit, input);
});

export const removeMember = handle(commands.removeMember, async (unit, input) => {
  unit.store.members.remove(await startHandOver(unit, input));
});

export const transferOwnership = handle(commands.transferOwnership, async (unit, {uid}) => {
  const {store, actor} = unit;
  const [workspace, heir, ownership] = await Promise.all([
    store.workspaces.require(unit.workspace.id),
    activeMember(unit, uid, 'uid'),
    store.ownerships.get(uid),
  ]);
  if (workspace.ownerId !== actor.uid) {
    throw new Refusal('forbidden');
  }
  if (ownership) {
    throw new Refusal('already-an-owner');
  }
  store.workspaces.update(workspace, {ownerId: uid});
  store.members.update(heir, {roleId: adminRoleId});
  store.ownerships.discard(actor.uid);
  store.ownerships.create({id: uid, workspaceId: workspace.id});
});

export const renameSelf = handle(commands.renameSelf, async ({store, actor}, {displayName}) => {
  store.members.update(await store.members.require(actor.uid), {displayName});
});
