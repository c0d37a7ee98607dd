import {channelTraits, type ChannelType} from '../channels/channelTypes';
import type {Channel} from '../channels/records';
import type {Contact} from '../contacts/records';
import type {Instant} from '../kernel/fields';
import {Refusal} from '../kernel/Refusal';
import type {Conversation} from './conversation';
import type {FailureReason, Purpose} from './message';

/** When free replies stop being allowed: Infinity on channels without a window. */
export function windowShutsAt({
  channelType,
  lastCustomerMessageAt,
}: Pick<Conversation, 'channelType' | 'lastCustomerMessageAt'>): Instant {
  const {replyWindow} = channelTraits[channelType];
  if (replyWindow === null) {
    return Infinity;
  }
  return lastCustomerMessageAt === null ? 0 : lastCustomerMessageAt + replyWindow;
}

export interface SendAttempt {
  conversation: Pick<Conversation, 'channelType' | 'recipient' | 'lastCustomerMessageAt' | 'block'>;
  channel: Channel | null | undefined;
  purpose: Purpose;
  now: Instant;
  hasTemplate?: boolean;
  /** Needed for marketing only. */
  contact?: Contact | null;
}

/** Why this message may not be sent now, or null when it may. */
export function sendObstacle({
  conversation,
  channel,
  purpose,
  now,
  hasTemplate,
  contact,
}: SendAttempt): FailureReason | null {
  const {channelType, recipient} = conversation;
  if (channel?.status !== 'connected') {
    return 'channel-unavailable';
  }
  if (!recipient.handle && !recipient.phone) {
    return 'unreachable';
  }
  if (conversation.block?.isOn) {
    return 'blocked-by-customer';
  }
  if (purpose !== 'reply' && channelTraits[channelType].isPublic) {
    return 'not-private';
  }
  if (purpose === 'marketing' && (!contact || contact.optOuts.includes(channelType))) {
    return 'opted-out';
  }
  const isExempt = hasTemplate && channelType === 'whatsapp';
  return isExempt || now < windowShutsAt(conversation) ? null : 'window-shut';
}

/** A refusal when the text is more than the channel carries. */
export function textTooLong(type: ChannelType, text: string): Refusal | null {
  const {most, unit} = channelTraits[type].textLimit;
  const size = unit === 'bytes' ? new TextEncoder().encode(text).length : [...text].length;
  return size > most ? new Refusal('too-long', {field: 'text', values: {limit: most}}) : null;
}
