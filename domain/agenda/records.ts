import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Decimal} from '../money/decimal';
import type {Counter} from '../system/records';
import {minutes} from '../time/durations';
import type {Appointment} from './appointment';
import type {Period, Shift} from './availability';

export const mostServices = 100;

export interface Service {
  id: string;
  name: string;
  durationMin: number;
  price: Decimal;
  /** Who gives it. */
  agentUids: string[];
}

/** Named after the agent's uid. An agent without one works the usual hours. */
export interface WorkingHours {
  id: string;
  agentName: string;
  shifts: Shift[];
}

export interface TimeOff extends Period {
  id: string;
  agentUid: string;
  note: string;
}

/** When an agent's Google Calendar is busy. What for is never copied. */
export interface CalendarBlock extends Period {
  id: string;
  agentUid: string;
  /** The full listing that it belongs to; a newer one sweeps older blocks away. */
  listing: string;
}

/** Named after the agent's uid. */
export interface CalendarLink {
  id: string;
  agentName: string;
  status: 'connected' | 'revoked';
  isFailing: boolean;
  lastSuccessAt: Instant | null;
}

/** Where an agent's sync has got to. */
export interface CalendarCursor {
  id: string;
  listing: string;
  /** The start of the full listing, which must stay the same across its pages. */
  since: Instant;
  syncToken: string | null;
  pageToken: string | null;
}

const readers = ['agenda.view'] as const;
const byPeriod = [
  ['end', 'start'],
  ['agentUid', 'end', 'start'],
] as const;

export const agendaCollections = {
  appointments: defineCollection<Appointment, 'end'>({
    readers,
    ofContact: {copiesName: true},
    audit: {
      label: ({contactName}) => contactName,
      bookkeeping: [
        'contactName',
        'serviceId',
        'end',
        'revision',
        'notices',
        'externalCalendarId',
        'createdAt',
        'bookedBy',
      ],
    },
    derive: ({start, durationMin}) => ({end: start + minutes(durationMin)}),
    indexes: [
      ...byPeriod,
      ['agentUid', 'start'],
      ['contactId', 'start'],
      ['contactId', '-createdAt'],
    ],
    unindexed: ['notices', 'note', 'end', 'createdAt'],
  }),
  services: defineCollection<Service>({readers, audit: {label: ({name}) => name}}),
  workingHours: defineCollection<WorkingHours>({
    readers,
    audit: {label: ({agentName}) => agentName, bookkeeping: ['agentName'], withheld: ['shifts']},
  }),
  timeOff: defineCollection<TimeOff>({
    readers,
    audit: {label: ({note}) => note},
    indexes: [...byPeriod, ['agentUid', 'end']],
  }),
  calendarBlocks: defineCollection<CalendarBlock>({readers, audit: false, indexes: byPeriod}),
  calendarLinks: defineCollection<CalendarLink>({
    readers,
    audit: {
      label: ({agentName}) => agentName,
      bookkeeping: ['agentName', 'isFailing', 'lastSuccessAt'],
    },
  }),
  calendarCursors: defineCollection<CalendarCursor>({readers: 'nobody', audit: false}),
  /** Each booking writes its agent's, so two bookings for one agent never commit side by side. */
  agendaTurns: defineCollection<Counter>({readers: 'nobody', audit: false}),
};
