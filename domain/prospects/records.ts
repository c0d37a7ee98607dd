import type {ContactDetails} from '../contacts/details';
import {defineCollection} from '../kernel/defineCollection';
import {searchKeysOf} from '../search/searchKeys';

export interface Point {
  lat: number;
  lng: number;
}

/** A business from an imported list, which may become a lead. */
export interface Prospect extends Omit<ContactDetails, keyof Point>, Point {
  id: string;
  category: string;
  website: string;
  /** Placed at the centre of its city, for want of coordinates. */
  isApproximate: boolean;
  searchKeys: string[];
}

export const businessName = ({company, names}: Pick<Prospect, 'company' | 'names'>) =>
  company || names;

export const prospectCollections = {
  prospects: defineCollection<Prospect, 'searchKeys'>({
    readers: 'nobody',
    audit: {
      label: businessName,
      bookkeeping: ['searchKeys', 'isApproximate', 'otherHandleKeys', 'leadScore'],
    },
    derive: ({company, names, category, tags}) => ({
      searchKeys: searchKeysOf({texts: [company, category, names, ...tags]}),
    }),
    indexes: [
      ['lat', 'lng'],
      ['[]searchKeys', 'lat', 'lng'],
    ],
    unindexed: ['customFields', 'handles', 'address', 'website', 'searchKeys'],
  }),
};
