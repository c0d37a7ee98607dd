import {projectId} from '@dev/addresses';
import {seedOnce} from '@dev/sample';
import {aimAdminSdkAt} from '@dev/stack/emulators';
import {runningStack, type StackAddresses} from '@dev/stack/runningStack';
import {startStack} from '@dev/stack/startStack';
import {missingIndexes} from '@test/support/missingIndexes';

function shareWithWorkers({addresses, portalUrl}: StackAddresses) {
  aimAdminSdkAt(addresses);
  process.env.E2E_STACK = JSON.stringify({addresses, portalUrl});
}

/** Starts a deployment on free ports. `REUSE_DEV=1` tests the running `npm run dev` instead. */
export default async function globalSetup() {
  const stack = process.env.REUSE_DEV ? null : await startStack({prepare: seedOnce});
  shareWithWorkers(stack ?? runningStack());
  return async () => {
    const missing = await missingIndexes(projectId);
    await stack?.stop();
    if (missing.length > 0) {
      throw new Error(`Queries needed indexes that no collection declares:\n${missing.join('\n')}`);
    }
  };
}
