import {describeChange} from '@domain/audit/describeChange';
import {definitionOf, type CollectionName} from '@domain/collections';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import type {Entry, Ledger} from './Ledger';
import type {Reaction, Unit} from './Unit';

export type Reactions = ReadonlyMap<CollectionName, readonly Reaction[]>;

const mostRounds = 12;

/** Shows every change to the reactions, then the changes that those made, until none is left. */
export async function runReactions(ledger: Ledger, unit: Unit, reactions: Reactions) {
  const shown = new Map<Entry, StoredRecord | null>();
  for (let round = 0; round < mostRounds; round++) {
    const changes = [...ledger.entries.values()].flatMap(entry => {
      const before = shown.has(entry) ? (shown.get(entry) ?? null) : entry.before;
      shown.set(entry, entry.after);
      const interested = reactions.get(entry.collection);
      return interested && before !== entry.after ? [{interested, before, after: entry.after}] : [];
    });
    if (changes.length === 0) {
      return;
    }
    // One at a time: each reaction must see what the one before it wrote.
    for (const {interested, ...change} of changes) {
      for (const reaction of interested) {
        await reaction.run(change, unit);
      }
    }
  }
  throw new Error('Reactions keep changing the same records');
}

export function writeAuditEntries(ledger: Ledger, {store, actor, now}: Unit) {
  for (const {collection, before, after} of [...ledger.entries.values()]) {
    const description =
      before !== after && describeChange(definitionOf(collection).audit, before, after);
    if (description) {
      store.auditEntries.create({...description, entity: collection, uid: actor.uid, at: now});
    }
  }
}
