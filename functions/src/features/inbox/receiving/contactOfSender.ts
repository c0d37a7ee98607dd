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

/** A sender's contact is named after their strongest key, so simultaneous creations collide. */
const keysAndId = (type: ChannelType, sender: Sender) => {
  const keys = matchKeysOf(identifiersOf(type, sender));
  const [strongest = ''] = keys;
  return {keys, strongest, id: stableId(strongest)};
};

export async function findContact(
  {store}: Unit,
  type: ChannelType,
  sender: Sender,
): Promise<Contact | undefined> {
  const {keys, strongest, id} = keysAndId(type, sender);
  const aliases = (typesSharingHandles[type] ?? []).map(other =>
    handleKey(other, sender.handle ?? ''),
  );
  // Side by side: one more read for a known sender, and one round trip less for a new one.
  const [namesake, candidates] = await Promise.all([
    store.contacts.get(id),
    store.contacts.find({where: {matchKeys: {containsAny: [...keys, ...aliases]}}, limit: 10}),
  ]);
  if (namesake?.matchKeys.includes(strongest)) {
    return namesake;
  }
  return (
    bestMatch(candidates, type, sender) ??
    candidates.find(({matchKeys}) => aliases.some(alias => matchKeys.includes(alias)))
  );
}

export async function createContact(
  {store, now}: Unit,
  type: ChannelType,
  sender: Sender,
): Promise<Contact> {
  let {id} = keysAndId(type, sender);
  // The id is taken when an agent has edited this sender's identifiers out of their old contact.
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
