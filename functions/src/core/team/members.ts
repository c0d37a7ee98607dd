import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import {activeMembersWith, type Member} from '@domain/team/records';
import {oncePerUnit} from '../store/reading';
import type {Unit} from '../store/Unit';
import {loadMembership} from './loadMembership';

/** Returns the member `uid`. Refuses on `field` unless they are active and hold `permission`. */
export async function requireMemberWho(
  {store}: Unit,
  uid: string,
  permission: Permission,
  field: string,
): Promise<Member> {
  const membership = await loadMembership(store, uid);
  if (!membership?.permissions.includes(permission)) {
    throw new Refusal('member-unavailable', {field});
  }
  return membership.member;
}

const readTeam = oncePerUnit(({store}) =>
  Promise.all([store.members.find({where: {status: 'active'}}), store.roles.find()]),
);

export async function membersWho(unit: Unit, permission: Permission): Promise<Member[]> {
  const [members, roles] = await readTeam(unit);
  return activeMembersWith(permission, members, roles);
}
