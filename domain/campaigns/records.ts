import type {FailureReason} from '../inbox/message';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {MailFailure} from '../mail/records';
import type {TemplateChannel} from '../templates/records';
import type {EmailDomain} from './emailDomain';

export const campaignStatuses = [
  'draft',
  'scheduled',
  'sending',
  'paused',
  'sent',
  'failed',
  'cancelled',
] as const;
export type CampaignStatus = (typeof campaignStatuses)[number];

export const activeStatuses: readonly CampaignStatus[] = ['scheduled', 'sending', 'paused'];

export type PauseReason =
  | 'account-restricted'
  | 'channel-unavailable'
  | 'template-unavailable'
  | 'mail-unavailable'
  | 'interrupted';

export interface Figures {
  /** Everyone in the segment when it started, those left out included. */
  total: number;
  sent: number;
  failed: number;
  skipped: number;
  /** These three come from WhatsApp's receipts. Email does not measure them, and they stay 0. */
  delivered: number;
  opened: number;
  replied: number;
}

/** Its figures are a copy of its tallies, at most two minutes old. */
export interface Campaign extends Figures {
  id: string;
  name: string;
  channel: TemplateChannel;
  /** The WhatsApp number that sends it. */
  channelId: string | null;
  templateId: string;
  /** Null for all contacts. */
  segmentId: string | null;
  /** Null to send as soon as it is launched. */
  scheduledAt: Instant | null;
  status: CampaignStatus;
  /** Null when a person paused it. */
  pauseReason: PauseReason | null;
  /** Rises each time that it is launched or resumed, which retires the jobs from before. */
  run: number;
  /** Whether every recipient has been written down. Nothing is sent until then. */
  isListed: boolean;
  /** True while the daily limit is used up. */
  isHeld: boolean;
  estimatedFinishAt: Instant | null;
  launchedByUid: string | null;
  startedAt: Instant | null;
  finishedAt: Instant | null;
  createdAt: Instant;
}

export const exclusions = ['no-address', 'opted-out', 'duplicate'] as const;
export type Exclusion = (typeof exclusions)[number];

/** On WhatsApp, the message that is sent has the same id. */
export interface Recipient {
  id: string;
  campaignId: string;
  contactId: string;
  contactName: string;
  status: 'waiting' | 'sending' | 'sent' | 'failed' | 'skipped';
  reason: Exclusion | FailureReason | MailFailure | 'cancelled' | null;
  isDelivered: boolean;
  isOpened: boolean;
  hasReplied: boolean;
  attempts: number;
  /** While waiting, when to try. While sending, when to take its worker for dead. */
  dueAt: Instant;
}

/** One of several parts of a campaign's figures, so that receipts never queue for one document. */
export interface Tally extends Partial<Figures> {
  id: string;
  campaignId: string;
}

export const tallyShards = 8;

/** What campaigns have sent on WhatsApp in the last day, by the hour that it stops counting. */
export interface TierUse {
  id: string;
  spent: {until: Instant; count: number}[];
}

const readers = ['campaigns.view', 'reports.view'] as const;

export const campaignCollections = {
  campaigns: defineCollection<Campaign>({
    readers,
    audit: {
      label: campaign => campaign.name,
      bookkeeping: [
        'total',
        'sent',
        'failed',
        'skipped',
        'delivered',
        'opened',
        'replied',
        'pauseReason',
        'run',
        'isListed',
        'isHeld',
        'estimatedFinishAt',
        'launchedByUid',
        'startedAt',
        'finishedAt',
        'createdAt',
      ],
      withheld: ['channelId', 'templateId', 'segmentId'],
    },
    indexes: [['status', '-createdAt']],
  }),
  campaignRecipients: defineCollection<Recipient>({
    ofContact: {copiesName: true},
    readers: ['campaigns.view'],
    audit: false,
    indexes: [
      ['campaignId', 'status', 'dueAt'],
      ['campaignId', 'contactName'],
      ['status', 'contactName'],
      ['hasReplied', 'contactName'],
    ],
    unindexed: ['dueAt', 'attempts', 'reason'],
  }),
  campaignTallies: defineCollection<Tally>({readers, audit: false}),
  tierUses: defineCollection<TierUse>({readers: 'nobody', audit: false, unindexed: ['spent']}),
  emailDomains: defineCollection<EmailDomain>({
    readers: ['admin.emailDomain', 'campaigns.view'],
    audit: {label: ({domain}) => domain, bookkeeping: ['records', 'checkedAt']},
    unindexed: ['records'],
  }),
};
