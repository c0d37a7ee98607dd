import type {Unit} from './Unit';

/** Records whether an optional mechanism is on, for busy paths to check in `workspace.uses`. */
export async function setInUse({store, workspace}: Unit, mechanism: string, isOn: boolean) {
  const current = await store.workspaces.require(workspace.id);
  const others = current.uses.filter(each => each !== mechanism);
  store.workspaces.update(current, {uses: isOn ? [...others, mechanism].sort() : others});
}
