import {channelTypes} from '../channels/channelTypes';
import {groupBy, unique} from '../kernel/lists';
import {fold} from '../search/searchKeys';
import {matchKeysOf} from './matching';
import {phoneKey} from './phones';
import type {Contact} from './records';

/** What can be known of someone before they are a contact: from a file, or as a prospect. */
export type ContactDetails = Pick<
  Contact,
  | 'names'
  | 'phones'
  | 'emails'
  | 'handles'
  | 'otherHandleKeys'
  | 'company'
  | 'address'
  | 'tags'
  | 'customFields'
  | 'optOuts'
  | 'leadScore'
  | 'lat'
  | 'lng'
>;

const firstOfEach = (texts: readonly string[], keyOf: (text: string) => string) =>
  [...groupBy(texts, keyOf).values()].map(([first]) => first);

export const distinctPhones = (phones: readonly string[]) => firstOfEach(phones, phoneKey);

/** Trimmed, without blanks, and once each whatever their case or accents. */
export const distinctWords = (texts: readonly string[]) =>
  firstOfEach(texts.map(text => text.trim()).filter(Boolean), fold);

export const tagsIn = (texts: readonly string[]) =>
  distinctWords(texts.flatMap(text => text.split(/[,;|\n]|:::/)));

/** From keys such as `instagram:123`. The first on each channel is the contact's handle there. */
export function handlesFrom(keys: readonly string[]): Pick<Contact, 'handles' | 'otherHandleKeys'> {
  const found: ReturnType<typeof handlesFrom> = {handles: {}, otherHandleKeys: []};
  for (const key of unique(keys)) {
    const type = channelTypes.find(each => key.startsWith(`${each}:`));
    if (type && found.handles[type]) {
      found.otherHandleKeys.push(key);
    } else if (type) {
      found.handles[type] = key.slice(type.length + 1);
    }
  }
  return found;
}

export const handleKeysOf = ({handles, otherHandleKeys}: ContactDetails) =>
  matchKeysOf({handles, otherHandleKeys});

/** Everything in `known`, and whatever `more` adds to it. Nothing is erased, opt-outs least of all. */
export function filledIn(known: ContactDetails, more: ContactDetails): ContactDetails {
  const {lat, lng} = known.lat === null ? more : known;
  return {
    names: known.names || more.names,
    phones: distinctPhones([...known.phones, ...more.phones]),
    emails: unique([...known.emails, ...more.emails]),
    ...handlesFrom([known, more].flatMap(handleKeysOf)),
    company: known.company || more.company,
    address: known.address || more.address,
    tags: distinctWords([...known.tags, ...more.tags]),
    customFields: {...more.customFields, ...known.customFields},
    optOuts: unique([...known.optOuts, ...more.optOuts]),
    leadScore: known.leadScore || more.leadScore,
    lat,
    lng,
  };
}
