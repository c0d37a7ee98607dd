import {defineCollection} from '../kernel/defineCollection';
import type {LocalDate} from '../time/zonedTime';
import type {ReportQuestion} from './questions';
import type {Totals} from './totals';

/** The state of a recount of the totals. A workspace has at most one, while it is in progress. */
export interface Recount {
  id: string;
  /** Only the job that carries this id may run, which makes a repeated job a no-op. */
  stepId: string;
  passCount: number;
  /** The revision of each date's totals when the current pass started. */
  startRevisions: Record<LocalDate, number>;
  /** The dates that no pass has corrected yet; null means all dates. */
  pendingDates: LocalDate[] | null;
}

export const reportCollections = {
  totals: defineCollection<Totals>({
    readers: 'nobody',
    audit: false,
    unindexed: ['days', 'revisions'],
  }),
  recounts: defineCollection<Recount>({
    readers: 'nobody',
    audit: false,
    unindexed: ['startRevisions'],
  }),
  /** The partial sums of the recount pass in progress. */
  recountedTotals: defineCollection<Totals>({readers: 'nobody', audit: false, unindexed: ['days']}),
  /** Private to whoever asked, so they are not audited either. */
  reportQuestions: defineCollection<ReportQuestion>({
    readers: {ownerField: 'uid', permission: 'reports.view'},
    audit: false,
    keepForDays: 180,
    indexes: [['uid', '-at']],
    unindexed: ['text', 'answer', 'at'],
  }),
};
