import type {ChannelType} from '../channels/channelTypes';
import type {Instant} from '../kernel/fields';

export interface Attachment {
  kind: 'image' | 'audio' | 'video' | 'document' | 'sticker';
  /** Our copy, once there is one. */
  fileId: string | null;
  name: string;
  mimeType: string;
  /** The provider's id or address for it, while we have no copy. */
  source?: string;
  /** Where the provider shows media that we may not copy. It expires. */
  url?: string;
  /** Why there is no copy. */
  problem?: 'too-large' | 'download-failed';
  /** The words of a voice message that the assistant listened to. */
  transcript?: string;
}

/** An answer that the customer can tap. Its id comes back as `choiceId`; 64 bytes at most. */
export interface Choice {
  id: string;
  label: string;
}

/** An approved WhatsApp template and the values of its variables, in order. */
export interface TemplateCall {
  name: string;
  language: string;
  parameters: {name?: string; text: string}[];
}

export interface OrderLine {
  sku: string;
  qty: number;
}

export interface Place {
  lat: number;
  lng: number;
  name: string;
  address: string;
}

export interface ContactCard {
  name: string;
  phones: string[];
}

/** Something published that a message is about. Its text and address are empty while unknown. */
export interface Publication {
  kind: 'post' | 'story' | 'mention' | 'link';
  id: string;
  text: string;
  url: string;
}

export interface MessageContent {
  /** For a template, what the customer will read. */
  text: string;
  attachments?: Attachment[];
  choices?: Choice[];
  template?: TemplateCall;
  /** The choice that the customer tapped. */
  choiceId?: string;
  /** A cart that the customer sent. */
  order?: OrderLine[];
  place?: Place;
  contactCards?: ContactCard[];
  about?: Publication;
  /** An answer to a public comment that only its author receives. */
  isPrivateReply?: boolean;
  /** The provider sent something that we cannot show. */
  unsupported?: boolean;
}

export type FailureReason =
  | 'window-shut'
  | 'opted-out'
  | 'unreachable'
  | 'channel-unavailable'
  | 'not-private'
  | 'blocked-by-customer'
  | 'no-private-reply'
  | 'template-problem'
  | 'account-restricted'
  | 'provider-busy'
  | 'provider-rejected'
  | 'outcome-unknown';

export interface SendFailure {
  reason: FailureReason;
  /** The provider's own error code. */
  code: number | null;
}

/** Why the business writes. Only marketing needs consent, and only replies may be public. */
export type Purpose = 'reply' | 'survey' | 'notice' | 'marketing';

/** A record that the assistant answered from, with its name at the time. */
export interface Citation {
  kind: 'article' | 'product' | 'service' | 'appointment';
  id: string;
  label: string;
}

export interface Message extends MessageContent {
  id: string;
  conversationId: string;
  contactId: string;
  channelId: string;
  channelType: ChannelType;
  direction: 'in' | 'out';
  author: 'customer' | 'agent' | 'ai' | 'system';
  authorUid: string | null;
  status: 'pending' | 'sent' | 'delivered' | 'failed';
  /** A read message stays `delivered` and has this set. */
  readAt: Instant | null;
  failure: SendFailure | null;
  providerId: string | null;
  /** Incoming messages carry the provider's time. */
  createdAt: Instant;
  purpose?: Purpose;
  /** The record that an outgoing message was sent for, such as a campaign or an appointment. */
  origin?: {kind: string; id: string};
  citations?: Citation[];
  /** Set while a call to the provider may be under way. */
  sendingSince?: Instant | null;
  sendAttempts?: number;
  /** The feature that took an incoming message as its own answer, so that nobody need reply. */
  claimedBy?: string;
  /** Where the provider needs several calls for one message: the ids of those before the last. */
  earlierPartIds?: string[];
  /** The provider's id of the comment that this answers. */
  commentId?: string;
  /** In web chat, the one browser that may read this, whatever contacts are merged later. */
  visitorId?: string;
  /** Our id of the message that this quotes. */
  quotedId?: string;
  /** The customer's. A removed one keeps its time, so that a late delivery cannot bring it back. */
  reaction?: {emoji: string; at: Instant};
  editedAt?: Instant;
  /** Set when its sender took it back, which also erases its content. */
  deletedAt?: Instant;
}

export interface MessagePreview {
  text: string;
  author: Message['author'];
  /** What to call the message when it has no text. */
  kind:
    | Attachment['kind']
    | Publication['kind']
    | 'text'
    | 'place'
    | 'contactCards'
    | 'order'
    | 'unsupported'
    | 'deleted';
}

const previewLength = 120;
const namedParts = ['place', 'contactCards', 'order', 'unsupported'] as const;

const kindOf = (message: Message): MessagePreview['kind'] =>
  message.attachments?.[0]?.kind ??
  message.about?.kind ??
  namedParts.find(part => message[part]) ??
  (message.deletedAt ? 'deleted' : 'text');

export const previewOf = (message: Message): MessagePreview => ({
  text: [...message.text.replace(/\s+/g, ' ')].slice(0, previewLength).join(''),
  author: message.author,
  kind: kindOf(message),
});
