import * as commands from '@domain/team/commands';
import type {Tour} from './Tour';

async function hire(tour: Tour, roleId: string) {
  const {backend, business} = tour.sample;
  const newcomer = await backend.createPerson();
  const {email} = newcomer;
  await tour.run(commands.inviteMember, {email, roleId});
  const [{id: inviteId}] = await business.list('invites', {where: {email}});
  await tour.run(commands.revokeInvite, {inviteId});
  await business.run(commands.inviteMember, {email, roleId});
  await tour.run(commands.resendInvite, {inviteId});
  await tour.runJobs();
  const [, code] = /code=([\w-]+)/.exec((await backend.standIns.mailTo(email)).at(-1)!.text)!;
  await tour.run(commands.joinWorkspace, {code, displayName: 'Nora Vidal'}, newcomer);
  return newcomer.uid;
}

/** It comes last, because it gives the workspace away. */
export async function tourTeam(tour: Tour) {
  const {agent, secondAgent} = tour.sample;
  await tour.run(commands.renameSelf, {displayName: 'Olivia O.'});
  const {roleId} = await tour.run(commands.saveRole, {
    name: 'Trainee',
    permissions: ['inbox.view'],
  });
  const uid = await hire(tour, roleId);
  await tour.run(commands.changeRole, {uid, roleId: 'agent'});
  await tour.run(commands.deleteRole, {roleId});
  await tour.run(commands.setMemberStatus, {uid, status: 'disabled'});
  await tour.run(commands.removeMember, {uid, heirUid: agent.uid});
  await tour.run(commands.handOverWork, {uid: secondAgent.uid, heirUid: agent.uid});
  await tour.run(commands.transferOwnership, {uid: agent.uid});
}
