import {defineCollection} from '../kernel/defineCollection';
import {fold, searchKeysOf} from '../search/searchKeys';
import type {ReviewStatus, TemplateCategory} from './WhatsappBusiness';

export const templateChannels = ['whatsapp', 'email'] as const;
export type TemplateChannel = (typeof templateChannels)[number];

/** What Hilanda sends by itself when the reply window is shut. */
export const standardUses = [
  'confirmation',
  'reminder',
  'cancellation',
  'survey',
  'backInStock',
  'slotOffer',
] as const;
export type StandardUse = (typeof standardUses)[number];

export interface Variable {
  name: string;
  /** The known variable that fills it: itself, unless the template was written at Meta. Or nothing. */
  source: string;
  fallback: string;
}

export interface Template {
  /** A standard template is named after its use. */
  id: string;
  channel: TemplateChannel;
  name: string;
  subject: string;
  body: string;
  variables: Variable[];
  /** The labels of its quick replies. */
  buttons: string[];
  use: StandardUse | null;
  category: TemplateCategory;
  /** Meta's code, such as `es` or `pt_BR`. */
  language: string;
  /** Email has no review, and is `approved` from the start. */
  status: 'draft' | ReviewStatus;
  approved: boolean;
  /** Meta's reason for rejecting or pausing it. */
  reviewNote: string | null;
  providerId: string | null;
  providerName: string | null;
  /** The numbers of the WhatsApp account that holds it. */
  channelIds: string[];
  sortName: string;
  searchKeys: string[];
}

type Derived = 'approved' | 'sortName' | 'searchKeys';

export const unsubmitted: Pick<
  Template,
  'status' | 'reviewNote' | 'providerId' | 'providerName' | 'channelIds'
> = {status: 'draft', reviewNote: null, providerId: null, providerName: null, channelIds: []};

export const canSendOn = ({approved, channel, channelIds}: Template, channelId: string | null) =>
  approved && (channel === 'email' ? channelId === null : channelIds.some(id => id === channelId));

/** True for a WhatsApp draft, and for a template whose account has no connected number any more. */
export const isSubmittable = (
  {channel, status, channelIds}: Template,
  connectedChannelIds: readonly string[],
) =>
  channel === 'whatsapp' &&
  (status === 'draft' || !channelIds.some(id => connectedChannelIds.includes(id)));

export const templateReaders = ['templates.edit', 'campaigns.view', 'inbox.reply'] as const;

export const templateCollections = {
  templates: defineCollection<Template, Derived>({
    readers: templateReaders,
    audit: {
      label: template => template.name,
      bookkeeping: [
        'use',
        'buttons',
        'approved',
        'providerId',
        'providerName',
        'channelIds',
        'sortName',
        'searchKeys',
      ],
      withheld: ['body', 'variables'],
    },
    derive: ({status, name}) => ({
      approved: status === 'approved',
      sortName: fold(name),
      searchKeys: searchKeysOf({texts: [name]}),
    }),
    indexes: [
      ['channel', 'sortName'],
      ['approved', 'sortName'],
      ['use', 'sortName'],
      ['[]searchKeys', 'sortName'],
    ],
    unindexed: ['subject', 'body', 'variables', 'buttons'],
  }),
};
