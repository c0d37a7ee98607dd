import {type Business} from '@dev/backend/Business';
import {saveDeal} from '@domain/deals/commands';
import {saveQuote, shareQuote} from '@domain/quotes/commands';
import {addContact} from './addContact';

export const consulting = {name: 'Consulting', qty: 2, unitPrice: '100', discountPct: '10'};

export async function addDeal(business: Business, details = {}) {
  const contactId = details.contactId ?? (await addContact(business)).id;
  return {contactId, ...(await business.run(saveDeal, {contactId, ...details}))};
}

/** A deal whose quote has gone out, with the address where the customer answers. */
export async function addSentQuote(business: Business, quote = {}, dealDetails = {}) {
  const deal = await addDeal(business, dealDetails);
  const {quoteId} = await business.run(saveQuote, {for: deal, lines: [consulting], ...quote});
  await business.run(shareQuote, {quoteId});
  return {...deal, quoteId, answerUrl: (await business.get('quotes', quoteId)).answerUrl};
}

/** The page that the customer lands on. */
export const answerAt = async (url: string, answer: string) =>
  (await fetch(url, {method: 'POST', body: new URLSearchParams({answer})})).text();
