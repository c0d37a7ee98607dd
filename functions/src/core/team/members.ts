import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import {activeMembersWith, type Member} from '@domain/team/records';
import {oncePerUnit} from '../store/reading';
import type {Unit} from '../store/Unit';

/** The active member that work is being given to, who must be allowed to do it. */
export async function requireMemberWho(
  {store}: Unit,
  uid: string,
  permission: Permission,
  field: string,
): Promise<Member> {
  const member = await store.members.get(uid);
  const role = member?.status === 'active' ? await store.roles.get(member.roleId) : null;
  if (!member || !role?.permissions.includes(permission)) {
    throw new Refusal('member-unavailable', {field});
  }
  return member;
}

const readTeam = oncePerUnit(({store}) =>
  Promise.all([store.members.find({where: {status: 'active'}}), store.roles.find()]),
);

export async function membersWho(unit: Unit, permission: Permission): Promise<Member[]> {
  const [members, roles] = await readTeam(unit);
  return activeMembersWith(permission, members, roles);
}
