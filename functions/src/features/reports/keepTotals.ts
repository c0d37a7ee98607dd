import isEqual from 'fast-deep-equal';
import {contributionsOf, countedCollections, type Counted} from '@domain/reports/contributions';
import {Tally} from '@domain/reports/totals';
import {react} from '@server/core/store/Unit';

/** Adds the difference between a record's old and new contributions to the totals. */
const createTotalsReaction = <Name extends Counted>(name: Name) =>
  react(name, ({before, after}, {store, workspace}) => {
    const oldContributions = before ? contributionsOf[name](before) : [];
    const newContributions = after ? contributionsOf[name](after) : [];
    if (isEqual(oldContributions, newContributions)) {
      return;
    }
    const delta = new Tally(workspace.timeZone).add(oldContributions, -1).add(newContributions);
    for (const {id, days} of delta.documents()) {
      const revisions = Object.fromEntries(Object.keys(days).map(day => [day, 1]));
      store.totals.increment(id, {days, revisions});
    }
  });

export const totalsReactions = countedCollections.map(createTotalsReaction);
