import {askQuestion, exportReport, readReport, rebuildTotals} from '@domain/reports/commands';
import {dashboardNames} from '@domain/reports/dashboards';
import {namedRanges} from '@domain/time/dateRanges';
import {toLocalDate} from '@domain/time/zonedTime';
import type {Tour} from './Tour';

export async function tourReports(tour: Tour) {
  const range = namedRanges.last12Months(toLocalDate(Date.now(), 'America/Lima'));
  for (const dashboard of dashboardNames) {
    await tour.run(readReport, {dashboard, range, language: 'en'});
  }
  await tour.run(exportReport, {dashboard: 'conversion', range, language: 'en'});
  await tour.run(askQuestion, {text: 'How much did we sell last month?', language: 'en'});
  await tour.run(rebuildTotals, {});
}
