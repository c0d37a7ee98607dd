import {z} from 'zod';
import type {FileLink} from '../files/records';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, wholeNumber} from '../kernel/fields';
import {percentage} from '../money/fields';
import {localDate} from '../time/fields';
import {lineList} from './lines';
import {usualTaxSettings} from './records';

const terms = optionalText(4000);
const ofQuote = z.object({quoteId: recordId});

/** Changes the deal's draft, or makes its first quote, or makes a revision of the one that was sent. */
export const saveQuote = defineCommand({
  name: 'quotes.save',
  permission: 'quotes.edit',
  input: z.object({
    /** An open deal, or the conversation to start one from. */
    for: z.union([z.object({dealId: recordId}), z.object({conversationId: recordId})]),
    lines: lineList.refine(lines => lines.length > 0, 'quote-empty'),
    /** These three come from the settings when they are left out. */
    taxRate: percentage.optional(),
    validUntil: localDate.optional(),
    terms: terms.unwrap().optional(),
  }),
  result: returns<{quoteId: string; dealId: string}>(),
});

export const makeQuotePdf = defineCommand({
  name: 'quotes.makePdf',
  permission: 'deals.view',
  input: ofQuote,
  result: returns<FileLink>(),
});

/** Freezes a quote that goes out some other way, and gives its PDF with the customer's link in it. */
export const shareQuote = defineCommand({
  name: 'quotes.share',
  permission: 'quotes.edit',
  input: ofQuote,
  result: returns<FileLink>(),
});

export const sendQuote = defineCommand({
  name: 'quotes.send',
  permission: 'quotes.edit',
  input: ofQuote.extend({conversationId: recordId}),
});

export const quoteAnswer = z.object({answer: z.enum(['accepted', 'rejected'])});

/** For a customer who answered in person or in the chat. */
export const recordQuoteAnswer = defineCommand({
  name: 'quotes.recordAnswer',
  permission: 'quotes.edit',
  input: ofQuote.extend(quoteAnswer.shape),
});

export const saveTaxSettings = defineCommand({
  name: 'quotes.saveTaxSettings',
  permission: 'admin.tax',
  input: z.object({
    legalName: optionalText(160),
    taxId: optionalText(40),
    defaultRate: percentage,
    pricesIncludeTax: z.boolean().default(usualTaxSettings.pricesIncludeTax),
    validForDays: wholeNumber(1, 365).default(usualTaxSettings.validForDays),
    terms,
  }),
});
