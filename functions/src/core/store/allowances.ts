import {days} from '@domain/time/durations';
import {stableId} from './stableId';
import type {Unit} from './Unit';

export interface Allowance {
  /** What is counted, and for whom if not for the whole workspace. */
  key: string;
  most: number;
  /** A day, by UTC, unless stated. */
  per?: number;
}

/**
 * Takes up to `wanted` from this period's allowance, and says how much it got. In a transaction
 * the limit is exact; in a batch, simultaneous spenders may pass it by a few.
 */
export async function spend(
  {store, now}: Unit,
  {key, most, per = days(1)}: Allowance,
  wanted = 1,
): Promise<number> {
  const id = stableId(key, String(Math.floor(now / per)));
  const granted = Math.max(
    0,
    Math.min(wanted, most - ((await store.allowances.get(id))?.count ?? 0)),
  );
  if (granted > 0) {
    store.allowances.increment(id, {count: granted});
  }
  return granted;
}
