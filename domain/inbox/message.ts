import type {ChannelType} from '../channels/channelTypes';
import type {Instant} from '../kernel/fields';

export interface Attachment {
  kind: 'image' | 'audio' | 'video' | 'document' | 'sticker';
  /** Our copy, once there is one. */
  fileId: string | null;
  name: string;
  mimeType: string;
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
  /** The provider sent something that we cannot show. */
  unsupported?: boolean;
}

export type FailureReason =
  | 'window-shut'
  | 'opted-out'
  | 'unreachable'
  | 'channel-unavailable'
  | 'not-private'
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
  /** Set while a call to the provider may be under way. */
  sendingSince?: Instant | null;
  sendAttempts?: number;
  /** The feature that took an incoming message as its own answer, so that nobody need reply. */
  claimedBy?: string;
}

export interface MessagePreview {
  text: string;
  author: Message['author'];
  /** What to call the message when it has no text. */
  kind: Attachment['kind'] | 'text' | 'unsupported';
}

const previewLength = 120;

export const previewOf = ({text, author, attachments, unsupported}: Message): MessagePreview => ({
  text: [...text.replace(/\s+/g, ' ')].slice(0, previewLength).join(''),
  author,
  kind: attachments?.[0]?.kind ?? (unsupported ? 'unsupported' : 'text'),
});
