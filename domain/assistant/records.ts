import type {ChannelType} from '../channels/channelTypes';
import {defineCollection} from '../kernel/defineCollection';

export const tones = ['friendly', 'professional', 'playful', 'brief'] as const;
export const sources = ['articles', 'catalogue', 'agenda'] as const;
export type Source = (typeof sources)[number];

export const aiSettingsId = 'main';

export interface AiSettings {
  id: string;
  personality: string;
  tone: (typeof tones)[number];
  allowedSources: Source[];
  /** The channels whose new conversations start with the assistant on. */
  startsOn: ChannelType[];
}

/** The settings that shape an answer. */
export type Manner = Pick<AiSettings, 'personality' | 'tone' | 'allowedSources'>;

export const usualAiSettings: AiSettings = {
  id: aiSettingsId,
  personality: '',
  tone: 'friendly',
  allowedSources: ['articles'],
  startsOn: [],
};

export const assistantCollections = {
  aiSettings: defineCollection<AiSettings>({
    readers: ['admin.assistant'],
    audit: {label: () => '', withheld: ['personality']},
    unindexed: ['personality'],
  }),
};
