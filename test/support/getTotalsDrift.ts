import {contributionsOf, countedCollections} from '@domain/reports/contributions';
import {linesOf, Tally} from '@domain/reports/totals';
import {pagesOf} from '@server/core/store/reading';

/** Returns a recount of the records minus the stored totals: empty when the totals are correct. */
export async function getTotalsDrift(scope) {
  const stored = await scope.batch(({store}) => store.totals.find());
  const drift = new Tally(scope.workspace.timeZone).addLines(linesOf(stored), -1);
  for (const name of countedCollections) {
    for await (const rows of pagesOf(scope, name)) {
      rows.forEach(row => drift.add(contributionsOf[name](row)));
    }
  }
  return drift.documents();
}
