import isEqual from 'fast-deep-equal';
import type {RowOf} from '@domain/collections';
import {contributionsOf, countedCollections, type Counted} from '@domain/reports/contributions';
import {linesOf, Tally, type Totals} from '@domain/reports/totals';
import {defineJob, enqueue} from '@server/core/jobs/defineJob';
import {pagesOf} from '@server/core/store/reading';
import {react, type Scope} from '@server/core/store/Unit';

const countChanges = <Name extends Counted>(name: Name) =>
  react(name, ({before, after}, {store, workspace}) => {
    const [was = [], is = []] = [before, after].map((row: RowOf<Name> | null) =>
      row ? contributionsOf[name](row) : [],
    );
    if (!isEqual(was, is)) {
      new Tally(workspace.timeZone)
        .add(was, -1)
        .add(is)
        .documents()
        .forEach(({id, days}) => store.totals.increment(id, {days}));
    }
  });

async function countAll<Name extends Counted>(scope: Scope, name: Name, tally: Tally) {
  for await (const rows of pagesOf(scope, name)) {
    rows.forEach(row => tally.add(contributionsOf[name](row)));
  }
}

/** What the stored totals lack to equal a recount of the records: nothing, when they are right. */
export async function totalsDrift(scope: Scope) {
  const stored = await scope.batch(({store}) => store.totals.find());
  const drift = new Tally(scope.workspace.timeZone);
  for (const name of countedCollections) {
    await countAll(scope, name, drift);
  }
  linesOf(stored).forEach(line => drift.addLine(line, -1));
  return {stored, corrections: drift.documents()};
}

const dayIn = (documents: Totals[], id: string, day: string) =>
  documents.find(each => each.id === id)?.days[day];

export const rebuildTotalsJob = defineJob<null>({
  kind: 'reports.rebuild',
  attempts: 8,
  async run(scope) {
    const {stored, corrections} = await totalsDrift(scope);
    const isComplete = await scope.transact(async ({store}) => {
      const current = await store.totals.find();
      const days = corrections.flatMap(({id, days: byDay}) =>
        Object.entries(byDay).map(([day, amounts]) => ({id, day, amounts})),
      );
      // The recount may or may not have seen a change made while it ran, so such a day waits.
      const settled = days.filter(({id, day}) =>
        isEqual(dayIn(stored, id, day), dayIn(current, id, day)),
      );
      settled.forEach(({id, day, amounts}) => store.totals.increment(id, {days: {[day]: amounts}}));
      return settled.length === days.length;
    });
    if (!isComplete) {
      throw new Error('Some days changed during the recount');
    }
  },
});

/** Days begin at another moment in another zone. */
const followTimeZone = react('workspaces', ({before, after}, unit) => {
  if (before && after && before.timeZone !== after.timeZone) {
    enqueue(unit, rebuildTotalsJob, null);
  }
});

export const totalsReactions = [...countedCollections.map(countChanges), followTimeZone];
