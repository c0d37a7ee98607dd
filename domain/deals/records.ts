import type {Contact} from '../contacts/records';
import type {Lot} from '../inventory/holds';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Decimal} from '../money/decimal';
import type {QuoteLine} from '../quotes/lines';
import {fold, searchKeysOf} from '../search/searchKeys';

export const mostStages = 12;
export const mostPartners = 200;

export interface Stage {
  id: string;
  name: string;
  order: number;
  /** Sending a quote moves its deal forward to this stage. True for at most one stage. */
  isQuoteStage?: boolean;
}

export const dealStatuses = ['open', 'won', 'lost'] as const;
export type DealStatus = (typeof dealStatuses)[number];

/** Where a deal stood after a move, a closing or a reopening. */
export interface DealStep {
  stageId: string;
  stageName: string;
  status: DealStatus;
  uid: string;
  at: Instant;
}

export interface Deal {
  id: string;
  title: string;
  contactId: string;
  /** Copies from the contact, for the board and for reports. */
  contactName: string;
  leadScore: number;
  source: Contact['source'];
  /** The conversation that it started from. */
  conversationId: string | null;
  stageId: string;
  /** It follows the current quote, or else the items, or else is typed. */
  value: Decimal;
  /** The value before tax. */
  netValue: Decimal;
  items: QuoteLine[];
  quoteId: string | null;
  status: DealStatus;
  lostReason: string;
  ownerUid: string;
  partnerId: string | null;
  /** What winning took out of stock, which reopening puts back. */
  soldLots: Lot[];
  stageHistory: DealStep[];
  createdAt: Instant;
  /** The time of its last step. */
  movedAt: Instant;
  closedAt: Instant | null;
}

export const boardTotalsId = 'open';

/** The open deals of each stage, added up. */
export interface BoardTotals {
  id: string;
  stages: Record<string, {count: number; hundredths: number}>;
}

export interface Partner {
  id: string;
  name: string;
  commissionPct: Decimal;
  sortName: string;
  searchKeys: string[];
}

/** Named after the deal that was won. It outlives the deal, and so holds nothing about the customer. */
export interface Commission {
  id: string;
  partnerId: string;
  dealTitle: string;
  netValue: Decimal;
  commissionPct: Decimal;
  amount: Decimal;
  at: Instant;
}

export const dealCollections = {
  stages: defineCollection<Stage>({
    readers: ['deals.view', 'deals.stages', 'reports.view'],
    audit: {label: stage => stage.name},
  }),
  deals: defineCollection<Deal>({
    readers: ['deals.view'],
    ofContact: {copiesName: true},
    audit: {
      label: deal => deal.title || deal.contactName,
      bookkeeping: [
        'contactName',
        'leadScore',
        'source',
        'conversationId',
        'netValue',
        'quoteId',
        'soldLots',
        'stageHistory',
        'createdAt',
        'movedAt',
        'closedAt',
      ],
      withheld: ['items'],
    },
    indexes: [
      ['stageId', 'status', '-movedAt'],
      ['status', '-movedAt'],
      ['contactId', '-movedAt'],
      ['ownerUid', 'status'],
    ],
    unindexed: ['items', 'soldLots', 'stageHistory', 'lostReason'],
  }),
  boardTotals: defineCollection<BoardTotals>({
    readers: ['deals.view', 'deals.stages'],
    audit: false,
    unindexed: ['stages'],
  }),
  partners: defineCollection<Partner, 'sortName' | 'searchKeys'>({
    readers: ['deals.view', 'admin.partners'],
    audit: {label: partner => partner.name, bookkeeping: ['sortName', 'searchKeys']},
    derive: ({name}) => ({sortName: fold(name), searchKeys: searchKeysOf({texts: [name]})}),
    indexes: [['[]searchKeys', 'sortName']],
  }),
  commissions: defineCollection<Commission>({
    readers: ['admin.partners'],
    audit: {label: commission => commission.dealTitle, bookkeeping: ['dealTitle', 'at']},
    indexes: [['partnerId', '-at']],
  }),
};
