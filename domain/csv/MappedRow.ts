import Big from 'big.js';
import {groupBy, isPresent, unique} from '../kernel/lists';
import {decimalMarkOf, readDecimalWith, type Decimal, type DecimalMark} from '../money/decimal';
import type {LocalDate} from '../time/zonedTime';
import type {Mapping} from './columns';
import {dateOrderOf, dateOrders, readDateWith, type DateOrder} from './dates';
import type {CsvRow, CsvTable} from './readCsv';
import {cellReasons, type Reason, type RowProblem} from './reasons';

/** How a file is to be read. A notation counts only where the column's own values leave it open. */
export interface ReadingChoices {
  mapping: Mapping;
  dateOrder?: DateOrder | null;
  decimalMark?: DecimalMark | null;
}

/** A kind of value that people write in more than one way. */
interface Notation<Way extends string> {
  ways: readonly Way[];
  wayOf(column: string[]): Way | null;
  read(text: string, way: Way): string | null;
  unreadable(text: string): Reason;
  ambiguous(text: string): Reason;
}

const withExponent = /^-?\d(?:[.,]\d{1,20})?e[+-]?\d{1,2}$/i;
const totalLabel = /^(grand |sub ?)?total(e?s| general| geral)?:?$/i;

const readNumber = (text: string, mark: DecimalMark) =>
  withExponent.test(text) ? new Big(text.replace(',', '.')).toFixed() : readDecimalWith(text, mark);

const numbers: Notation<DecimalMark> = {
  ways: ['.', ','],
  wayOf: decimalMarkOf,
  read: readNumber,
  unreadable: cellReasons.notANumber,
  ambiguous: cellReasons.ambiguousNumber,
};
const dates: Notation<DateOrder> = {
  ways: dateOrders,
  wayOf: dateOrderOf,
  read: readDateWith,
  unreadable: cellReasons.notADate,
  ambiguous: cellReasons.ambiguousDate,
};

const getIndexKey = (columnIndex: number) => `#${columnIndex}`;

/** A table whose cells are asked for by column key. It collects what is wrong with its rows. */
export class MappedTable {
  readonly problems: RowProblem[] = [];
  readonly rows: MappedRow[] = [];
  readonly headers: string[];
  readonly positions: Map<string | null | undefined, number[]>;
  private readonly ways = new Map<string, string | null>();

  constructor(
    {headers, rows}: CsvTable,
    readonly choices: ReadingChoices,
  ) {
    this.headers = headers;
    this.positions = groupBy(headers.keys(), index => choices.mapping[index]);
    headers.forEach((_, index) => this.positions.set(getIndexKey(index), [index]));
    for (const source of rows) {
      const row = new MappedRow(this, source);
      if (source.cells.slice(headers.length).some(Boolean)) {
        row.report(cellReasons.extraCells());
      } else if (source === rows.at(-1) && totalLabel.test(source.cells.find(Boolean) ?? '')) {
        row.report(cellReasons.totals());
      } else {
        this.rows.push(row);
      }
    }
  }

  wayOf<Way extends string>(key: string, notation: Notation<Way>): Way | undefined {
    if (!this.ways.has(key)) {
      this.ways.set(key, notation.wayOf(this.rows.map(row => row.text(key))));
    }
    return notation.ways.find(way => way === this.ways.get(key));
  }
}

export class MappedRow {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  hasProblems = false;

  constructor(
    private readonly table: MappedTable,
    private readonly source: CsvRow,
  ) {
    this.number = source.row;
  }

  /** The filled cells of every column that is read as `key`, from left to right. */
  cells(key: string): {header: string; text: string}[] {
    return (this.table.positions.get(key) ?? [])
      .map(index => ({
        header: this.table.headers[index] ?? '',
        text: this.source.cells[index] ?? '',
      }))
      .filter(({text}) => text !== '');
  }

  /** For each column that is mapped to `key`, a key that selects that column alone. */
  getColumnKeys(key: string): string[] {
    return (this.table.positions.get(key) ?? []).map(getIndexKey);
  }

  texts(key: string): string[] {
    return this.cells(key).map(({text}) => text);
  }

  /** Empty when no such cell is filled. */
  text(key: string): string {
    return this.cells(key)[0]?.text ?? '';
  }

  /** Null when the cell is empty. Also when it is unreadable or ambiguous, which is reported. */
  decimal(key: string): Decimal | null {
    return this.read(key, numbers, this.table.choices.decimalMark);
  }

  /** Null as for `decimal`. */
  date(key: string): LocalDate | null {
    return this.read(key, dates, this.table.choices.dateOrder);
  }

  /** The text, or nothing when it is over the limit, which is reported. */
  within(text: string, limit: number): string {
    if (text.length > limit) {
      this.report(cellReasons.tooLong(text, limit));
      return '';
    }
    return text;
  }

  report(reason: Reason): void {
    this.hasProblems = true;
    this.table.problems.push({row: this.number, reason});
  }

  private read<Way extends string>(key: string, notation: Notation<Way>, chosen?: Way | null) {
    const text = this.text(key).normalize('NFKC').replace('−', '-');
    if (!text) {
      return null;
    }
    const [reading, other] = unique(
      notation.ways.map(way => notation.read(text, way)).filter(isPresent),
    );
    if (reading && !other) {
      return reading;
    }
    const way = reading && (this.table.wayOf(key, notation) ?? chosen);
    if (way) {
      return notation.read(text, way);
    }
    this.report(reading ? notation.ambiguous(text) : notation.unreadable(text));
    return null;
  }
}
