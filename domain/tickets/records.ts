import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {searchKeysOf} from '../search/searchKeys';
import type {Counter} from '../system/records';
import {slaOrderOf, type Priority, type SlaClock} from './sla';

export const ticketStatuses = ['new', 'open', 'pending', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];
export const isDone = (status: TicketStatus) => status === 'resolved' || status === 'closed';

export const mostTicketsPerIncident = 200;

export interface Ticket extends SlaClock {
  id: string;
  number: number;
  subject: string;
  contactId: string;
  contactName: string;
  conversationId: string | null;
  status: TicketStatus;
  assigneeUid: string | null;
  resolvedByUid: string | null;
  incidentId: string | null;
  /** Its incident's latest update did not reach this customer. */
  missedUpdate: boolean;
  slaOrder: number;
  searchKeys: string[];
}

export type TicketHappening =
  | {kind: 'created' | 'breached' | 'left-incident' | 'update-missed'}
  | {kind: 'status'; status: TicketStatus}
  | {kind: 'priority'; priority: Priority}
  | {kind: 'assigned'; assigneeUid: string | null}
  | {kind: 'note' | 'joined-incident' | 'update-messaged' | 'update-emailed'; text: string};

/** One line of a ticket's history. */
export interface TicketEvent {
  id: string;
  ticketId: string;
  contactId: string;
  what: TicketHappening;
  uid: string;
  at: Instant;
}

/** A cause that several tickets share. */
export interface Incident {
  id: string;
  name: string;
  status: 'open' | 'resolved';
  ticketCount: number;
  missedCount: number;
  createdAt: Instant;
  resolvedAt: Instant | null;
}

export interface IncidentUpdate {
  id: string;
  incidentId: string;
  text: string;
  customerCount: number;
  /** One ticket of each customer who has not been written to yet. */
  waitingTicketIds: string[];
  uid: string;
  at: Instant;
}

export const ticketCollections = {
  tickets: defineCollection<Ticket, 'slaOrder' | 'searchKeys'>({
    ofContact: {copiesName: true},
    readers: ['tickets.view'],
    audit: {
      label: ({number, subject}) => `#${number} ${subject}`,
      bookkeeping: [
        'number',
        'contactName',
        'conversationId',
        'resolvedAt',
        'resolvedByUid',
        'missedUpdate',
        'slaOrder',
        'searchKeys',
        'createdAt',
      ],
      withheld: ['incidentId'],
    },
    derive: ticket => ({
      slaOrder: slaOrderOf(ticket),
      searchKeys: searchKeysOf({
        texts: [ticket.contactName, ticket.subject],
        codes: [String(ticket.number)],
      }),
    }),
    indexes: [
      ['assigneeUid', 'slaOrder'],
      ['assigneeUid', 'resolvedAt'],
      ['incidentId', 'slaOrder'],
      ['[]searchKeys', 'slaOrder'],
      ['contactId', '-createdAt'],
    ],
  }),
  ticketEvents: defineCollection<TicketEvent>({
    ofContact: {},
    readers: ['tickets.view'],
    audit: {label: () => '', bookkeeping: ['ticketId', 'uid', 'at'], withheld: ['what']},
    indexes: [['ticketId', '-at']],
    unindexed: ['what', 'at'],
  }),
  ticketCounters: defineCollection<Counter>({readers: 'nobody', audit: false}),
  incidents: defineCollection<Incident>({
    readers: ['tickets.view'],
    audit: {
      label: incident => incident.name,
      bookkeeping: ['ticketCount', 'missedCount', 'createdAt', 'resolvedAt'],
    },
    indexes: [['status', '-createdAt']],
  }),
  incidentUpdates: defineCollection<IncidentUpdate>({
    readers: ['tickets.view'],
    audit: {
      label: () => '',
      bookkeeping: ['incidentId', 'customerCount', 'waitingTicketIds', 'uid', 'at'],
      withheld: ['text'],
    },
    indexes: [['incidentId', '-at']],
    unindexed: ['text', 'waitingTicketIds'],
  }),
};
