import type {ReadingChoices} from '../csv/MappedRow';
import type {Wording} from '../csv/reasons';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

export const rowOutcomes = ['added', 'updated', 'unchanged', 'skipped'] as const;
export type RowOutcome = (typeof rowOutcomes)[number];

export interface RowResult {
  row: number;
  title: string;
  outcome: RowOutcome;
  /** Why it was skipped, or what was left out of it. */
  reasons: Wording[];
}

export interface Import {
  id: string;
  /** The name of its `ImportDefinition`. */
  kind: string;
  fileId: string;
  fileName: string;
  choices: ReadingChoices;
  status: 'running' | 'done' | 'failed';
  /** How many results it will have. */
  total: number;
  counts: Record<RowOutcome, number>;
  startedByUid: string;
  createdAt: Instant;
}

/** The results of one slice of an import. It commits with the slice, so it also marks it as done. */
export interface ImportPart {
  id: string;
  importId: string;
  results: RowResult[];
}

const keepForDays = 30;

export const importCollections = {
  imports: defineCollection<Import>({
    readers: ['contacts.import', 'catalogue.edit'],
    audit: {
      label: ({fileName}) => fileName,
      bookkeeping: ['kind', 'fileId', 'choices', 'total', 'counts', 'startedByUid', 'createdAt'],
    },
    keepForDays,
    indexes: [['kind', '-createdAt']],
    unindexed: ['choices', 'counts'],
  }),
  importParts: defineCollection<ImportPart>({
    readers: 'nobody',
    audit: false,
    keepForDays,
    unindexed: ['results'],
  }),
};
