import type {CsvCell} from '../csv/writeCsv';
import type {Language} from '../kernel/fields';
import {groupBy} from '../kernel/lists';
import type {ProblemRows} from './defineImport';
import type {ImportFormat, ImportItem, Reading} from './ImportFormat';
import type {Import, RowResult} from './records';

const mostProblemsShown = 50;
const mostReasonsPerRow = 5;

/** A line of the report before anything is stored, with the item that it is about, if it has one. */
export interface PlannedRow<Item> {
  item?: Item;
  result: RowResult;
}

export function planRows<Item extends ImportItem>(
  {items, problems}: Reading<Item>,
  format: ImportFormat<Item>,
): PlannedRow<Item>[] {
  const problemsByRow = groupBy(problems, ({row}) => row);
  const itemsByRow = new Map(items.map(item => [item.row, item]));
  return [...new Set([...itemsByRow.keys(), ...problemsByRow.keys()])]
    .sort((a, b) => a - b)
    .map(row => {
      const item = itemsByRow.get(row);
      const reasons = (problemsByRow.get(row) ?? [])
        .slice(0, mostReasonsPerRow)
        .map(({reason: {en, es}}) => ({en, es}));
      return {
        item,
        result: {
          row,
          reasons,
          title: item ? format.describe(item).title : '',
          outcome: item ? 'added' : 'skipped',
        },
      };
    });
}

export function countOutcomes(results: readonly RowResult[]): Import['counts'] {
  const counts = {added: 0, updated: 0, unchanged: 0, skipped: 0};
  results.forEach(({outcome}) => (counts[outcome] += 1));
  return counts;
}

export function problemRowsOf(results: readonly RowResult[]): ProblemRows {
  const troubled = results.filter(({reasons}) => reasons.length > 0);
  return {count: troubled.length, first: troubled.slice(0, mostProblemsShown)};
}

const wording = {
  en: {
    fileName: 'import-report.csv',
    headers: ['Row', 'Name', 'Result', 'Notes'],
    outcomes: {added: 'Added', updated: 'Updated', unchanged: 'Unchanged', skipped: 'Skipped'},
  },
  es: {
    fileName: 'informe-de-importacion.csv',
    headers: ['Fila', 'Nombre', 'Resultado', 'Notas'],
    outcomes: {
      added: 'Agregado',
      updated: 'Actualizado',
      unchanged: 'Sin cambios',
      skipped: 'Omitido',
    },
  },
};

export function reportTable(results: readonly RowResult[], language: Language) {
  const {fileName, headers, outcomes} = wording[language];
  const rows = results.map(({row, title, outcome, reasons}): CsvCell[] => [
    row,
    title,
    outcomes[outcome],
    reasons.map(reason => reason[language]).join(' '),
  ]);
  return {fileName, headers, rows};
}
