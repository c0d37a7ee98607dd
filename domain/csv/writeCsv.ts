import Big from 'big.js';
import Papa from 'papaparse';
import type {Workspace} from '../workspace/records';

export type CsvCell = string | number | null | undefined;

/** Text that already starts with apostrophes gets one more, so that reading it back is exact. */
const formulaStart = /^'*[=+\-@\t\r]/;

export const withoutFormulaGuard = (cell: string) =>
  cell.startsWith("'") && formulaStart.test(cell) ? cell.slice(1) : cell;

/** Without it, Excel reads the file in the system's legacy encoding. A `sep=` line would undo it. */
const byteOrderMark = '\ufeff';

/** Writes CSV as Excel expects it in the workspace's country, with no cell that runs as a formula. */
export function csvWriter({country}: Pick<Workspace, 'country'>) {
  const {language} = new Intl.Locale(`und-${country}`).maximize();
  const mark = (0.5).toLocaleString(`${language}-${country}`).includes(',') ? ',' : '.';

  function write(cell: CsvCell) {
    if (typeof cell === 'number') {
      // A fourth decimal keeps `1.234` from being read back as thousands.
      return new Big(cell)
        .toFixed()
        .replace(/\.\d{3}$/, '$&0')
        .replace('.', mark);
    }
    return cell && formulaStart.test(cell) ? `'${cell}` : cell;
  }

  const lines = (rows: readonly (readonly CsvCell[])[]) =>
    rows.length > 0
      ? `${Papa.unparse(
          rows.map(cells => cells.map(write)),
          {delimiter: mark === ',' ? ';' : ','},
        )}\r\n`
      : '';

  return {header: (names: readonly string[]) => byteOrderMark + lines([names]), lines};
}
