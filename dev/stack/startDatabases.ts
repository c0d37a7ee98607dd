import {rmSync} from 'node:fs';
import {hostsOf} from '../addresses';
import {createTempDirectory} from './createTempDirectory';
import {aimAdminSdkAt, chooseEmulatorPorts, startEmulators} from './emulators';
import {runningStack} from './runningStack';

/** Auth and Firestore for a server that runs in process. `REUSE_DEV=1` takes `npm run dev`'s. */
export async function startDatabases(): Promise<{stop(): Promise<void>}> {
  if (process.env.REUSE_DEV) {
    aimAdminSdkAt(runningStack().addresses);
    return {stop: async () => {}};
  }
  const folder = createTempDirectory();
  const config = await chooseEmulatorPorts(false);
  const emulators = await startEmulators({folder, config});
  aimAdminSdkAt(hostsOf(config));
  return {stop: () => emulators.stop().then(() => rmSync(folder, {recursive: true, force: true}))};
}
