/** How a sender, an imported row or a typed contact is recognised as someone already known. */
import type {ChannelType} from '../channels/channelTypes';
import {unique} from '../kernel/lists';
import {phoneKey} from './phones';

export interface Identifiers {
  /** E.164. */
  phones: string[];
  emails: string[];
  handles: Partial<Record<ChannelType, string>>;
  /** Keys of further handles on channels that `handles` already fills, such as a second page. */
  otherHandleKeys: string[];
}

export const handleKey = (type: string, handle: string) => `${type}:${handle}`;

/** Strongest first. Two records that share a key are the same customer. */
export function matchKeysOf({
  handles = {},
  otherHandleKeys = [],
  phones = [],
  emails = [],
}: Partial<Identifiers>): string[] {
  return unique([
    ...Object.entries(handles).map(([type, handle]) => handleKey(type, handle)),
    ...otherHandleKeys,
    ...phones.map(phone => `phone:${phoneKey(phone)}`),
    ...emails.map(email => `email:${email.toLowerCase()}`),
  ]);
}

/** What a provider vouches for about a person. At least one of handle and phone is there. */
export interface Sender {
  handle?: string;
  /** E.164. */
  phone?: string;
  name?: string;
}

export const identifiersOf = (
  type: ChannelType,
  {handle, phone}: Sender,
): Pick<Identifiers, 'handles' | 'phones'> => ({
  handles: handle ? {[type]: handle} : {},
  phones: phone ? [phone] : [],
});

/** By handle, then by the exact phone, then by another form of the phone. */
export function bestMatch<Known extends Identifiers>(
  candidates: readonly Known[],
  type: ChannelType,
  {handle, phone}: Sender,
): Known | undefined {
  return (
    candidates.find(known => handle && matchKeysOf(known).includes(handleKey(type, handle))) ??
    candidates.find(known => phone && known.phones.includes(phone)) ??
    candidates.find(known => phone && known.phones.map(phoneKey).includes(phoneKey(phone)))
  );
}

/** The known identifiers with whatever the sender adds to them. */
export function withSender(
  known: Identifiers,
  type: ChannelType,
  {handle, phone}: Sender,
): Omit<Identifiers, 'emails'> {
  const {handles, otherHandleKeys} = known;
  const isNewPhone = phone && !known.phones.map(phoneKey).includes(phoneKey(phone));
  const phones = isNewPhone ? [...known.phones, phone] : known.phones;
  if (!handle || matchKeysOf(known).includes(handleKey(type, handle))) {
    return {phones, handles, otherHandleKeys};
  }
  return handles[type]
    ? {phones, handles, otherHandleKeys: [...otherHandleKeys, handleKey(type, handle)]}
    : {phones, handles: {...handles, [type]: handle}, otherHandleKeys};
}
