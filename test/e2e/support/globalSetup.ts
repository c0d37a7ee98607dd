import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {projectId} from '@dev/addresses';
import {aimAdminSdkAt} from '@dev/stack/emulators';
import {runningStack, type StackAddresses} from '@dev/stack/runningStack';
import {missingIndexes} from '@test/support/missingIndexes';

const addressesFrom = (server: ChildProcess) =>
  new Promise<StackAddresses>((resolve, reject) =>
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The stack did not start'))),
  );

/** Starts a deployment on free ports. `REUSE_DEV=1` tests the running `npm run dev` instead. */
export default async function globalSetup() {
  const server = process.env.REUSE_DEV
    ? null
    : fork(`${__dirname}/serveStack.ts`, {execArgv: ['--import', 'tsx']});
  const stack = server ? await addressesFrom(server) : runningStack();
  aimAdminSdkAt(stack.addresses);
  process.env.E2E_STACK = JSON.stringify(stack);

  return async () => {
    const missing = await missingIndexes(projectId);
    if (server) {
      server.disconnect();
      await once(server, 'exit');
    }
    if (missing.length > 0) {
      throw new Error(`Queries needed indexes that no collection declares:\n${missing.join('\n')}`);
    }
  };
}
