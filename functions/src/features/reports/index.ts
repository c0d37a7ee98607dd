import {rebuildTotals} from '@domain/reports/commands';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {schedule} from '@server/core/jobs/defineJob';
import {askQuestion} from './askQuestion';
import {exportReport, readReport} from './dashboardCommands';
import {rebuildTotalsJob, totalsReactions} from './keepTotals';

export const reportsFeature: Feature = {
  name: 'reports',
  commands: [
    readReport,
    exportReport,
    askQuestion,
    handle(rebuildTotals, async unit =>
      schedule(unit, rebuildTotalsJob, null, {key: 'asked', at: unit.now}),
    ),
  ],
  jobs: [rebuildTotalsJob],
  reactions: totalsReactions,
};
