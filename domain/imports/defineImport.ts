import {z} from 'zod';
import type {Mapping} from '../csv/columns';
import {dateOrders} from '../csv/dates';
import {mostColumns} from '../csv/limits';
import type {Reason, Wording} from '../csv/reasons';
import type {FileLink, FilePurpose} from '../files/records';
import {defineCommand, returns} from '../kernel/defineCommand';
import {language, recordId} from '../kernel/fields';
import type {Permission} from '../team/permissions';
import type {RowResult} from './records';

export interface ImportPreview {
  /** The file's columns, each with its first value. */
  headers: {name: string; example: string}[];
  /** What a column can be read as. */
  targets: {key: string; label: Wording; repeats: boolean}[];
  mapping: Mapping;
  itemCount: number;
  firstItems: {row: number; title: string; detail: string}[];
  problems: ProblemRows;
  /** Choices that would settle ambiguous values. */
  asks: NonNullable<Reason['asks']>[];
}

export interface ProblemRows {
  count: number;
  first: RowResult[];
}

const fileReading = z.object({
  fileId: recordId,
  /** The suggested one, if left out. */
  mapping: z.array(z.string().max(200).nullable()).max(mostColumns).nullish(),
  dateOrder: z.enum(dateOrders).nullish(),
  decimalMark: z.enum(['.', ',']).nullish(),
});

export type FileReading = z.infer<typeof fileReading>;

/** The commands of one kind of import. The server's `importFlow` and the app's `ImportFlow` take it. */
export function defineImport({
  name,
  permission,
  filePurpose,
}: {
  name: string;
  permission: Permission;
  filePurpose: FilePurpose;
}) {
  const ofImport = z.object({importId: recordId});
  return {
    name,
    filePurpose,
    preview: defineCommand({
      name: `${name}.previewImport`,
      permission,
      input: fileReading,
      result: returns<ImportPreview>(),
    }),
    start: defineCommand({
      name: `${name}.startImport`,
      permission,
      input: fileReading,
      result: returns<{importId: string}>(),
    }),
    readProblems: defineCommand({
      name: `${name}.readImportProblems`,
      permission,
      input: ofImport,
      result: returns<ProblemRows>(),
    }),
    exportReport: defineCommand({
      name: `${name}.exportImportReport`,
      permission,
      input: ofImport.extend({language}),
      result: returns<FileLink>(),
    }),
  };
}

export type ImportDefinition = ReturnType<typeof defineImport>;
