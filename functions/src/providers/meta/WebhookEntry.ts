import type {Network} from '@domain/channels/channelTypes';
import type {Attachment} from '@domain/inbox/message';

/** The page or Instagram account that a group of events is about. */
export interface WebhookEntry {
  network: Network;
  accountId: string;
  /** In seconds beside comments, and in milliseconds beside messages. */
  time: number;
  attachmentAt(kind: Attachment['kind'], url: string): Attachment;
}
