import {hours} from '../time/durations';

export const channelTypes = [
  'whatsapp',
  'instagram',
  'messenger',
  'telegram',
  'webchat',
  'social_comments',
] as const;

export type ChannelType = (typeof channelTypes)[number];

interface ChannelTraits {
  /** How long after the customer's last message a free reply is allowed; null when always. */
  replyWindow: number | null;
  textLimit: {most: number; unit: 'characters' | 'bytes'};
  /** Everyone can read what is sent here. */
  isPublic: boolean;
}

const characters = (most: number) => ({most, unit: 'characters'}) as const;

export const channelTraits: Record<ChannelType, ChannelTraits> = {
  whatsapp: {replyWindow: hours(24), textLimit: characters(4096), isPublic: false},
  instagram: {replyWindow: hours(24), textLimit: {most: 1000, unit: 'bytes'}, isPublic: false},
  messenger: {replyWindow: hours(24), textLimit: characters(2000), isPublic: false},
  telegram: {replyWindow: null, textLimit: characters(4096), isPublic: false},
  webchat: {replyWindow: null, textLimit: characters(4096), isPublic: false},
  social_comments: {replyWindow: null, textLimit: characters(2000), isPublic: true},
};
