import {z} from 'zod';
import type {FileLink} from '../files/records';
import {defineCommand, returns} from '../kernel/defineCommand';
import {language, requiredText} from '../kernel/fields';
import {daysIn} from '../time/dateRanges';
import {localDate} from '../time/fields';
import {dashboardNames} from './dashboards';
import {longestRangeDays, type Figure} from './figures';
import {suggestionNames} from './questions';

const permission = 'reports.view';

export const dateRange = z.object({from: localDate, to: localDate});

export const reportRange = dateRange
  .refine(({from, to}) => from <= to, 'range-reversed')
  .refine(range => daysIn(range) <= longestRangeDays, {
    message: 'range-too-long',
    params: {limit: longestRangeDays},
  });

/** `language` is the one that labels come in. */
const report = z.object({dashboard: z.enum(dashboardNames), range: reportRange, language});

export const readReport = defineCommand({
  name: 'reports.read',
  permission,
  input: report,
  result: returns<{figures: Figure[]}>(),
});
export const exportReport = defineCommand({
  name: 'reports.export',
  permission,
  input: report,
  result: returns<FileLink>(),
});

export const askQuestion = defineCommand({
  name: 'reports.ask',
  permission,
  input: z.object({
    text: requiredText(500),
    suggestion: z.enum(suggestionNames).optional(),
    language,
  }),
});

export const rebuildTotals = defineCommand({
  name: 'reports.rebuild',
  permission: 'admin.workspace',
  input: z.object({}),
});
