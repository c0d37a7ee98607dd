import type {Channel} from '@domain/channels/records';
import type {Sender} from '@domain/contacts/matching';
import type {Conversation} from '@domain/inbox/conversation';
import type {DeliveryReport} from '@domain/inbox/deliveryState';
import type {Attachment, Message, MessageContent, SendFailure} from '@domain/inbox/message';
import type {Instant, Language} from '@domain/kernel/fields';

export interface WebhookRequest {
  rawBody: Buffer;
  header(name: string): string | undefined;
}

export interface IncomingMessage {
  kind: 'message';
  channelId: string;
  providerId: string;
  sender: Sender;
  at: Instant;
  content: MessageContent;
}

export interface StatusReport {
  kind: 'status';
  channelId: string;
  providerId: string;
  /** Our id for the message, where the provider hands it back. */
  messageId?: string;
  report: DeliveryReport;
}

/** Something about the account that is no part of a conversation, such as a template's review. */
export interface AccountNotice {
  kind: 'notice';
  channelId: string;
  topic: string;
  payload: unknown;
}

/** What a webhook says, in words that are the same for every channel. */
export type ChannelEvent = IncomingMessage | StatusReport | AccountNotice;

/** An attachment at an address from which the provider can fetch it. */
export type OutgoingFile = Pick<Attachment, 'kind' | 'name'> & {url: string};

export interface Outgoing {
  channel: Channel;
  conversation: Conversation;
  message: Message;
  files: OutgoingFile[];
  /** The workspace's, for any words that the provider's format adds. */
  language: Language;
}

export type PartOutcome =
  | {result: 'accepted'; providerId: string}
  /** Certainly not sent, and worth another try. `retryAfter` is in milliseconds. */
  | {result: 'busy'; code: number | null; retryAfter?: number}
  /** `channelError` is set when the account needs to be reconnected. */
  | {result: 'failed'; failure: SendFailure; channelError?: string};

export type SendOutcome = PartOutcome & Pick<Message, 'earlierPartIds'>;

export type ChannelAccount = Pick<Channel, 'externalId' | 'name' | 'address'>;

export interface WebhookSetup {
  url: string;
  verifyToken: string;
}

export interface ChannelProvider<Credentials = unknown> {
  /** Proves that the credentials work and says whose they are. Throws a `Refusal` otherwise. */
  identify(credentials: Credentials): Promise<ChannelAccount>;
  /** Asks the provider to start delivering the account's events. */
  subscribe(credentials: Credentials, webhook: WebhookSetup): Promise<void>;
  isAuthentic(request: WebhookRequest, credentials: Credentials, webhook: WebhookSetup): boolean;
  /** Leaves out what it cannot read, so that one odd item does not stop its neighbours. */
  readEvents(body: unknown, channel: Channel): ChannelEvent[];
  /** Never throws: a call whose answer was lost fails with `outcome-unknown`. */
  send(outgoing: Outgoing, credentials: Credentials): Promise<SendOutcome>;
}
