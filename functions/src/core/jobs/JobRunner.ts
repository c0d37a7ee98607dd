import {setTimeout as sleep} from 'node:timers/promises';
import type {Instant} from '@domain/kernel/fields';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import type {Job} from '@domain/system/records';
import {hours, minutes, seconds} from '@domain/time/durations';
import {reasonOf} from '../services';
import type {Database} from '../store/Database';
import {automatic, type Scope} from '../store/Unit';
import {jobShards, type JobDefinition} from './defineJob';
import {dealOut, holderOfShares, jobsPerShare, queues, takeShare, type JobAddress} from './shares';
import {Sweep, type DueJob} from './Sweep';

const schedulePeriod = minutes(1);
/** Longer than a function may live, so a lease runs out only when its worker is dead. */
const leaseTime = minutes(10);
const usualAttempts = 5;
const longestTriggerWait = seconds(20);
/** Only their names are fetched. So many, that one workspace's backlog does not hide the others. */
const jobsPerSweep = 30_000;

const backoff = (attempts: number) => Math.min(hours(6), seconds(30) * 4 ** (attempts - 1));

export class JobRunner {
  private readonly definitions: Map<string, JobDefinition>;

  constructor(
    private readonly database: Database,
    definitions: readonly JobDefinition[],
  ) {
    this.definitions = new Map(definitions.map(definition => [definition.kind, definition]));
  }

  /** For the trigger on new jobs. It waits out a short delay; the schedule covers longer ones. */
  async runNewJob(workspaceId: string, id: string, dueAt: Instant): Promise<void> {
    const {services} = this.database;
    const {clock} = services;
    const wait = dueAt - clock();
    if (workspaceId === holderOfShares) {
      await new Sweep(schedulePeriod).run(this.inLanes(await takeShare(services, id), clock()));
    } else if (wait <= longestTriggerWait) {
      await sleep(Math.max(0, wait));
      await this.run({workspaceId, queue: 'jobs', id}, Math.max(dueAt, clock()));
    }
  }

  /** For the schedule: runs what is due, and what that makes due, or deals it out if it is much. */
  runSchedule(period = schedulePeriod): Promise<void> {
    const {services} = this.database;
    return new Sweep(period).keepRunning(async () => {
      const now = services.clock();
      const due = await this.findDue(now);
      if (due.length > jobsPerShare) {
        await dealOut(services, due);
        return [];
      }
      return this.inLanes(due, now);
    });
  }

  /** Runs all that is due in every workspace, however long it takes, and says how many ran. */
  async runDueJobs(now: Instant): Promise<number> {
    return new Sweep(Infinity).run(this.inLanes(await this.findDue(now), now));
  }

  /** A lane is one queue of one workspace, so a pile of retries does not delay even its own timers. */
  private inLanes(due: readonly JobAddress[], now: Instant): DueJob[] {
    return due.map(address => ({
      lane: `${address.workspaceId}/${address.queue}`,
      run: () =>
        this.run(address, now).catch((error: unknown) => {
          this.database.services.log.error('job could not be settled', {
            ...address,
            reason: reasonOf(error),
          });
          return false;
        }),
    }));
  }

  private async findDue(now: Instant): Promise<JobAddress[]> {
    return (await Promise.all(queues.map(queue => this.findDueIn(queue, now)))).flat();
  }

  private async findDueIn(queue: JobAddress['queue'], now: Instant): Promise<JobAddress[]> {
    const {firestore, meter} = this.database.services;
    const {docs} = await firestore
      .collectionGroup(queue)
      .where('shard', 'in', [...Array(jobShards).keys()])
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(jobsPerSweep)
      .select()
      .get();
    meter.read += Math.max(1, docs.length);
    return docs.flatMap(({id, ref}) =>
      ref.parent.parent ? [{workspaceId: ref.parent.parent.id, queue, id}] : [],
    );
  }

  private async run(address: JobAddress, now: Instant): Promise<boolean> {
    const {workspaceId, queue, id} = address;
    const workspace = await this.database.peek().workspaces.get(workspaceId);
    if (!workspace) {
      await this.database.services.firestore
        .doc(`workspaces/${workspaceId}/${queue}/${id}`)
        .delete();
      return false;
    }
    const scope = this.database.scope(workspace, automatic('system'));
    const job = await scope.batch(async ({store}) => {
      const found = await store[queue].get(id);
      return found && found.dueAt <= now
        ? store[queue].update(found, {
            lease: newId(),
            dueAt: now + leaseTime,
            attempts: found.attempts + 1,
          })
        : null;
    });
    if (job) {
      await this.settle(scope, address, job, await this.attempt(scope, job));
    }
    return job !== null;
  }

  private async attempt(scope: Scope, job: Job): Promise<Failure | null> {
    const definition = this.definitions.get(job.kind);
    const allowed = definition?.attempts ?? usualAttempts;
    if (scope.workspace.deletedAt !== null && !definition?.outlivesWorkspace) {
      return null;
    }
    if (!definition || job.attempts > allowed) {
      return {
        reason: definition ? 'It was interrupted each time' : 'Unknown kind of job',
        isFinal: true,
      };
    }
    const isLastAttempt = job.attempts === allowed;
    try {
      await definition.run({...scope, isLastAttempt}, job.payload);
      return null;
    } catch (error) {
      const reason = reasonOf(error).slice(0, 300);
      scope.services.log.warn('job failed', {
        workspaceId: scope.workspace.id,
        kind: job.kind,
        id: job.id,
        reason,
      });
      return {reason, isFinal: isLastAttempt || error instanceof Refusal};
    }
  }

  private settle(scope: Scope, {queue, id}: JobAddress, leased: Job, failure: Failure | null) {
    return scope.batch(async ({store, now}) => {
      const job = await store[queue].get(id);
      // Without our lease it was scheduled anew or cancelled while it ran, and that stands.
      if (!job || job.lease !== leased.lease) {
        return;
      }
      if (failure && !failure.isFinal) {
        store[queue].update(job, {lease: null, dueAt: now + backoff(job.attempts)});
        return;
      }
      store[queue].remove(job);
      if (failure) {
        const {kind, payload, attempts} = job;
        store.failedJobs.create({kind, payload, attempts, reason: failure.reason, failedAt: now});
      }
    });
  }
}

interface Failure {
  reason: string;
  isFinal: boolean;
}
