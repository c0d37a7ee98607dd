import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Decimal} from '../money/decimal';
import type {Counter} from '../system/records';
import type {LocalDate} from '../time/zonedTime';
import type {QuoteLine} from './lines';

export const quoteStatuses = ['draft', 'sent', 'accepted', 'rejected'] as const;

export interface QuoteParties {
  legalName: string;
  taxId: string;
  /** The name first, then whatever else is known. */
  customer: string[];
}

export interface Quote {
  id: string;
  dealId: string;
  contactId: string;
  contactName: string;
  /** Such as `Q-0012`, or `Q-0012-R2` for its second version. */
  number: string;
  sequence: number;
  revision: number;
  lines: QuoteLine[];
  taxRate: Decimal;
  pricesIncludeTax: boolean;
  currency: string;
  total: Decimal;
  /** The last day on which it can be accepted. */
  validUntil: LocalDate;
  terms: string;
  status: (typeof quoteStatuses)[number];
  replacedById: string | null;
  /** These three are set when it is sent, and never change after that. */
  parties: QuoteParties | null;
  answerUrl: string;
  pdfUrl: string;
  /** The variant that there was too little of when it was accepted, so that nothing was held. */
  shortOf?: string;
  createdByUid: string;
  createdAt: Instant;
  sentAt: Instant | null;
  decidedAt: Instant | null;
}

/** A workspace has one, once an admin has saved it. */
export interface TaxSettings {
  id: string;
  legalName: string;
  taxId: string;
  defaultRate: Decimal;
  pricesIncludeTax: boolean;
  validForDays: number;
  terms: string;
}

export const usualTaxSettings: TaxSettings = {
  id: 'current',
  legalName: '',
  taxId: '',
  defaultRate: '0',
  pricesIncludeTax: false,
  validForDays: 15,
  terms: '',
};

export const taxingOf = ({defaultRate, pricesIncludeTax}: TaxSettings) => ({
  taxRate: defaultRate,
  pricesIncludeTax,
});

export const quoteCollections = {
  quotes: defineCollection<Quote, 'number'>({
    readers: ['deals.view'],
    ofContact: {copiesName: true},
    audit: {
      label: quote => quote.number,
      bookkeeping: [
        'dealId',
        'contactName',
        'number',
        'sequence',
        'revision',
        'currency',
        'replacedById',
        'parties',
        'answerUrl',
        'pdfUrl',
        'shortOf',
        'createdByUid',
        'createdAt',
        'sentAt',
        'decidedAt',
      ],
      withheld: ['lines', 'terms'],
    },
    derive: ({sequence, revision}) => ({
      number: `Q-${String(sequence).padStart(4, '0')}${revision > 1 ? `-R${revision}` : ''}`,
    }),
    indexes: [
      ['dealId', '-createdAt'],
      ['contactId', '-createdAt'],
      ['status', '-createdAt'],
    ],
    unindexed: ['lines', 'terms', 'parties', 'answerUrl', 'pdfUrl'],
  }),
  quoteNumbers: defineCollection<Counter>({readers: 'nobody', audit: false}),
  taxSettings: defineCollection<TaxSettings>({
    readers: 'members',
    audit: {label: settings => settings.legalName, withheld: ['terms']},
  }),
};
