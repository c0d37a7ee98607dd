import {deleteAccount, type AppleGrant, type Departure} from '@domain/account/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import {minutes} from '@domain/time/durations';
import {admit} from '@server/core/commands/admit';
import {handleForAccount} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {enqueue} from '@server/core/jobs/defineJob';
import type {Database} from '@server/core/store/Database';
import type {Unit} from '@server/core/store/Unit';
import {handOverJob} from '../team/handOver';
import {closeWorkspace, purgeWorkspaceJob} from './closeWorkspace';

/** Says whether the grant is now revoked. It never throws. */
type RevokeAppleGrant = (grant: AppleGrant) => Promise<boolean>;

const recentSignIn = minutes(5);

/** The member's open work goes to the owner. */
async function leave(unit: Unit) {
  const {store, actor, workspace} = unit;
  store.members.remove(await store.members.require(actor.uid));
  enqueue(unit, handOverJob, {uid: actor.uid, heirUid: workspace.ownerId});
}

/** Says whether they were its owner. */
async function depart(unit: Unit, typedName: string): Promise<boolean> {
  const workspace = await unit.store.workspaces.require(unit.workspace.id);
  if (fold(typedName) !== fold(workspace.name)) {
    throw new Refusal('workspace-name-differs', {field: 'workspaceName'});
  }
  const isOwner = workspace.ownerId === unit.actor.uid;
  await (isOwner ? closeWorkspace(unit, workspace) : leave(unit));
  return isOwner;
}

async function membershipsOf({services}: Database, uid: string) {
  const {docs} = await services.firestore
    .collectionGroup('members')
    .where('status', 'in', ['active', 'disabled'])
    .where('uid', '==', uid)
    .get();
  return docs.map(doc => ({
    workspaceId: String(doc.get('workspaceId')),
    isActive: doc.get('status') === 'active',
  }));
}

/** A token outlives its account by up to an hour, so this one may be gone already. */
async function signsInWithApple({services}: Database, uid: string) {
  const [user] = (await services.auth.getUsers([{uid}])).users;
  if (!user) {
    throw new Refusal('signed-out');
  }
  return user.providerData.some(({providerId}) => providerId === 'apple.com');
}

export function accountFeature(revokeAppleGrant: RevokeAppleGrant): Feature {
  const handler = handleForAccount(
    deleteAccount,
    async (
      {caller: {uid, signedInAt}, database},
      {workspaceId, workspaceName, apple},
    ): Promise<Departure> => {
      const {auth, firestore, clock} = database.services;
      if (clock() - signedInAt > recentSignIn) {
        throw new Refusal('sign-in-again');
      }
      const usesApple = await signsInWithApple(database, uid);
      const scope = workspaceId ? await admit(database, uid, workspaceId, 'member') : null;
      const wasOwner = await scope?.transact(unit => depart(unit, workspaceName));

      const memberships = await membershipsOf(database, uid);
      if (!wasOwner && memberships.some(({isActive}) => isActive)) {
        return {isAccountDeleted: false, hasAppleGrantLeft: false};
      }
      for (const membership of memberships) {
        await (
          await database.open(membership.workspaceId, {kind: 'member', uid, permissions: []})
        )?.transact(leave);
      }
      const hasAppleGrantLeft = usesApple && !(apple && (await revokeAppleGrant(apple)));
      await firestore.doc(`users/${uid}`).delete();
      await auth.deleteUser(uid);
      return {isAccountDeleted: true, hasAppleGrantLeft};
    },
  );
  return {name: 'account', commands: [handler], jobs: [purgeWorkspaceJob]};
}
