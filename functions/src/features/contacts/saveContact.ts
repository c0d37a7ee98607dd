import type * as commands from '@domain/contacts/commands';
import {typedValue} from '@domain/contacts/customFields';
import {distinctPhones} from '@domain/contacts/details';
import {matchKeysOf, type Identifiers} from '@domain/contacts/matching';
import {phoneKey} from '@domain/contacts/phones';
import {readPhone} from '@domain/contacts/readPhone';
import {blankContact, contactLabel, type Contact} from '@domain/contacts/records';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import type {Unit} from '@server/core/store/Unit';
import {contactsHolding} from './lookUp';

type Input = ParsedInputOf<typeof commands.saveContact>;

/** Blanks keep their place, so that a refusal shows beside the entry that it is about. */
function readPhones({workspace}: Unit, typed: string[], known: string[]) {
  return typed.map((text, index) => {
    // A number that a channel vouched for stands, even if the numbering plans do not list it.
    const phone = text === '' || known.includes(text) ? text : readPhone(text, workspace.country);
    if (phone === null) {
      throw new Refusal('invalid-phone', {field: `phones.${index}`});
    }
    return phone;
  });
}

async function requireUnclaimed(
  unit: Unit,
  {phones, emails, handles}: Omit<Identifiers, 'otherHandleKeys'>,
  known: string[],
) {
  const entries = [
    ...phones.map((phone, index) => phone && {field: `phones.${index}`, phones: [phone]}),
    ...emails.map((email, index) => email && {field: `emails.${index}`, emails: [email]}),
    ...Object.entries(handles).map(([type, handle]) => ({
      field: `handles.${type}`,
      handles: {[type]: handle},
    })),
  ];
  const added = entries
    .flatMap(entry => (entry ? matchKeysOf(entry).map(key => ({key, field: entry.field})) : []))
    .filter(({key}) => !known.includes(key));
  const [holder] = await contactsHolding(
    unit,
    added.map(({key}) => key),
  );
  if (holder) {
    throw new Refusal('contact-exists', {
      field: added.find(({key}) => holder.matchKeys.includes(key))?.field,
      values: {name: contactLabel(holder)},
    });
  }
}

async function readCustomFields(
  {store}: Unit,
  typed: Input['customFields'],
  known: Contact['customFields'],
) {
  const values = {...known};
  const changedIds = Object.keys(typed).filter(
    id => typeof typed[id] === 'string' && typed[id] !== String(known[id] ?? ''),
  );
  for (const field of await Promise.all(
    changedIds.map(id => store.contactFields.require(id, `customFields.${id}`)),
  )) {
    const text = typed[field.id];
    if (text) {
      values[field.id] = typedValue(field, text, `customFields.${field.id}`);
    } else {
      delete values[field.id];
    }
  }
  return values;
}

/** Conversations remember where to write, and a number that was corrected must get nothing more. */
async function readdress({store}: Unit, {id: contactId, phones}: Contact) {
  for (const conversation of await store.conversations.find({where: {contactId}})) {
    const {phone, handle} = conversation.recipient;
    const isOutdated = phone ? !phones.map(phoneKey).includes(phoneKey(phone)) : !handle;
    if (conversation.channelType === 'whatsapp' && isOutdated) {
      store.conversations.update(conversation, {
        recipient: {phone: phones[0]},
        lastCustomerMessageAt: null,
      });
    }
  }
}

export async function saveContact(unit: Unit, {contactId, ...typed}: Input): Promise<Contact> {
  const {store, now} = unit;
  const existing = contactId ? await store.contacts.require(contactId) : null;
  const known = existing ?? blankContact('manual', now);
  const phones = readPhones(unit, typed.phones, known.phones);
  const handles = Object.fromEntries(
    Object.entries(typed.handles ?? known.handles).filter(([, handle]) => handle),
  );
  const [customFields] = await Promise.all([
    readCustomFields(unit, typed.customFields, known.customFields),
    requireUnclaimed(unit, {phones, emails: typed.emails, handles}, existing?.matchKeys ?? []),
  ]);
  const details = {
    ...typed,
    handles,
    customFields,
    phones: distinctPhones(phones.filter(Boolean)),
    emails: unique(typed.emails.filter(Boolean)),
  };
  if (!details.names && matchKeysOf(details).length === 0) {
    throw new Refusal('contact-blank', {field: 'names'});
  }
  if (!existing) {
    return store.contacts.create({...known, ...details});
  }
  const contact = store.contacts.update(existing, details);
  if (String(contact.phones) !== String(existing.phones)) {
    await readdress(unit, contact);
  }
  return contact;
}
