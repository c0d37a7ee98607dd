import type {ChannelType} from '../channels/channelTypes';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {fold, searchKeysOf} from '../search/searchKeys';
import type {Counter} from '../system/records';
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
  /** Set from its deletion until a job has removed its records, and then the contact itself. */
  isDeleting?: boolean;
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

/** Empty for a contact that has only a handle. */
export const contactLabel = ({
  names,
  company,
  phones,
  emails,
}: Pick<Contact, 'names' | 'company' | 'phones' | 'emails'>) =>
  names || company || phones[0] || emails[0] || '';

/** Up to 20 characters without a space, at least one of them a digit. */
const codePattern = /^(?=.*\d)\S{1,20}$/;
const isoDatePattern = /^\d{4}-\d\d-\d\d$/;

/** Custom values such as a tax id or a customer code. Sorted, because a map has no stable order. */
const getCustomCodes = ({customFields}: Contact) =>
  Object.values(customFields)
    .filter(value => typeof value === 'string')
    .filter(text => codePattern.test(text) && !isoDatePattern.test(text))
    .sort();

function deriveKeys(contact: Contact): Partial<Contact> {
  if (contact.isDeleting) {
    // Without these fields, no list, search, segment or incoming message finds the contact.
    return {sortName: undefined, matchKeys: [], searchKeys: [], segmentIds: []};
  }
  const {names, emails, company, tags, phones} = contact;
  return {
    sortName: fold(contactLabel(contact)),
    matchKeys: matchKeysOf(contact),
    searchKeys: searchKeysOf({
      texts: [names, ...emails, company, ...tags],
      codes: getCustomCodes(contact),
      phones,
    }),
  };
}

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
        'isDeleting',
        'bouncedEmails',
        'createdAt',
      ],
    },
    derive: deriveKeys,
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
  contactKeyCounts: defineCollection<Counter>({
    readers: 'nobody',
    audit: false,
    unindexed: ['count'],
  }),
  contactMerges: defineCollection<ContactMerge>({readers: 'nobody', audit: false}),
};
