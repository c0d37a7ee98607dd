import type {ChannelType} from '@domain/channels/channelTypes';
import type {Channel} from '@domain/channels/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {Attachment, Message, Publication, SendFailure} from '@domain/inbox/message';
import type {Language} from '@domain/kernel/fields';
import type {ChannelEvent} from './ChannelEvent';

export interface WebhookRequest {
  rawBody: Buffer;
  header(name: string): string | undefined;
}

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

export type ChannelAccount = Pick<Channel, 'externalId' | 'name' | 'address' | 'greeting'>;

export interface WebhookSetup {
  url: string;
  verifyToken: string;
}

export interface Download {
  bytes: Buffer;
  mimeType: string;
}

export interface ChannelProvider<Credentials = unknown> {
  /** Proves that the credentials work and says whose they are. Throws a `Refusal` otherwise. */
  identify(credentials: Credentials): Promise<ChannelAccount>;
  /** Asks for the account's events. `types` is every kind of channel that the account is connected as. */
  subscribe?(credentials: Credentials, webhook: WebhookSetup, types: ChannelType[]): Promise<void>;
  /** Stops the deliveries where it can, and gives what must be kept to answer any that still come. */
  release(credentials: Credentials): Promise<Partial<Credentials>>;
  /** For tokens that expire: the same credentials with a fresh one, or null when they need none. */
  renew?(credentials: Credentials): Promise<Credentials | null>;
  isAuthentic(request: WebhookRequest, credentials: Credentials, webhook: WebhookSetup): boolean;
  /** Leaves out what it cannot read, so that one odd item does not stop its neighbours. */
  readEvents(body: unknown, channel: Channel): ChannelEvent[];
  /** A body for the webhook's answer, where the provider wants one. */
  answerTo?(body: unknown): object | undefined;
  /** Never throws: a call whose answer was lost fails with `outcome-unknown`. */
  send(outgoing: Outgoing, credentials: Credentials): Promise<SendOutcome>;
  /** Fetches an attachment's `source`. Past the size limit it is refused as `file-too-large`. */
  download?(source: string, credentials: Credentials): Promise<Download>;
  /** Null, like `lookUpPost`, when the provider will not say. Both throw when it is worth asking again. */
  lookUpName?(handle: string, credentials: Credentials): Promise<string | null>;
  lookUpPost?(
    postId: string,
    credentials: Credentials,
  ): Promise<Pick<Publication, 'text' | 'url'> | null>;
}
