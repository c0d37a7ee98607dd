import {Refusal} from '@domain/kernel/Refusal';
import {allPermissions} from '@domain/team/permissions';
import {adminRoleId, starterRoles} from '@domain/team/starterRoles';
import * as commands from '@domain/workspace/commands';
import {formatVersion, type Workspace} from '@domain/workspace/records';
import {handleForAccount} from '@server/core/commands/handle';
import {stableId} from '@server/core/store/stableId';

/** Features that give a new workspace something to start with react to its creation. */
export const createWorkspace = handleForAccount(
  commands.createWorkspace,
  async ({caller: {uid, email}, database, requestId}, {ownerName, ...details}) => {
    const workspaceId = stableId(uid, requestId);
    const workspace: Workspace = {
      ...details,
      id: workspaceId,
      ownerId: uid,
      logoFileId: null,
      uses: [],
      formatVersion,
      createdAt: database.services.clock(),
      deletedAt: null,
    };
    await database
      .scope(workspace, {kind: 'member', uid, permissions: allPermissions})
      .transact(async ({store, now}) => {
        const [existing, ownership] = await Promise.all([
          store.workspaces.get(workspaceId),
          store.ownerships.get(uid),
        ]);
        if (existing) {
          return;
        }
        if (ownership) {
          throw new Refusal('already-an-owner');
        }
        store.workspaces.create(workspace);
        store.ownerships.create({id: uid, workspaceId});
        starterRoles(workspace.language).forEach(role => store.roles.create(role));
        store.members.create({
          id: uid,
          uid,
          workspaceId,
          roleId: adminRoleId,
          displayName: ownerName,
          email,
          status: 'active',
          joinedAt: now,
        });
      });
    return {workspaceId};
  },
);
