import {collectionNames, definitionOf} from '@domain/collections';
import {days} from '@domain/time/durations';
import type {Workspace} from '@domain/workspace/records';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';

const gracePeriod = days(30);

export const purgeWorkspaceJob = defineJob<null>({
  kind: 'workspace.purge',
  outlivesWorkspace: true,
  // Each try carries on where the last ran out of time.
  attempts: 100,
  async run({workspace, services: {firestore}}) {
    if (workspace.deletedAt === null) {
      return;
    }
    for (const name of collectionNames.filter(each => definitionOf(each).global)) {
      const {docs} = await firestore
        .collection(name)
        .where('workspaceId', '==', workspace.id)
        .get();
      await Promise.all(docs.map(({ref}) => ref.delete()));
    }
    // The timers go last, because this job is one of them.
    const root = firestore.doc(`workspaces/${workspace.id}`);
    for (const collection of (await root.listCollections()).filter(({id}) => id !== 'timers')) {
      await firestore.recursiveDelete(collection);
    }
    await firestore.recursiveDelete(root);
  },
});

/** From this commit on, no member, webhook, job or public page reaches the workspace. */
export async function closeWorkspace(unit: Unit, workspace: Workspace) {
  const {store, now} = unit;
  const [members, claims] = await Promise.all([
    store.members.find(),
    store.channelClaims.find({where: {workspaceId: workspace.id}}),
  ]);
  store.workspaces.update(workspace, {deletedAt: now});
  members.forEach(member => store.members.update(member, {status: 'disabled'}));
  // So that the same numbers and pages can be connected elsewhere at once.
  claims.forEach(claim => store.channelClaims.remove(claim));
  store.ownerships.discard(workspace.ownerId);
  schedule(unit, purgeWorkspaceJob, null, {key: workspace.id, at: now + gracePeriod});
}
