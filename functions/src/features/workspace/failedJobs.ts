import * as commands from '@domain/workspace/commands';
import {handle} from '@server/core/commands/handle';
import {enqueue} from '@server/core/jobs/defineJob';

export const retryFailedJob = handle(commands.retryFailedJob, async (unit, {jobId}) => {
  const failed = await unit.store.failedJobs.require(jobId);
  unit.store.failedJobs.remove(failed);
  enqueue(unit, {kind: failed.kind}, failed.payload);
});

export const dismissFailedJob = handle(commands.dismissFailedJob, async ({store}, {jobId}) =>
  store.failedJobs.discard(jobId),
);
