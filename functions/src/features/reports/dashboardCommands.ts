import {csvWriter} from '@domain/csv/writeCsv';
import * as commands from '@domain/reports/commands';
import {dashboards, type DashboardName} from '@domain/reports/dashboards';
import {metrics, type MetricUnit} from '@domain/reports/metrics';
import {minutes} from '@domain/time/durations';
import {handleInSteps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import type {Scope} from '@server/core/store/Unit';
import {partsOnScreen, readFigures, type Reading} from './readFigures';
import {wording} from './wording';

function readDashboard({batch, actor}: Scope, name: DashboardName, reading: Reading) {
  const allowed = dashboards[name].filter(({metric}) =>
    actor.permissions.includes(metrics[metric].permission),
  );
  return batch(unit => readFigures(unit, allowed, reading));
}

export const readReport = handleInSteps(
  commands.readReport,
  async (steps, {dashboard, ...reading}) => ({
    figures: await readDashboard(steps, dashboard, {...reading, mostParts: partsOnScreen}),
  }),
);

export const exportReport = handleInSteps(
  commands.exportReport,
  async (steps, {dashboard, range, language}) => {
    const words = wording[language];
    const units: Record<MetricUnit, [size: number, name: string]> = {
      count: [1, ''],
      rating: [1, '1–5'],
      share: [0.01, '%'],
      money: [100, steps.workspace.currency],
      duration: [minutes(1), words.minutes],
    };

    const rows = (await readDashboard(steps, dashboard, {range, language})).flatMap(
      ({metric, groupBy, value, previous, parts}) => {
        const [size, unit] = units[metrics[metric].unit];
        const toDisplayUnit = (amount: number | null) =>
          amount && Number((amount / size).toFixed(2));
        const cells = groupBy
          ? parts.map(part => [part.label, toDisplayUnit(part.value), null])
          : [['', toDisplayUnit(value), toDisplayUnit(previous)]];
        return cells.map(valueCells => [
          metrics[metric][language][0],
          ...valueCells,
          unit,
          range.from,
          range.to,
        ]);
      },
    );
    const {header, lines} = csvWriter(steps.workspace);
    const content = Buffer.from(header(words.columns) + lines(rows));
    return linkToFile(
      steps,
      await steps.services.files.save(steps, {
        purpose: 'export',
        name: `${words.fileNames[dashboard]}-${range.from}-${range.to}.csv`,
        mimeType: 'text/csv',
        content,
      }),
    );
  },
);
