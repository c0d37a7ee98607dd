/** From a saved file to a header and numbered rows. For the server: Hermes has no `TextDecoder`. */
import Papa from 'papaparse';
import {requireSizeWithin} from '../files/uploadRules';
import {isPresent} from '../kernel/lists';
import {Refusal} from '../kernel/Refusal';
import {suggestMapping, type Column} from './columns';
import {mostColumns, mostMegabytes, mostRows} from './limits';
import {withoutFormulaGuard} from './writeCsv';

export interface CsvRow {
  /** As a spreadsheet numbers it: empty rows count, and line breaks within a cell do not. */
  row: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  rows: CsvRow[];
}

const separators = [',', ';', '\t', '|'];
const separatorLine = /^"?sep=(.)"?[,;\t]*\n/i;
/** What surrounds a table that was copied from a chat. */
const codeFence = /^```\w*$/gm;
/** How far down the header may be, counting rows that hold something. */
const openingRows = 20;
const openingLength = 250_000;
/** A spreadsheet may save empty rows down to its last, and has no more than these. */
const rowsInSheet = 2 ** 20;

const tooManyRows = () => new Refusal('csv-too-many-rows', {values: {limit: mostRows}});

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Refusal('csv-not-utf8');
  }
}

/** The first `most` rows that hold something. */
function parse(text: string, delimiter: string, most: number) {
  const rows: (CsvRow & {hasBadQuotes: boolean})[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      row += 1;
      if (row > rowsInSheet) {
        throw tooManyRows();
      }
      const cells = data.map(cell => withoutFormulaGuard(cell.trim()));
      if (
        cells.some(Boolean) &&
        rows.push({row, cells, hasBadQuotes: errors.length > 0}) === most
      ) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** The header is the row, under whichever separator, that names the most known columns. */
function findHeader(text: string, delimiters: string[], columns: readonly Column[]) {
  const candidates = delimiters.flatMap(delimiter =>
    parse(text, delimiter, openingRows).map(({row, cells}) => ({
      delimiter,
      row,
      cells,
      known: suggestMapping(cells.slice(0, mostColumns), columns).filter(isPresent).length,
      filled: cells.filter(Boolean).length,
    })),
  );
  return candidates.sort((a, b) => b.known - a.known || b.filled - a.filled)[0];
}

const looksLikeData = (cell: string) => /@\w|\d{3}\D?\d{3}/.test(cell);

export function readCsv(bytes: Uint8Array, columns: readonly Column[]): CsvTable {
  requireSizeWithin(bytes.length, mostMegabytes);
  const whole = decode(bytes).normalize().replace(/\r\n?/g, '\n');
  if (whole.includes('\0')) {
    throw new Refusal('csv-not-utf8');
  }
  const declared = separatorLine.exec(whole)?.[1];
  const text = whole.replace(separatorLine, '').replace(codeFence, '');

  const header = findHeader(
    text.slice(0, openingLength),
    declared ? [declared] : separators,
    columns,
  );
  if (!header) {
    throw new Refusal('file-empty');
  }
  if (header.cells.length > mostColumns) {
    throw new Refusal('csv-too-many-columns', {values: {limit: mostColumns}});
  }
  if (header.known === 0 && header.cells.some(looksLikeData)) {
    throw new Refusal('csv-no-header');
  }

  const rows = parse(text, header.delimiter, openingRows + mostRows + 1).filter(
    ({row}) => row >= header.row,
  );
  const broken = rows.find(({hasBadQuotes}) => hasBadQuotes);
  if (broken) {
    throw new Refusal('csv-bad-quotes', {values: {row: broken.row}});
  }
  if (rows.length - 1 > mostRows) {
    throw tooManyRows();
  }
  // Printed reports and joined files repeat the header further down.
  const body = rows.filter(({cells}) =>
    header.cells.some((name, index) => name !== (cells[index] ?? '')),
  );
  if (body.length === 0) {
    throw new Refusal('csv-no-rows');
  }
  return {headers: header.cells, rows: body.map(({row, cells}) => ({row, cells}))};
}
