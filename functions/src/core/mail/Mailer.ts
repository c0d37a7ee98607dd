import type {MailFailure} from '@domain/mail/records';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
  /** Adds the one-click unsubscribe headers. */
  unsubscribeUrl?: string;
  attachments?: {filename: string; contentType: string; content: string}[];
}

/** A workspace's own verified address, and the key that signs for its domain. */
export interface OwnSender {
  address: string;
  dkim: {domainName: string; keySelector: string; privateKey: string};
}

export type MailOutcome =
  | {result: 'accepted'}
  /** Certainly not sent, and worth another try. */
  | {result: 'busy'; reason: string}
  | {result: 'failed'; failure: MailFailure};

export interface Mailer {
  /** How many emails one workspace may send in a day. */
  dailyCap: number;
  /** Never throws. Without `own`, the mail comes from the deployment's address. */
  send(mail: Mail, from: {name: string; own: OwnSender | null}): Promise<MailOutcome>;
}

/** Looks up TXT records, as `node:dns/promises` does. */
export type ResolveTxt = (hostname: string) => Promise<string[][]>;
