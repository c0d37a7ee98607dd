import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/team/commands';
import {requireCovered} from '@domain/team/grants';
import {inviteLifetime, newInviteCode, normaliseCode} from '@domain/team/invites';
import {mostMembers} from '@domain/team/records';
import {minutes} from '@domain/time/durations';
import {commitOnce} from '@server/core/commands/commitOnce';
import {handle, handleForAccount, handleInSteps} from '@server/core/commands/handle';
import {queueMail} from '@server/core/mail/queueMail';
import type {Services} from '@server/core/services';
import type {Database} from '@server/core/store/Database';
import {stableId} from '@server/core/store/stableId';
import type {Unit} from '@server/core/store/Unit';
import {inviteMail} from './inviteMail';

const mostJoinAttempts = 5;
const attemptPeriod = minutes(15);

const hashOf = ({vault}: Services, code: string) => vault.sign('invite', normaliseCode(code));

/** An address has one invite. Sending it again makes a new code and ends the old one. */
async function sendInvite(unit: Unit, {email, roleId}: {email: string; roleId: string}) {
  const {store, actor, workspace, services, now} = unit;
  const inviteId = stableId(email);
  const [role, earlier, isMember] = await Promise.all([
    store.roles.require(roleId, 'roleId'),
    store.invites.get(inviteId),
    store.members.exists({email}),
    store.invites.requireRoom(mostMembers),
  ]);
  requireCovered(actor.permissions, role.permissions);
  if (isMember) {
    throw new Refusal('already-a-member', {field: 'email'});
  }
  const code = newInviteCode();
  const codeHash = hashOf(services, code);
  store.invites.put(earlier, {
    id: inviteId,
    email,
    roleId,
    codeHash,
    expiresAt: now + inviteLifetime,
  });
  store.inviteCodes.create({id: codeHash, workspaceId: workspace.id, inviteId});
  queueMail(unit, inviteMail(unit, email, code));
}

export const inviteMember = handleInSteps(commands.inviteMember, ({caller, commit}, input) => {
  // Or anyone could send mail through us with nothing but a made-up address.
  if (!caller.emailVerified) {
    throw new Refusal('email-not-verified');
  }
  return commit(unit => sendInvite(unit, input));
});

export const resendInvite = handle(commands.resendInvite, async (unit, {inviteId}) =>
  sendInvite(unit, await unit.store.invites.require(inviteId)),
);

export const revokeInvite = handle(commands.revokeInvite, async ({store}, {inviteId}) => {
  store.invites.remove(await store.invites.require(inviteId));
});

function countAttempt(database: Database, uid: string) {
  const id = stableId(uid, String(Math.floor(database.services.clock() / attemptPeriod)));
  return database.outsideWorkspaces(async ({joinAttempts}) => {
    const soFar = await joinAttempts.get(id);
    if (joinAttempts.put(soFar, {id, count: (soFar?.count ?? 0) + 1}).count > mostJoinAttempts) {
      throw new Refusal('too-many-attempts');
    }
  });
}

export const joinWorkspace = handleForAccount(
  commands.joinWorkspace,
  async ({caller: {uid, email}, database, requestId}, {code, displayName}) => {
    // One answer for wrong, used, revoked and expired, so that a guess learns nothing.
    const badCode = new Refusal('invite-not-valid', {field: 'code'});
    await countAttempt(database, uid);
    const found = await database.peek().inviteCodes.get(hashOf(database.services, code));
    const scope =
      found && (await database.open(found.workspaceId, {kind: 'member', uid, permissions: []}));
    if (!scope) {
      throw badCode;
    }
    const {workspaceId, inviteId} = found;
    return commitOnce(scope, stableId(uid, requestId), async ({store, now}) => {
      const [invite, member] = await Promise.all([
        store.invites.get(inviteId),
        store.members.get(uid),
        store.members.requireRoom(mostMembers),
      ]);
      if (invite?.codeHash !== found.id || invite.expiresAt <= now) {
        throw badCode;
      }
      if (member) {
        throw new Refusal('already-a-member');
      }
      store.invites.remove(invite);
      store.members.create({
        id: uid,
        uid,
        workspaceId,
        roleId: invite.roleId,
        displayName,
        email,
        status: 'active',
        joinedAt: now,
      });
      return {workspaceId};
    });
  },
);
