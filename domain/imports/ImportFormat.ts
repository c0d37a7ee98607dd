import {suggestMapping, type Column, type Mapping} from '../csv/columns';
import {MappedTable, type MappedRow, type ReadingChoices} from '../csv/MappedRow';
import {readCsv} from '../csv/readCsv';

/** What one or more rows describe, such as a contact, or a product with its variants. */
export interface ImportItem {
  /** The number of its first row. No two items have the same. */
  row: number;
}

/** How one kind of record is read from a table. */
export interface ImportFormat<Item extends ImportItem> {
  columns: readonly Column[];
  /** Says what is wrong through `row.report`. A reported row that starts no item counts as skipped. */
  read(rows: readonly MappedRow[]): Item[];
  /** For the preview and the report. */
  describe(item: Item): {title: string; detail: string};
}

type Choices = Omit<ReadingChoices, 'mapping'> & {mapping?: Mapping | null};

/** Reads a whole file, by the suggested mapping unless one is chosen. */
export function readItems<Item extends ImportItem>(
  bytes: Uint8Array,
  format: ImportFormat<Item>,
  choices: Choices = {},
) {
  const table = readCsv(bytes, format.columns);
  const mapping = choices.mapping ?? suggestMapping(table.headers, format.columns);
  const {rows, problems} = new MappedTable(table, {...choices, mapping});
  const items = format.read(rows);
  return {table, mapping, items, problems: problems.sort((a, b) => a.row - b.row)};
}

export type Reading<Item extends ImportItem> = ReturnType<typeof readItems<Item>>;

/** What `npm run csv:preview` prints. */
export function previewFile<Item extends ImportItem>(
  bytes: Uint8Array,
  format: ImportFormat<Item>,
) {
  const {items, problems} = readItems(bytes, format);
  return {
    rows: items.map(({row, ...item}) => item),
    errors: problems.map(({row, reason}) => ({row, reason: reason.en})),
  };
}
