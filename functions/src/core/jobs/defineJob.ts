import {randomInt} from 'node:crypto';
import type {Instant} from '@domain/kernel/fields';
import {newId} from '@domain/kernel/newId';
import type {Job} from '@domain/system/records';
import {stableId} from '../store/stableId';
import type {Scope, Unit} from '../store/Unit';

export const jobShards = 16;

export interface JobScope extends Scope {
  /** A throw now is final, so this is the time to tell someone. */
  isLastAttempt: boolean;
}

/** Work that happens after its cause has committed. It rereads its subject and may run twice. */
export interface JobDefinition<Payload = unknown> {
  kind: string;
  /** Tries before it shows as failed; 5 unless stated. */
  attempts?: number;
  /** Other jobs are dropped once their workspace is deleted. */
  outlivesWorkspace?: boolean;
  /** Throw to be tried again later. A `Refusal` fails the job at once. */
  run(scope: JobScope, payload: Payload): Promise<unknown>;
}

export const defineJob = <Payload>(job: JobDefinition<Payload>) => job;

/** A job named by kind alone, for code that the job's own module imports. */
export type JobName<Payload> = Pick<JobDefinition<Payload>, 'kind'> &
  Partial<JobDefinition<Payload>>;

const jobRecord = (id: string, kind: string, payload: unknown, dueAt: Instant): Job => ({
  id,
  kind,
  payload,
  dueAt,
  attempts: 0,
  lease: null,
  shard: randomInt(jobShards),
});

/** Runs the job as soon as this unit commits, or after a `delay` of at most a few seconds. */
export function enqueue<Payload>(
  {store, now}: Unit,
  {kind}: JobName<Payload>,
  payload: NoInfer<Payload>,
  {delay = 0} = {},
): void {
  store.jobs.create(jobRecord(newId(), kind, payload, now + delay));
}

/** Runs the job within a minute of `at`. Scheduling the same key again replaces it. */
export function schedule<Payload>(
  {store}: Unit,
  {kind}: JobName<Payload>,
  payload: NoInfer<Payload>,
  {at, key}: {at: Instant; key: string},
): void {
  store.timers.overwrite(jobRecord(stableId(kind, key), kind, payload, at));
}

export function unschedule({store}: Unit, {kind}: {kind: string}, key: string): void {
  store.timers.discard(stableId(kind, key));
}
