import type {Router} from 'express';
import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {MessageContent} from '@domain/inbox/message';
import type {Instant} from '@domain/kernel/fields';
import type {CommandHandler} from './commands/handle';
import type {JobDefinition} from './jobs/defineJob';
import type {Database} from './store/Database';
import type {Reaction, Unit} from './store/Unit';

export interface CustomerMessage {
  contact: Contact;
  /** The customer's latest conversation on the channel, which may be closed. */
  conversation: Conversation;
  content: MessageContent;
  at: Instant;
}

/** Everything that one feature adds to the server. Features meet only through these lists. */
export interface Feature {
  name: string;
  commands?: readonly CommandHandler[];
  jobs?: readonly JobDefinition[];
  reactions?: readonly Reaction[];
  routes?(router: Router, host: FeatureHost): void;
  /**
   * Takes a customer's message as the answer to something that this feature sent. When it returns
   * true the message is kept, but reopens nothing and waits for no reply.
   */
  claimMessage?(unit: Unit, message: CustomerMessage): Promise<boolean>;
  /** Handlers for a provider's account notices, by topic. */
  accountNotices?: Record<
    string,
    (unit: Unit, payload: unknown, channel: Channel) => Promise<void>
  >;
}

export interface FeatureHost {
  database: Database;
  features: readonly Feature[];
}
