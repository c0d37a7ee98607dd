import {wordsOf} from '../search/searchKeys';
import type {Contact} from './records';

export interface DuplicatePair {
  contactIds: [string, string];
  shared: 'name' | 'phone' | 'email' | 'handle';
}

type Candidate = Pick<Contact, 'id' | 'names' | 'matchKeys' | 'distinctFrom'>;

/**
 * One key for all rotations of a name of two or more words: `quispe.rosa` matches Rosa Quispe, and
 * `Rojas Paz, Ana` matches Ana Rojas Paz. Ana Paz Rojas, with swapped surnames, is someone else.
 */
function getNameKeys(names: string) {
  const words = wordsOf(names.replace(/\d/g, ''));
  const rotations = words.map((_, index) =>
    [...words.slice(index), ...words.slice(0, index)].join(' '),
  );
  return words.length > 1 ? [`name:${rotations.sort()[0]}`] : [];
}

const getKeyKind = (key: string) =>
  (['name', 'phone', 'email'] as const).find(kind => key.startsWith(`${kind}:`)) ?? 'handle';

const getPairKey = (...contactIds: string[]) => contactIds.sort().join('/');

/** Takes each contact once, and keeps only ids and keys in memory. */
export class DuplicateFinder {
  readonly pairs: DuplicatePair[] = [];
  private readonly idsByKey = new Map<string, string[]>();
  /** Pairs that are marked as distinct, or are already in `pairs`. */
  private readonly excludedPairs = new Set<string>();

  add({id, names, matchKeys, distinctFrom = []}: Candidate): void {
    distinctFrom.forEach(otherId => this.excludedPairs.add(getPairKey(id, otherId)));
    for (const key of [...matchKeys, ...getNameKeys(names)]) {
      const earlierIds = this.idsByKey.get(key) ?? [];
      const matchId = earlierIds.find(otherId => !this.excludedPairs.has(getPairKey(id, otherId)));
      if (matchId) {
        this.excludedPairs.add(getPairKey(id, matchId));
        this.pairs.push({contactIds: [matchId, id], shared: getKeyKind(key)});
      }
      this.idsByKey.set(key, [...earlierIds, id]);
    }
  }
}
