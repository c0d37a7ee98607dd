/** The server's own bookkeeping. */
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

export interface Job {
  id: string;
  kind: string;
  payload: unknown;
  /** When it may next be picked up. Leasing a job moves this to the end of the lease. */
  dueAt: Instant;
  attempts: number;
  /** Names the worker that holds it, so that only that worker settles it. */
  lease: string | null;
  /** Spreads the ever-rising `dueAt` index over several ranges. */
  shard: number;
}

export interface FailedJob extends Pick<Job, 'id' | 'kind' | 'payload' | 'attempts'> {
  reason: string;
  failedAt: Instant;
}

/** A value encrypted with the deployment's key. */
export interface Sealed {
  id: string;
  sealed: string;
}

export interface Counter {
  id: string;
  count: number;
}

const jobQueue = defineCollection<Job>({
  readers: 'nobody',
  audit: false,
  groupIndexes: [['shard', 'dueAt']],
  unindexed: ['payload', 'dueAt', 'lease'],
});

export const systemCollections = {
  /** Work to do now: writing one wakes the trigger. */
  jobs: jobQueue,
  /** Work to do later, which only the schedule picks up. */
  timers: jobQueue,
  failedJobs: defineCollection<FailedJob>({
    readers: ['admin.workspace'],
    audit: false,
    keepForDays: 90,
    unindexed: ['payload', 'reason'],
  }),
  secrets: defineCollection<Sealed>({readers: 'nobody', audit: false, unindexed: ['sealed']}),
  /** The result of each command, by request id, so that a repeat gets the same answer. */
  receipts: defineCollection<Sealed>({
    readers: 'nobody',
    audit: false,
    keepForDays: 7,
    unindexed: ['sealed'],
  }),
  /** How much of each allowance, such as a day's emails, has been spent. */
  allowances: defineCollection<Counter>({
    readers: 'nobody',
    audit: false,
    keepForDays: 3,
    unindexed: ['count'],
  }),
};
