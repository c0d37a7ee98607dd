import type {Contact, MarketingChannel} from '@domain/contacts/records';
import {unique} from '@domain/kernel/lists';
import type {Unit} from '@server/core/store/Unit';

export function setConsent(
  {store}: Unit,
  contact: Contact,
  channel: MarketingChannel,
  isAllowed: boolean,
): void {
  const {optOuts} = contact;
  store.contacts.update(contact, {
    optOuts: isAllowed ? optOuts.filter(each => each !== channel) : unique([...optOuts, channel]),
  });
}
