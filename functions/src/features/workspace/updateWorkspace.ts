import * as commands from '@domain/workspace/commands';
import {handle} from '@server/core/commands/handle';
import {dropFile, keepFile} from '@server/core/files/fileLifetime';

export const updateWorkspace = handle(
  commands.updateWorkspace,
  async ({store, workspace}, details) => {
    store.workspaces.update(await store.workspaces.require(workspace.id), details);
  },
);

export const setLogo = handle(commands.setLogo, async (unit, {fileId}) => {
  const {workspaces} = unit.store;
  const [workspace] = await Promise.all([
    workspaces.require(unit.workspace.id),
    fileId && keepFile(unit, fileId, 'logo'),
  ]);
  if (workspace.logoFileId && workspace.logoFileId !== fileId) {
    dropFile(unit, workspace.logoFileId);
  }
  workspaces.update(workspace, {logoFileId: fileId});
});
