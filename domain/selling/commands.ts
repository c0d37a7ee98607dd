import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {recordId, wholeNumber} from '../kernel/fields';
import type {Decimal} from '../money/decimal';
import {mostPerLine} from '../quotes/lines';
import {partsOfDay} from './records';

/** A variant as it can be offered to a customer. */
export interface Offering {
  id: string;
  productId: string;
  name: string;
  sku: string;
  price: Decimal;
  /** Without held units. Null for a service. */
  available: number | null;
}

export interface DraftedLine {
  /** The customer's own words. */
  said: string;
  qty: number;
  match: Offering | null;
  /** What the agent should check. */
  doubt: 'product' | 'quantity' | null;
  /** The likeliest variants, the match among them, when the product is in doubt. */
  alternatives: Offering[];
}

export interface DraftedQuote {
  contactName: string;
  /** An open deal of this customer that has no items yet. */
  dealId: string | null;
  /** What was read: the message's text, or the words of a voice message. */
  text: string;
  lines: DraftedLine[];
}

/** Saves nothing. Without a message's id, it reads the customer's latest. */
export const draftQuote = defineCommand({
  name: 'selling.draftQuote',
  permission: 'quotes.edit',
  input: z.object({conversationId: recordId, messageId: recordId.optional()}),
  result: returns<DraftedQuote>(),
});

export const waitForStock = defineCommand({
  name: 'selling.waitForStock',
  permission: 'inventory.hold',
  input: z.object({
    contactId: recordId,
    variantId: recordId,
    qty: wholeNumber(1, mostPerLine).default(1),
  }),
  result: returns<{waitId: string}>(),
});

export const waitForSlot = defineCommand({
  name: 'selling.waitForSlot',
  permission: 'agenda.book',
  input: z.object({appointmentId: recordId, partOfDay: z.enum(partsOfDay).default('any')}),
  result: returns<{waitId: string}>(),
});

export const permissionOfWait = {stock: 'inventory.hold', slot: 'agenda.book'} as const;

/** It needs the permission of the wait's kind. */
export const endWait = defineCommand({
  name: 'selling.endWait',
  permission: 'member',
  input: z.object({waitId: recordId}),
});
