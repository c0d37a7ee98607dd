import type {ChannelType, Network} from '../channels/channelTypes';
import type {Channel} from '../channels/records';
import type {Sender} from '../contacts/matching';
import {contactLabel, type Contact} from '../contacts/records';
import type {Instant} from '../kernel/fields';
import {searchKeysOf} from '../search/searchKeys';
import {hours} from '../time/durations';
import type {MessagePreview} from './message';

/** A public comment, by the provider's ids. */
export interface Comment {
  id: string;
  /** The top-level comment, under which every public answer goes. */
  threadId: string;
  network: Network;
  isAnsweredPrivately?: boolean;
}

export interface Conversation {
  id: string;
  contactId: string;
  /** A copy, so that the inbox lists without reading contacts. */
  contactName: string;
  channelId: string;
  channelType: ChannelType;
  /** Where replies go: the identifiers that the customer last wrote from. */
  recipient: Omit<Sender, 'name'>;
  /** Provider time of the last number change. Older messages do not update `recipient`. */
  recipientChangedAt?: Instant;
  assigneeUid: string | null;
  status: 'open' | 'closed';
  aiEnabled: boolean;
  /** The messages that the assistant has yet to answer. Missing until it or an agent takes part. */
  aiQueue?: string[];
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
  /** Since when the customer has been without an answer. */
  waitingSince: Instant | null;
  snoozedUntil: Instant | null;
  /** The customer's last word on whether the business may write to them. */
  block?: {isOn: boolean; at: Instant};
  /** Comments make one conversation for each customer and post. */
  postId?: string;
  lastComment?: Comment;
  createdAt: Instant;
  /** The part of the inbox that lists it. A snoozed conversation is still open. */
  tray: 'open' | 'snoozed' | 'closed';
  searchKeys: string[];
}

export type Derived = 'tray' | 'searchKeys';

export const derivedOf = ({
  status,
  snoozedUntil,
  contactName,
  recipient: {phone},
}: Conversation): Pick<Conversation, Derived> => ({
  tray: status === 'open' && snoozedUntil ? 'snoozed' : status,
  searchKeys: searchKeysOf({texts: [contactName], phones: phone ? [phone] : []}),
});

export const conversationLink = ({id}: Pick<Conversation, 'id'>) => `/conversations/${id}`;

export const reopened = {
  status: 'open',
  closedAt: null,
  closedByUid: null,
  snoozedUntil: null,
} as const;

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
}: Opening): Omit<Conversation, 'id' | Derived> => ({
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
  waitingSince: null,
  snoozedUntil: null,
  block: previous?.block,
  postId: previous?.postId,
  lastComment: previous?.lastComment,
  // Later than the previous one even if clocks disagree, since the latest is found by this field.
  createdAt: Math.max(now, (previous?.createdAt ?? 0) + 1),
});
