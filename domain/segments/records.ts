import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Rule} from './rules';

export const mostSegments = 30;
export const mostRules = 20;

export interface Segment {
  id: string;
  name: string;
  /** A contact must meet all of them. */
  rules: Rule[];
  /** When its rules last changed. */
  changedAt: Instant;
  /** False until every contact has been checked against the present rules. */
  isSettled: boolean;
}

export const segmentCollections = {
  segments: defineCollection<Segment>({
    readers: ['contacts.view', 'campaigns.view'],
    audit: {
      label: segment => segment.name,
      bookkeeping: ['changedAt', 'isSettled'],
      withheld: ['rules'],
    },
    unindexed: ['rules'],
  }),
};
