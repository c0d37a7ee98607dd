import isEqual from 'fast-deep-equal';
import type * as commands from '@domain/contacts/commands';
import {typedValue} from '@domain/contacts/customFields';
import {distinctPhones} from '@domain/contacts/details';
import {matchKeysOf, type Identifiers} from '@domain/contacts/matching';
import {phoneKey} from '@domain/contacts/phones';
import {readPhone} from '@domain/contacts/readPhone';
import {blankContact, contactLabel, type Contact} from '@domain/contacts/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import type {Unit} from '@server/core/store/Unit';
import {prefetchSegments} from '../segments/membership';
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

/** A conversation stores its recipient, which must not remain a number that the contact has lost. */
function updateRecipients({store}: Unit, conversations: Conversation[], phones: string[]) {
  for (const conversation of conversations) {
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

export async function saveContact(unit: Unit, {contactId, ...input}: Input): Promise<Contact> {
  const {store, now} = unit;
  const [existing] = await Promise.all([
    contactId ? store.contacts.require(contactId) : null,
    // Prefetched for `readCustomFields`, in the same request as the contact.
    store.contactFields.getMany(Object.keys(input.customFields)),
  ]);
  const base = existing ?? blankContact('manual', now);
  const phoneEntries = readPhones(unit, input.phones, base.phones);
  const phones = distinctPhones(phoneEntries.filter(Boolean));
  const handles = Object.fromEntries(
    Object.entries(input.handles ?? base.handles).filter(([, handle]) => handle),
  );
  const [customFields, conversations] = await Promise.all([
    readCustomFields(unit, input.customFields, base.customFields),
    existing && !isEqual(phones, existing.phones)
      ? store.conversations.find({where: {contactId: existing.id}})
      : [],
    requireUnclaimed(
      unit,
      {phones: phoneEntries, emails: input.emails, handles},
      existing?.matchKeys ?? [],
    ),
    prefetchSegments(unit),
  ]);
  const details = {
    ...input,
    handles,
    customFields,
    phones,
    emails: unique(input.emails.filter(Boolean)),
  };
  if (!details.names && matchKeysOf(details).length === 0) {
    throw new Refusal('contact-blank', {field: 'names'});
  }
  updateRecipients(unit, conversations, phones);
  return existing
    ? store.contacts.update(existing, details)
    : store.contacts.create({...base, ...details});
}
