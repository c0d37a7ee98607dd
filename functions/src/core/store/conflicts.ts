import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus} from 'firebase-admin/firestore';
import {seconds} from '@domain/time/durations';

const patience = seconds(40);
const mostAttempts = 60;
// In milliseconds.
const longestPause = 400;
const pausePerDeadlock = 200;

/** Whether someone else wrote, created or deleted a document between our read and our commit. */
function isConflict(error: unknown): boolean {
  if (!(error instanceof Error && 'code' in error)) {
    return false;
  }
  switch (error.code) {
    case GrpcStatus.ABORTED:
    case GrpcStatus.ALREADY_EXISTS:
    case GrpcStatus.NOT_FOUND:
      return true;
    case GrpcStatus.FAILED_PRECONDITION:
      // A missing index has this code too, and no retry cures that.
      return !/index/i.test(error.message);
    case GrpcStatus.INVALID_ARGUMENT:
      return /transaction/i.test(error.message);
    default:
      return false;
  }
}

/**
 * Transactions that wait on each other's locks would do so again if they all came back together.
 * So after such a deadlock, those in one `lane` go one at a time, after a longer pause.
 */
export async function retryOnConflict<Result>(
  lane: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + patience;
  let deadlocks = 0;
  for (let count = 1; ; count++) {
    try {
      return await (deadlocks > 0 ? inTurn(lane, attempt) : attempt());
    } catch (error) {
      if (!isConflict(error) || count === mostAttempts || performance.now() > deadline) {
        throw error;
      }
      deadlocks += Number(Object(error).code === GrpcStatus.ABORTED);
      await sleep(
        Math.random() *
          (Math.min(longestPause, 5 * 2 ** count) + deadlocks ** 2 * pausePerDeadlock),
      );
    }
  }
}

const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs work with the same key one after another within this instance. It only spares conflicts
 * that are certain; correctness across instances comes from the commit's preconditions.
 */
export async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) {
      lastInLine.delete(key);
    }
  }
}
