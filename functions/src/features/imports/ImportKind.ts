import {buffer} from 'node:stream/consumers';
import type {Mapping} from '@domain/csv/columns';
import type {Wording} from '@domain/csv/reasons';
import type {FileReading, ImportDefinition} from '@domain/imports/defineImport';
import {readItems, type ImportFormat, type ImportItem} from '@domain/imports/ImportFormat';
import type {RowOutcome} from '@domain/imports/records';
import {planRows} from '@domain/imports/report';
import {Refusal} from '@domain/kernel/Refusal';
import type {Scope, Unit} from '@server/core/store/Unit';

export interface Stored {
  outcome: RowOutcome;
  reason?: Wording;
}

/** Stores one slice, and says what became of each item, in order. */
export type StoreSlice<Item> = (unit: Unit, items: readonly Item[]) => Promise<Stored[]>;

/** What a feature supplies to have its records imported. */
export interface ImportKind<Item extends ImportItem> {
  definition: ImportDefinition;
  format(unit: Unit): ImportFormat<Item> | Promise<ImportFormat<Item>>;
  /** Runs in the commit that starts the import, and gives the mapping to keep. */
  onStart?(unit: Unit, headers: readonly string[], mapping: Mapping): Promise<Mapping>;
  /** Looks up whatever serves all the items that are left. Slices are then stored side by side. */
  prepare(scope: Scope, items: readonly Item[]): Promise<StoreSlice<Item>>;
  /** Items to a commit; 200 unless stated. */
  sliceSize?: number;
}

export async function readUpload<Item extends ImportItem>(
  scope: Scope,
  kind: ImportKind<Item>,
  {fileId, ...choices}: FileReading,
) {
  const [file, format] = await scope.batch(unit =>
    Promise.all([unit.store.files.get(fileId), kind.format(unit)]),
  );
  if (file?.purpose !== kind.definition.filePurpose) {
    throw new Refusal('file-expired');
  }
  const reading = readItems(await buffer(scope.services.files.read(scope, file)), format, choices);
  return {...reading, file, format, planned: planRows(reading, format)};
}
