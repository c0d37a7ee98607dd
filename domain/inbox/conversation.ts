import type {ChannelType} from '../channels/channelTypes';
import type {Channel} from '../channels/records';
import type {Sender} from '../contacts/matching';
import {contactLabel, type Contact} from '../contacts/records';
import type {Instant} from '../kernel/fields';
import {hours} from '../time/durations';
import type {MessagePreview} from './message';

export interface Conversation {
  id: string;
  contactId: string;
  /** A copy, so that the inbox lists without reading contacts. */
  contactName: string;
  channelId: string;
  channelType: ChannelType;
  /** Where replies go: the identifiers that the customer last wrote from. */
  recipient: Omit<Sender, 'name'>;
  assigneeUid: string | null;
  status: 'open' | 'closed';
  aiEnabled: boolean;
  unread: number;
  preview: MessagePreview | null;
  lastMessageAt: Instant;
  /** By the provider's clock, which is the one that the reply window runs on. */
  lastCustomerMessageAt: Instant | null;
  /** When the customer first wrote; null while only the business has. */
  firstCustomerMessageAt: Instant | null;
  firstResponseAt: Instant | null;
  firstResponseBy: 'agent' | 'ai' | null;
  /** Null until the first closing; the survey is attempted only then. */
  survey: 'sent' | 'skipped' | 'answered' | null;
  closedAt: Instant | null;
  closedByUid: string | null;
  createdAt: Instant;
}

export const reopened = {status: 'open', closedAt: null, closedByUid: null} as const;

const reopeningPeriod = hours(24);

/** Whether a message at this time belongs to the conversation, reopening it if need be. */
export const continuesAt = ({status, closedAt, lastMessageAt}: Conversation, at: Instant) =>
  status === 'open' || at - (closedAt ?? lastMessageAt) <= reopeningPeriod;

interface Opening {
  contact: Contact;
  channel: Channel;
  /** The customer's last conversation on this channel, whose address and window carry over. */
  previous: Conversation | null;
  now: Instant;
}

/** It starts closed, and stays out of the open inbox until a customer or an agent writes in it. */
export const blankConversation = ({
  contact,
  channel,
  previous,
  now,
}: Opening): Omit<Conversation, 'id'> => ({
  contactId: contact.id,
  contactName: contactLabel(contact),
  channelId: channel.id,
  channelType: channel.type,
  recipient: previous?.recipient ?? {
    handle: contact.handles[channel.type],
    phone: channel.type === 'whatsapp' ? contact.phones[0] : undefined,
  },
  assigneeUid: null,
  status: 'closed',
  aiEnabled: false,
  unread: 0,
  preview: null,
  lastMessageAt: now,
  lastCustomerMessageAt: previous?.lastCustomerMessageAt ?? null,
  firstCustomerMessageAt: null,
  firstResponseAt: null,
  firstResponseBy: null,
  survey: null,
  closedAt: null,
  closedByUid: null,
  // Later than the previous one even if clocks disagree, since the latest is found by this field.
  createdAt: Math.max(now, (previous?.createdAt ?? 0) + 1),
});
