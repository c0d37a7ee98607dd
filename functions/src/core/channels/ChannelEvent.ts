import type {Sender} from '@domain/contacts/matching';
import type {Comment} from '@domain/inbox/conversation';
import type {DeliveryReport} from '@domain/inbox/deliveryState';
import type {MessageContent} from '@domain/inbox/message';
import type {Revision} from '@domain/inbox/revisions';
import type {Instant} from '@domain/kernel/fields';

export interface CustomerEvent {
  channelId: string;
  customer: Sender;
}

export interface Said extends CustomerEvent {
  providerId: string;
  at: Instant;
  content: MessageContent;
  /** The provider's id of the message that this quotes. */
  quotes?: string;
  /** Set when it is a comment, on the post in `content.about`. */
  comment?: Comment;
}

export interface IncomingMessage extends Said {
  kind: 'message';
}

/** Something that the business sent, through us or from the provider's own app. */
export interface Echo extends Said {
  kind: 'echo';
  /** Our id for the message, where the provider hands it back. */
  messageId?: string;
}

export interface MessageRevised extends CustomerEvent {
  kind: 'revision';
  providerId: string;
  revision: Revision;
}

export interface StatusReport {
  kind: 'status';
  channelId: string;
  providerId: string;
  /** Our id for the message, where the provider hands it back. */
  messageId?: string;
  report: DeliveryReport;
  /** Set when the failure means that the account must be reconnected. */
  channelError?: string;
}

/** Everything sent to the customer up to a time has reached them, or been read. */
export interface Watermark extends CustomerEvent {
  kind: 'watermark';
  status: 'delivered' | 'read';
  upTo: Instant;
}

export interface BlockChanged extends CustomerEvent {
  kind: 'block';
  isOn: boolean;
  at: Instant;
}

/** The customer has a new number or id. */
export interface IdentityChanged extends CustomerEvent {
  kind: 'identity';
  becomes: Sender;
  at: Instant;
}

/** Something about the account that is no part of a conversation, such as a template's review. */
export interface AccountNotice {
  kind: 'notice';
  channelId: string;
  topic: string;
  payload: unknown;
}

/** What a webhook says, in words that are the same for every channel. */
export type ChannelEvent =
  | IncomingMessage
  | Echo
  | MessageRevised
  | StatusReport
  | Watermark
  | BlockChanged
  | IdentityChanged
  | AccountNotice;
