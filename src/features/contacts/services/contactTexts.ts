import {channelTypes} from '@domain/channels/channelTypes';
import {spacedPhone} from '@domain/contacts/readPhone';
import {contactLabel, type Contact} from '@domain/contacts/records';
import {commonText} from '@shared/locales';

/** With no-break spaces, so that a number never wraps. */
const formatFirstPhone = ({phones}: Contact) =>
  phones.slice(0, 1).map(phone => spacedPhone(phone).replace(/ /g, '\u00a0'));

export const shownName = (contact: Contact) =>
  contact.names ||
  contactLabel({...contact, phones: formatFirstPhone(contact)}) ||
  commonText('unnamedCustomer');

export const channelsOf = ({handles}: Pick<Contact, 'handles'>) =>
  channelTypes.filter(type => handles[type]);

/** The company and the first phone, email or channel, less whichever `shownName` already shows. */
export function formatContactDetail(contact: Contact): string {
  const name = shownName(contact);
  const identifier = [
    ...formatFirstPhone(contact),
    ...contact.emails,
    ...channelsOf(contact).map(type => commonText(`channel.${type}`)),
  ].find(text => text !== name);
  return [contact.company !== name && contact.company, identifier].filter(Boolean).join(' · ');
}
