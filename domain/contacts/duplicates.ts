import {wordsOf} from '../search/searchKeys';
import type {Contact} from './records';

export interface DuplicatePair {
  contactIds: [string, string];
  shared: 'name' | 'phone' | 'email' | 'handle';
}

type Candidate = Pick<Contact, 'id' | 'names' | 'matchKeys' | 'distinctFrom'>;

/** Two words at least, in any order: `quispe.rosa` on Instagram may be Rosa Quispe on WhatsApp. */
function nameKeys(names: string) {
  const words = wordsOf(names.replace(/\d/g, ''));
  return words.length > 1 ? [`name:${words.sort().join(' ')}`] : [];
}

const sharedBy = (key: string) =>
  (['name', 'phone', 'email'] as const).find(kind => key.startsWith(`${kind}:`)) ?? 'handle';

/** Is shown each contact once, and remembers only their keys. */
export class DuplicateFinder {
  readonly pairs: DuplicatePair[] = [];
  private readonly holders = new Map<string, string>();

  add({id, names, matchKeys, distinctFrom = []}: Candidate): void {
    const ruledOut = new Set(distinctFrom);
    for (const key of [...matchKeys, ...nameKeys(names)]) {
      const holder = this.holders.get(key);
      if (holder && !ruledOut.has(holder)) {
        ruledOut.add(holder);
        this.pairs.push({contactIds: [holder, id], shared: sharedBy(key)});
      }
      this.holders.set(key, id);
    }
  }
}
