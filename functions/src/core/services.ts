import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {ChannelType} from '@domain/channels/channelTypes';
import type {Instant} from '@domain/kernel/fields';
import type {LanguageModel} from './ai/LanguageModel';
import type {ChannelProvider} from './channels/ChannelProvider';
import type {FileStore} from './files/FileStore';
import type {Mailer} from './mail/Mailer';
import type {Vault} from './secrets/Vault';
import type {DocumentLoader} from './store/createDocumentLoader';

/** Entries carry ids and codes, never message text or secrets. */
export interface Logger {
  warn(event: string, facts: Record<string, unknown>): void;
  error(event: string, facts: Record<string, unknown>): void;
}

/** A running count of billed Firestore operations, which the benchmark reads. */
export interface DocumentMeter {
  read: number;
  written: number;
}

/** What every feature may use. A dependency of one feature is an argument of that feature. */
export interface Services {
  firestore: Firestore;
  documentLoader: DocumentLoader;
  auth: Auth;
  clock(): Instant;
  log: Logger;
  meter: DocumentMeter;
  vault: Vault;
  /** The HTTP function's public address, without a trailing slash. */
  publicUrl: string;
  files: FileStore;
  /** Null, like the model, when the deployment's settings name none. */
  mailer: Mailer | null;
  model: LanguageModel | null;
  channels: Partial<Record<ChannelType, ChannelProvider>>;
}

export const reasonOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
