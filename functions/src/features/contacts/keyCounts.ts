/**
 * Counts the contacts that hold each handle or phone key, so that a webhook can tell from document
 * reads alone, without a query, that its sender is new.
 */
import type {Contact} from '@domain/contacts/records';
import {stableId} from '@server/core/store/stableId';
import {react} from '@server/core/store/Unit';

/**
 * No channel identifies a sender by email. A phone that the contact's id derives from is found by
 * that id, which spares an import one write per row.
 */
const isCountedKey = (contactId: string, key: string) =>
  !key.startsWith('email:') && !(key.startsWith('phone:') && stableId(key) === contactId);

const getCountedKeys = (contact: Contact | null) =>
  contact?.matchKeys.filter(key => isCountedKey(contact.id, key)) ?? [];

export const updateKeyCounts = react('contacts', ({before, after}, {store: {contactKeyCounts}}) => {
  const oldKeys = getCountedKeys(before);
  const newKeys = getCountedKeys(after);
  for (const addedKey of newKeys.filter(key => !oldKeys.includes(key))) {
    contactKeyCounts.increment(stableId(addedKey), {count: 1});
  }
  for (const removedKey of oldKeys.filter(key => !newKeys.includes(key))) {
    contactKeyCounts.increment(stableId(removedKey), {count: -1});
  }
});
