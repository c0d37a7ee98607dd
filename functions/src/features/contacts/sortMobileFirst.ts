import {isValidPhoneNumber as isMobileNumber} from 'libphonenumber-js/mobile';
import {phoneKey} from '@domain/contacts/phones';
import {unique} from '@domain/kernel/lists';

/** WhatsApp messages go to a contact's first phone, and files often list the landline first. */
export function sortMobileFirst(phones: string[]): string[] {
  if (phones.length < 2) {
    return phones;
  }
  const mobiles = phones.filter(phone => isMobileNumber(phone) || isMobileNumber(phoneKey(phone)));
  return unique([...mobiles, ...phones]);
}
