import {rebuildTotals} from '@domain/reports/commands';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {askQuestion} from './askQuestion';
import {exportReport, readReport} from './dashboardCommands';
import {totalsReactions} from './keepTotals';
import {recountJobs, recountOnTimeZoneChange, startRecount} from './recountTotals';

export const reportsFeature: Feature = {
  name: 'reports',
  commands: [
    readReport,
    exportReport,
    askQuestion,
    handle(rebuildTotals, async unit => startRecount(unit)),
  ],
  jobs: recountJobs,
  reactions: [...totalsReactions, recountOnTimeZoneChange],
};
