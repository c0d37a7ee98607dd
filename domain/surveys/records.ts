import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

/** Named after its conversation, which has at most one. */
export interface CsatResponse {
  id: string;
  conversationId: string;
  contactId: string;
  contactName: string;
  agentUid: string | null;
  score: number;
  comment: string | null;
  hasComment: boolean;
  at: Instant;
}

export const surveyCollections = {
  csatResponses: defineCollection<CsatResponse, 'hasComment'>({
    ofContact: {copiesName: true},
    readers: ['inbox.view', 'reports.view'],
    audit: {
      label: response => response.contactName,
      bookkeeping: ['conversationId', 'contactId', 'contactName', 'agentUid', 'hasComment', 'at'],
      withheld: ['comment'],
    },
    derive: ({comment}) => ({hasComment: comment !== null}),
    indexes: [
      ['contactId', '-at'],
      ['hasComment', '-at'],
    ],
    unindexed: ['comment'],
  }),
};
