import type {ChannelType} from '../channels/channelTypes';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {fold, searchKeysOf} from '../search/searchKeys';
import {matchKeysOf, type Identifiers} from './matching';

export interface Contact extends Identifiers {
  id: string;
  names: string;
  company: string;
  address: string;
  customFields: Record<string, string | number>;
  tags: string[];
  leadScore: number;
  source: 'manual' | 'csv' | 'prospector' | 'inbound';
  /** Where this person has asked for no marketing. */
  optOuts: (ChannelType | 'email')[];
  lat: number | null;
  lng: number | null;
  createdAt: Instant;
  sortName: string;
  matchKeys: string[];
  searchKeys: string[];
}

type Derived = 'sortName' | 'matchKeys' | 'searchKeys';

export const blankContact = (
  source: Contact['source'],
  createdAt: Instant,
): Omit<Contact, 'id' | Derived> => ({
  names: '',
  phones: [],
  emails: [],
  handles: {},
  otherHandleKeys: [],
  company: '',
  address: '',
  customFields: {},
  tags: [],
  leadScore: 0,
  optOuts: [],
  lat: null,
  lng: null,
  source,
  createdAt,
});

/** Empty for someone known only by a handle. */
export const contactLabel = ({
  names,
  phones,
  emails,
}: Pick<Contact, 'names' | 'phones' | 'emails'>) => names || phones[0] || emails[0] || '';

export const contactCollections = {
  contacts: defineCollection<Contact, Derived>({
    readers: ['contacts.view'],
    audit: {
      label: contactLabel,
      bookkeeping: ['sortName', 'matchKeys', 'searchKeys', 'otherHandleKeys', 'createdAt'],
    },
    derive: contact => ({
      sortName: fold(contactLabel(contact)),
      matchKeys: matchKeysOf(contact),
      searchKeys: searchKeysOf({
        texts: [contact.names, ...contact.emails, contact.company],
        phones: contact.phones,
      }),
    }),
    unindexed: ['customFields', 'handles', 'otherHandleKeys', 'address'],
  }),
};
