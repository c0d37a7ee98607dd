import {channelTypes} from '@domain/channels/channelTypes';
import {spacedPhone} from '@domain/contacts/readPhone';
import {contactLabel, type Contact} from '@domain/contacts/records';
import {commonText} from '@shared/locales';

export const shownName = (contact: Contact) =>
  contactLabel(contact) || commonText('unnamedCustomer');

export const channelsOf = ({handles}: Pick<Contact, 'handles'>) =>
  channelTypes.filter(type => handles[type]);

/** What tells this contact from another of the same name. */
export function shownDetail(contact: Contact): string {
  const [reach] = [
    ...contact.phones.slice(0, 1).map(spacedPhone),
    ...contact.emails,
    ...channelsOf(contact).map(type => commonText(`channel.${type}`)),
  ];
  return [contact.company !== contact.names && contact.company, reach].filter(Boolean).join(' · ');
}
