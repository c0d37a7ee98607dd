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
  photoMegabytes: number;
  /** Everyone can read what is sent here. */
  isPublic: boolean;
}

const characters = (most: number) => ({most, unit: 'characters'}) as const;

export const channelTraits: Record<ChannelType, ChannelTraits> = {
  whatsapp: {
    photoMegabytes: 5,
    replyWindow: hours(24),
    textLimit: characters(4096),
    isPublic: false,
  },
  instagram: {
    photoMegabytes: 8,
    replyWindow: hours(24),
    textLimit: {most: 1000, unit: 'bytes'},
    isPublic: false,
  },
  messenger: {
    photoMegabytes: 16,
    replyWindow: hours(24),
    textLimit: characters(2000),
    isPublic: false,
  },
  telegram: {photoMegabytes: 10, replyWindow: null, textLimit: characters(4096), isPublic: false},
  webchat: {photoMegabytes: 16, replyWindow: null, textLimit: characters(4096), isPublic: false},
  social_comments: {
    photoMegabytes: 10,
    replyWindow: null,
    textLimit: characters(2000),
    isPublic: true,
  },
};

/** Meta gives a person one id for each account, whether they comment or send a message. */
export const typesSharingHandles: Partial<Record<ChannelType, ChannelType[]>> = {
  messenger: ['social_comments'],
  instagram: ['social_comments'],
  social_comments: ['messenger', 'instagram'],
};

export const networks = ['facebook', 'instagram'] as const;
export type Network = (typeof networks)[number];
