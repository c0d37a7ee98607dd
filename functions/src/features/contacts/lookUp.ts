import type {Contact} from '@domain/contacts/records';
import {chunked} from '@domain/kernel/lists';
import {mostValuesPerFilter} from '@domain/kernel/query';
import type {Unit} from '@server/core/store/Unit';

const longestMergeChain = 50;

/** The contacts that have any of these match keys. */
export async function contactsHolding({store}: Unit, keys: readonly string[]): Promise<Contact[]> {
  const found = chunked(keys, mostValuesPerFilter).map(some =>
    store.contacts.find({where: {matchKeys: {containsAny: some}}}),
  );
  return (await Promise.all(found)).flat();
}

/** The contact with this id, or the one that it was merged into. Null once that is deleted. */
export async function contactOrHeir({store}: Unit, contactId: string): Promise<Contact | null> {
  let id: string | undefined = contactId;
  for (let step = 0; id && step < longestMergeChain; step++) {
    const contact = await store.contacts.get(id);
    if (contact) {
      return contact;
    }
    id = (await store.contactMerges.get(id))?.intoId;
  }
  return null;
}
