import {typesSharingHandles, type ChannelType} from '@domain/channels/channelTypes';
import {
  bestMatch,
  handleKey,
  identifiersOf,
  matchKeysOf,
  withSender,
  type Sender,
} from '@domain/contacts/matching';
import {blankContact, type Contact} from '@domain/contacts/records';
import {stableId} from '@server/core/store/stableId';
import type {Unit} from '@server/core/store/Unit';

/** Returns the handle's key, then the phone's, omitting whichever `sender` lacks. */
const getSenderKeys = (type: ChannelType, sender: Sender) =>
  matchKeysOf(identifiersOf(type, sender));

/** Derives from the phone, like an imported contact's id, or else from the handle. */
const getDefaultContactId = (type: ChannelType, sender: Sender) =>
  stableId(getSenderKeys(type, sender).at(-1) ?? '');

export async function findContact(
  {store}: Unit,
  type: ChannelType,
  sender: Sender,
): Promise<Contact | undefined> {
  const aliasKeys = (typesSharingHandles[type] ?? []).map(otherType =>
    handleKey(otherType, sender.handle ?? ''),
  );
  const keys = [...getSenderKeys(type, sender), ...aliasKeys];
  const [strongestKey = ''] = keys;
  const [contactById, keyCounts] = await Promise.all([
    store.contacts.get(getDefaultContactId(type, sender)),
    store.contactKeyCounts.getMany(keys.map(key => stableId(key))),
  ]);
  if (contactById?.matchKeys.includes(strongestKey)) {
    return contactById;
  }
  if (!contactById && keyCounts.every(({count}) => count === 0)) {
    return undefined;
  }
  const candidates = await store.contacts.find({
    where: {matchKeys: {containsAny: keys}},
    limit: 10,
  });
  return (
    bestMatch(candidates, type, sender) ??
    candidates.find(({matchKeys}) => aliasKeys.some(key => matchKeys.includes(key)))
  );
}

/** Concurrent creations for one sender conflict: on the contact's id, or on the handle's count. */
export async function createContact(
  {store, now}: Unit,
  type: ChannelType,
  sender: Sender,
): Promise<Contact> {
  const handleCountId = sender.handle && stableId(handleKey(type, sender.handle));
  if (handleCountId && !(await store.contactKeyCounts.get(handleCountId))) {
    store.contactKeyCounts.create({id: handleCountId, count: 0});
  }
  let id = getDefaultContactId(type, sender);
  // The id is in use when an agent has removed this sender's identifiers from an earlier contact.
  while (await store.contacts.get(id)) {
    id = stableId(id);
  }
  return store.contacts.create({
    ...blankContact('inbound', now),
    ...identifiersOf(type, sender),
    id,
    names: sender.name ?? '',
  });
}

/** Saves every identifier seen. A name that the business gave is never replaced by a profile's. */
export const learnFromSender = (
  {store}: Unit,
  contact: Contact,
  type: ChannelType,
  sender: Sender,
) =>
  store.contacts.update(contact, {
    ...withSender(contact, type, sender),
    names: contact.names || (sender.name ?? ''),
  });
