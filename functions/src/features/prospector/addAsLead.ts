import {filledIn, tagsIn} from '@domain/contacts/details';
import {matchKeysOf} from '@domain/contacts/matching';
import {blankContact, type Contact} from '@domain/contacts/records';
import {businessName, type Prospect} from '@domain/prospects/records';
import type {Unit} from '@server/core/store/Unit';
import {ensureField} from '../contacts/customFields';
import {contactOrHeir, contactsHolding} from '../contacts/lookUp';
import {sortMobileFirst} from '../contacts/sortMobileFirst';
import {prefetchSegments} from '../segments/membership';

const websiteFieldName = {en: 'Website', es: 'Sitio web'};

/** The prospect's website, and its values of the custom fields that still exist. */
async function getCustomValues(unit: Unit, {customFields, website}: Prospect) {
  const entries = Object.entries(customFields);
  const fields = website || entries.length > 0 ? await unit.store.contactFields.find() : [];
  const values = Object.fromEntries(
    entries.filter(([id]) => fields.some(field => field.id === id)),
  );
  if (website) {
    const {id} = ensureField(unit, fields, websiteFieldName[unit.workspace.language], 'text');
    values[id] = website;
  }
  return values;
}

/** Creates a contact from the prospect, or fills in the contact that already matches it. */
export async function addAsLead(unit: Unit, prospectId: string): Promise<Contact> {
  const {store, now} = unit;
  const [prospect, earlierLead] = await Promise.all([
    store.prospects.require(prospectId),
    contactOrHeir(unit, prospectId),
    // Prefetched for `contactOrHeir`, which would read it in a second request.
    store.contactMerges.get(prospectId),
  ]);
  const [[match], customFields] = await Promise.all([
    contactsHolding(unit, matchKeysOf(prospect)),
    getCustomValues(unit, prospect),
    prefetchSegments(unit),
  ]);
  const lead = {
    ...prospect,
    names: prospect.names || prospect.company,
    company: businessName(prospect),
    phones: sortMobileFirst(prospect.phones),
    tags: tagsIn([prospect.category, ...prospect.tags]),
    customFields,
  };
  const contact =
    earlierLead ??
    match ??
    store.contacts.create({...blankContact('prospector', now), id: prospectId});
  return store.contacts.update(contact, {
    ...filledIn(contact, lead),
    ...(contact.lat === null && {isApproximate: prospect.isApproximate}),
  });
}
