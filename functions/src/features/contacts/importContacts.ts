import isEqual from 'fast-deep-equal';
import {contactImport} from '@domain/contacts/commands';
import {contactFormat, type ContactItem} from '@domain/contacts/csv/contactFormat';
import {contactReasons} from '@domain/contacts/csv/reasons';
import {filledIn} from '@domain/contacts/details';
import {matchKeysOf} from '@domain/contacts/matching';
import {blankContact, type Contact} from '@domain/contacts/records';
import {chunked, groupBy} from '@domain/kernel/lists';
import {fold} from '@domain/search/searchKeys';
import {pagesOf} from '@server/core/store/reading';
import {stableId} from '@server/core/store/stableId';
import type {Scope, Unit} from '@server/core/store/Unit';
import {importFlow} from '../imports/importFlow';
import type {Stored} from '../imports/ImportKind';
import {createMappedFields} from './customFields';
import {contactOrHeir, contactsHolding} from './lookUp';
import {sortMobileFirst} from './sortMobileFirst';

const keysAtOnce = 300;

/** The id of the contact that holds each key: by reading all contacts when they are the fewer. */
async function findHolders(scope: Scope, keys: readonly string[]) {
  const holders = new Map<string, string>();
  const note = (contacts: Contact[]) =>
    contacts.forEach(({id, matchKeys}) => matchKeys.forEach(key => holders.set(key, id)));
  if ((await scope.batch(({store}) => store.contacts.count())) <= keys.length * 2) {
    for await (const contacts of pagesOf(scope, 'contacts', {}, 2000)) {
      note(contacts);
    }
  } else {
    for (const some of chunked(keys, keysAtOnce)) {
      note(await scope.batch(unit => contactsHolding(unit, some)));
    }
  }
  return holders;
}

/** For rows with only a name. The ids follow from the file, so that it adds nobody a second time. */
function idsOfNameOnly(items: readonly ContactItem[]) {
  const namesakes = groupBy(items, ({names, company}) => fold(`${names}\n${company}`));
  return new Map(
    [...namesakes].flatMap(([name, group]) =>
      group.map((item, index) => [item, item.exportedId ?? stableId('name', name, String(index))]),
    ),
  );
}

/** As for a sender, a new contact is named after its strongest key, so simultaneous writers collide. */
async function placeByKeys(unit: Unit, keys: string[], holders: Map<string, string>) {
  const holderId = keys.map(key => holders.get(key)).find(Boolean);
  let id = stableId(keys[0] ?? '');
  let contact =
    (holderId && (await contactOrHeir(unit, holderId))) || (await unit.store.contacts.get(id));
  while (contact && !contact.matchKeys.some(key => keys.includes(key))) {
    id = stableId(id);
    contact = await unit.store.contacts.get(id);
  }
  return contact?.id ?? id;
}

async function storeContact({store, now}: Unit, id: string, item: ContactItem): Promise<Stored> {
  const {row, exportedId, phones, ...fields} = item;
  // One of our own exports has the phones in the order that the business chose.
  const details = {...fields, phones: exportedId ? phones : sortMobileFirst(phones)};
  const existing = await store.contacts.get(id);
  if (!existing) {
    store.contacts.create({...blankContact('csv', now), ...details, id});
    return {outcome: 'added'};
  }
  const updated = store.contacts.update(existing, filledIn(existing, details));
  return {outcome: isEqual(updated, existing) ? 'unchanged' : 'updated'};
}

export const importContacts = importFlow<ContactItem>({
  definition: contactImport,
  sliceSize: 250,
  format: async ({store, workspace}) =>
    contactFormat({country: workspace.country, fields: await store.contactFields.find()}),
  onStart: createMappedFields,

  async prepare(scope, allItems) {
    const holders = await findHolders(scope, allItems.flatMap(matchKeysOf));
    const nameOnlyIds = idsOfNameOnly(allItems.filter(item => matchKeysOf(item).length === 0));

    async function resolveContactId(unit: Unit, item: ContactItem) {
      const id = nameOnlyIds.get(item);
      return {
        item,
        id: id
          ? ((await contactOrHeir(unit, id))?.id ?? id)
          : await placeByKeys(unit, matchKeysOf(item), holders),
      };
    }

    const countMatches = (item: ContactItem) =>
      new Set(matchKeysOf(item).flatMap(key => holders.get(key) ?? [])).size;

    return async (unit, items) => {
      const stored: Stored[] = [];
      // Reads run in parallel and writes sequentially, because two rows may match one contact.
      for (const {id, item} of await Promise.all(items.map(each => resolveContactId(unit, each)))) {
        const {outcome} = await storeContact(unit, id, item);
        stored.push({
          outcome,
          reason: countMatches(item) > 1 ? contactReasons.multipleMatches() : undefined,
        });
      }
      return stored;
    };
  },
});
