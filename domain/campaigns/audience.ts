import {phoneKey} from '../contacts/phones';
import type {Contact} from '../contacts/records';
import type {MessageContent} from '../inbox/message';
import {wordsOf} from '../search/searchKeys';
import type {TemplateChannel} from '../templates/records';
import type {Exclusion} from './records';

/** Where a campaign would reach the contact. */
export function addressOn(
  channel: TemplateChannel,
  {emails, bouncedEmails = [], phones: [phone], handles}: Contact,
): string | undefined {
  if (channel === 'email') {
    return emails.find(email => !bouncedEmails.includes(email));
  }
  return phone ? phoneKey(phone) : handles.whatsapp;
}

export function exclusionOf(channel: TemplateChannel, contact: Contact | null): Exclusion | null {
  if (!contact || !addressOn(channel, contact)) {
    return 'no-address';
  }
  return contact.optOuts.includes(channel) ? 'opted-out' : null;
}

/** A function that is shown a segment's contacts in turn, and says why each is left out, if it is. */
export function audienceSieve(channel: TemplateChannel) {
  const seen = new Set<string | undefined>();
  return (contact: Contact): Exclusion | null => {
    const address = addressOn(channel, contact);
    const exclusion = exclusionOf(channel, contact) ?? (seen.has(address) ? 'duplicate' : null);
    seen.add(address);
    return exclusion;
  };
}

const stopWords = ['stop', 'baja', 'sair'];

/** Only as a whole message, since "planta baja" is an address. */
export const asksToStop = ({text}: MessageContent) => stopWords.includes(wordsOf(text).join(' '));
