import {defineCollection} from '../kernel/defineCollection';
import type {ReportQuestion} from './questions';
import type {Totals} from './totals';

export const reportCollections = {
  totals: defineCollection<Totals>({readers: 'nobody', audit: false, unindexed: ['days']}),
  /** Private to whoever asked, so they are not audited either. */
  reportQuestions: defineCollection<ReportQuestion>({
    readers: {ownerField: 'uid', permission: 'reports.view'},
    audit: false,
    keepForDays: 180,
    indexes: [['uid', '-at']],
    unindexed: ['text', 'answer', 'at'],
  }),
};
