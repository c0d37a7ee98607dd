import {evidenceOf, type Evidence} from '../evidence';
import type {Soak} from '../runSoak';
import {nothingPending, nothingTwice, statusesAreTrue, storedOnce} from './messages';
import {everyChangeAudited, noOverlaps, stockAddsUp, totalsAddUp} from './records';
import {logsAreDiscreet, nothingElseFailed, runWasHard} from './wholeRun';

const inEachShop =
  (check: (evidence: Evidence) => string[]) => (_soak: Soak, evidence: Evidence[]) =>
    evidence.flatMap(check);

export const checks = {
  'every acknowledged message is stored once': inEachShop(storedOnce),
  'nobody got anything twice': inEachShop(nothingTwice),
  'nothing is pending for ever': inEachShop(nothingPending),
  "each reply's status is true": inEachShop(statusesAreTrue),
  'stock equals its movements': inEachShop(stockAddsUp),
  'no appointments overlap': inEachShop(noOverlaps),
  'totals equal a recount': inEachShop(totalsAddUp),
  'every change has its audit entry': inEachShop(everyChangeAudited),
  'logs carry no message text or secrets': logsAreDiscreet,
  'nothing failed but what was made to': nothingElseFailed,
  'the whole load ran, and every kind of fault struck': runWasHard,
};

/** What each check finds wrong, by its name. */
export async function problemsOf(soak: Soak): Promise<Record<string, string[]>> {
  const evidence = await Promise.all(soak.shops.map(shop => evidenceOf(soak.backend, shop)));
  return Object.fromEntries(
    await Promise.all(
      Object.entries(checks).map(async ([name, check]) => [name, await check(soak, evidence)]),
    ),
  );
}
