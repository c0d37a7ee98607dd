import type {ChannelType} from '../channels/channelTypes';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {fold, searchKeysOf} from '../search/searchKeys';
import type {CustomField} from './customFields';
import {matchKeysOf, type Identifiers} from './matching';

export const contactSources = ['manual', 'csv', 'prospector', 'inbound'] as const;

export type MarketingChannel = ChannelType | 'email';

export interface Contact extends Identifiers {
  id: string;
  names: string;
  company: string;
  address: string;
  customFields: Record<string, string | number>;
  tags: string[];
  leadScore: number;
  /** Why the score is what it is, in a few words each. */
  leadReasons?: string[];
  /** What they have told the assistant. */
  qualification?: {need?: string; budget?: string; timing?: string};
  source: (typeof contactSources)[number];
  /** Where this person has asked for no marketing. */
  optOuts: MarketingChannel[];
  /** Addresses that a mail server has said do not exist, which campaigns pass over. */
  bouncedEmails?: string[];
  segmentIds: string[];
  /** Contacts that look like duplicates of this one, and are known not to be. */
  distinctFrom?: string[];
  lat: number | null;
  lng: number | null;
  /** The place is only the centre of their city. */
  isApproximate?: boolean;
  createdAt: Instant;
  sortName: string;
  matchKeys: string[];
  searchKeys: string[];
}

/** Named after a contact that was merged away, so that whatever still names it finds its heir. */
export interface ContactMerge {
  id: string;
  intoId: string;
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
  segmentIds: [],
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
      bookkeeping: [
        'sortName',
        'matchKeys',
        'searchKeys',
        'otherHandleKeys',
        'leadReasons',
        'qualification',
        'segmentIds',
        'distinctFrom',
        'isApproximate',
        'bouncedEmails',
        'createdAt',
      ],
    },
    derive: contact => ({
      sortName: fold(contactLabel(contact)),
      matchKeys: matchKeysOf(contact),
      searchKeys: searchKeysOf({
        texts: [contact.names, ...contact.emails, contact.company, ...contact.tags],
        phones: contact.phones,
      }),
    }),
    indexes: [
      ['[]searchKeys', 'sortName'],
      ['[]segmentIds', 'sortName'],
      ['lat', 'lng'],
      ['[]searchKeys', 'lat', 'lng'],
    ],
    unindexed: [
      'customFields',
      'handles',
      'otherHandleKeys',
      'address',
      'leadReasons',
      'qualification',
      'distinctFrom',
    ],
  }),
  contactFields: defineCollection<CustomField>({
    readers: 'members',
    audit: {label: field => field.name},
    unindexed: ['choices'],
  }),
  contactMerges: defineCollection<ContactMerge>({readers: 'nobody', audit: false}),
};
