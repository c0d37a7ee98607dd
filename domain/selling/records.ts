import type {FailureReason} from '../inbox/message';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

export const partsOfDay = ['any', 'morning', 'afternoon'] as const;
export type PartOfDay = (typeof partsOfDay)[number];

/** A customer's place in a waiting list: for a sold-out variant, or for an earlier appointment. */
export interface Wait {
  id: string;
  contactId: string;
  contactName: string;
  kind: 'stock' | 'slot';
  /** The list: a variant's id, or an agent's uid. */
  listId: string;
  /** The variant, or the appointment to bring forward. */
  subjectId: string;
  /** Of the variant, or of the appointment's service. */
  name: string;
  qty: number;
  partOfDay: PartOfDay;
  status: 'waiting' | 'told' | 'moved' | 'ended';
  /** Why they could not be told, the last time that it was their turn. They keep their place. */
  problem: FailureReason | null;
  /** The starts of the slots on offer to them. */
  offers: Instant[];
  /** An offer that they have tapped, until it is settled. */
  acceptance: {start: Instant; conversationId: string} | null;
  createdAt: Instant;
}

/** Named after a product: what customers asked for while it was sold out. */
export interface MissedDemand {
  id: string;
  name: string;
  photo: string | null;
  requests: number;
  /** What those units would have sold for. */
  hundredths: number;
  /** Both by variant id. */
  units: Record<string, number>;
  variantNames: Record<string, string>;
}

export const sellingCollections = {
  waits: defineCollection<Wait>({
    readers: ['inbox.view', 'inventory.hold', 'agenda.book'],
    ofContact: {copiesName: true},
    audit: {
      label: wait => wait.contactName,
      bookkeeping: [
        'contactName',
        'listId',
        'subjectId',
        'problem',
        'offers',
        'acceptance',
        'createdAt',
      ],
    },
    indexes: [
      ['listId', 'status', 'createdAt'],
      ['kind', 'status', 'createdAt'],
      ['subjectId', 'status', 'createdAt'],
      ['contactId', 'status', 'createdAt'],
      ['contactId', '-createdAt'],
    ],
    unindexed: ['offers', 'acceptance'],
  }),
  missedDemand: defineCollection<MissedDemand>({
    readers: ['inventory.view', 'reports.view'],
    audit: false,
    unindexed: ['units', 'variantNames'],
  }),
};
