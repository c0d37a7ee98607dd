import {setTimeout as sleep} from 'node:timers/promises';
import {seconds} from '@domain/time/durations';
import type {Backend} from '../backend/Backend';

/** Stands in for the one-minute schedule, which the emulator never fires. */
export function startTicker(backend: Backend) {
  let isRunning = true;
  const ticking = (async () => {
    while (isRunning) {
      await backend.server.jobs.runDueJobs(Date.now()).catch(console.error);
      await sleep(seconds(2));
    }
    await backend.stop();
  })();
  return {
    stop() {
      isRunning = false;
      return ticking;
    },
  };
}
