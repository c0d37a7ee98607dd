import {defineCollection} from '../kernel/defineCollection';

export type MailFailure =
  'mail-not-set-up' | 'mail-cap-reached' | 'address-unknown' | 'mail-rejected' | 'outcome-unknown';

/** One email on its way. Features follow what becomes of theirs by reacting to this record. */
export interface OutgoingMail {
  id: string;
  /** Encrypted, since it may hold a code; emptied once it has been dealt with. */
  sealed: string;
  status: 'pending' | 'sending' | 'sent' | 'failed';
  failure: MailFailure | null;
  origin: {kind: string; id: string} | null;
}

export const mailCollections = {
  outgoingMail: defineCollection<OutgoingMail>({
    readers: 'nobody',
    audit: false,
    keepForDays: 7,
    unindexed: ['sealed'],
  }),
};
