import {evidenceOf} from '../evidence';
import type {Soak} from '../runSoak';
import {nothingPending, nothingTwice, statusesAreTrue, storedOnce} from './messages';
import {everyChangeAudited, noOverlaps, stockAddsUp, totalsAddUp} from './records';
import {logsAreDiscreet, nothingElseFailed, runWasHard} from './wholeRun';

export const checks = {
  'every acknowledged message is stored once': storedOnce,
  'nobody got anything twice': nothingTwice,
  'nothing is pending for ever': nothingPending,
  "each reply's status is true": statusesAreTrue,
  'stock equals its movements': stockAddsUp,
  'no appointments overlap': noOverlaps,
  'totals equal a recount': totalsAddUp,
  'every change has its audit entry': everyChangeAudited,
  'logs carry no message text or secrets': logsAreDiscreet,
  'nothing failed but what was made to': nothingElseFailed,
  'the whole load ran, and every kind of fault struck': runWasHard,
};

/** What each check finds wrong, by its name. */
export async function problemsOf(soak: Soak): Promise<Record<string, string[]>> {
  const evidence = await evidenceOf(soak);
  return Object.fromEntries(Object.entries(checks).map(([name, check]) => [name, check(evidence)]));
}
