import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import {groupBy, sum} from '@domain/kernel/lists';

const jobsAtOnce = 80;
const jobsAtOncePerLane = 8;
/** The rest of a period is left for the jobs under way to finish. */
const partForStarting = 5 / 6;
/** Well within the nine minutes that the function may live. */
const mostPeriods = 5;

export interface DueJob {
  /** Jobs in one lane wait for each other, and for no others. */
  lane: string;
  /** Says whether it ran. Never throws. */
  run(): Promise<boolean>;
}

type FindDue = () => Promise<DueJob[]>;

const endsWithin = (work: Promise<unknown>, time: number) =>
  Promise.race([work.then(() => true), sleep(time, false, {ref: false})]);

/** Shares one worker among all that is due, so that slow jobs hold up only their own lane. */
export class Sweep {
  private readonly inAnyLane = pLimit(jobsAtOnce);
  private readonly busyLanes = new Set<string>();

  /** `period` is the time until the next sweep, which takes whatever this one has not started. */
  constructor(private readonly period: number) {}

  /** Says how many ran. */
  async run(due: readonly DueJob[], until = this.lastStart()): Promise<number> {
    const counts = [...groupBy(due, job => job.lane)]
      .filter(([lane]) => !this.busyLanes.has(lane))
      .map(([lane, jobs]) => this.runLane(lane, jobs, until));
    return sum(await Promise.all(counts));
  }

  /**
   * Cloud Scheduler withholds the next run until this one ends. So while a slow job outlasts its
   * period, this run does the next period's work too.
   */
  async keepRunning(findDue: FindDue): Promise<void> {
    const periods: Promise<void>[] = [];
    do {
      periods.push(this.runOnePeriod(findDue));
    } while (
      periods.length < mostPeriods &&
      !(await endsWithin(Promise.allSettled(periods), this.period))
    );
    // A failure is passed on only once nothing is under way.
    await Promise.allSettled(periods);
    await Promise.all(periods);
  }

  private lastStart() {
    return performance.now() + this.period * partForStarting;
  }

  private async runOnePeriod(findDue: FindDue) {
    const until = this.lastStart();
    let ran: number;
    do {
      ran = await this.run(await findDue(), until);
    } while (ran > 0 && performance.now() < until);
  }

  private async runLane(lane: string, jobs: DueJob[], until: number) {
    const inThisLane = pLimit(jobsAtOncePerLane);
    const start = (job: DueJob) => performance.now() < until && job.run();
    this.busyLanes.add(lane);
    const ran = await Promise.all(jobs.map(job => inThisLane(() => this.inAnyLane(start, job))));
    this.busyLanes.delete(lane);
    return ran.filter(Boolean).length;
  }
}
