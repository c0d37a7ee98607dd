import {filledIn, tagsIn} from '@domain/contacts/details';
import {matchKeysOf} from '@domain/contacts/matching';
import {blankContact, type Contact} from '@domain/contacts/records';
import {businessName, type Prospect} from '@domain/prospects/records';
import type {Unit} from '@server/core/store/Unit';
import {ensureField} from '../contacts/customFields';
import {contactOrHeir, contactsHolding} from '../contacts/lookUp';

const websiteField = {en: 'Website', es: 'Sitio web'};

/** A prospect who is already a contact fills that contact in, so there is only ever one. */
export async function addAsLead(unit: Unit, prospect: Prospect): Promise<Contact> {
  const {store, workspace, now} = unit;
  const [namesake, [holder], fields] = await Promise.all([
    contactOrHeir(unit, prospect.id),
    contactsHolding(unit, matchKeysOf(prospect)),
    store.contactFields.find(),
  ]);
  const lead = {
    ...prospect,
    names: prospect.names || prospect.company,
    company: businessName(prospect),
    tags: tagsIn([prospect.category, ...prospect.tags]),
    customFields: {
      ...Object.fromEntries(
        Object.entries(prospect.customFields).filter(([id]) =>
          fields.some(field => field.id === id),
        ),
      ),
      ...(prospect.website && {
        [ensureField(unit, fields, websiteField[workspace.language]).id]: prospect.website,
      }),
    },
  };
  const contact =
    namesake ??
    holder ??
    store.contacts.create({...blankContact('prospector', now), id: prospect.id});
  return store.contacts.update(contact, {
    ...filledIn(contact, lead),
    ...(contact.lat === null && {isApproximate: prospect.isApproximate}),
  });
}
