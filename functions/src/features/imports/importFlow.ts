import {shortened} from '@domain/csv/reasons';
import {csvWriter} from '@domain/csv/writeCsv';
import type {FileReading, ImportPreview} from '@domain/imports/defineImport';
import type {ImportItem} from '@domain/imports/ImportFormat';
import {countOutcomes, problemRowsOf, reportTable} from '@domain/imports/report';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {handleInSteps, type Steps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import {enqueue} from '@server/core/jobs/defineJob';
import type {Scope} from '@server/core/store/Unit';
import {readUpload, type ImportKind} from './ImportKind';
import {importJob, resultsOf} from './runImport';

const itemsPreviewed = 5;

/** The commands and the job of one kind of import, for its feature to list among its own. */
export function importFlow<Item extends ImportItem>(kind: ImportKind<Item>) {
  const {definition} = kind;
  const job = importJob(kind);

  async function preview(scope: Scope, reading: FileReading): Promise<ImportPreview> {
    const {table, format, mapping, items, problems, planned} = await readUpload(
      scope,
      kind,
      reading,
    );
    return {
      headers: table.headers.map((name, index) => ({
        name,
        example: shortened(table.rows.find(({cells}) => cells[index])?.cells[index] ?? ''),
      })),
      targets: format.columns.map(({key, label, repeats = false}) => ({key, label, repeats})),
      mapping,
      itemCount: items.length,
      firstItems: items
        .slice(0, itemsPreviewed)
        .map(item => ({row: item.row, ...format.describe(item)})),
      problems: problemRowsOf(planned.map(({result}) => result)),
      asks: unique(problems.flatMap(({reason}) => reason.asks ?? [])),
    };
  }

  async function start(steps: Steps, reading: FileReading) {
    const {file, table, mapping, items, planned} = await readUpload(steps, kind, reading);
    if (items.length === 0) {
      throw new Refusal('nothing-to-import');
    }
    const {fileId, ...choices} = reading;
    return steps.commit(async unit => {
      const {id: importId} = unit.store.imports.create({
        kind: definition.name,
        fileId,
        fileName: file.name,
        choices: {
          ...choices,
          mapping: (await kind.onStart?.(unit, table.headers, mapping)) ?? mapping,
        },
        status: 'running',
        total: planned.length,
        counts: countOutcomes([]),
        startedByUid: unit.actor.uid,
        createdAt: unit.now,
      });
      enqueue(unit, job, {importId});
      return {importId};
    });
  }

  const readResults = (scope: Scope, importId: string) =>
    scope.batch(async unit => {
      // Each kind has its own permission, so one kind's commands must not open another's report.
      if ((await unit.store.imports.get(importId))?.kind !== definition.name) {
        throw new Refusal('not-found');
      }
      return resultsOf(unit, importId);
    });

  return {
    jobs: [job],
    commands: [
      handleInSteps(definition.preview, preview),
      handleInSteps(definition.start, start),
      handleInSteps(definition.readProblems, async (scope, {importId}) =>
        problemRowsOf(await readResults(scope, importId)),
      ),
      handleInSteps(definition.exportReport, async (scope, {importId, language}) => {
        const {fileName, headers, rows} = reportTable(await readResults(scope, importId), language);
        const csv = csvWriter(scope.workspace);
        const content = Buffer.from(csv.header(headers) + csv.lines(rows));
        return linkToFile(
          scope,
          await scope.services.files.save(scope, {
            purpose: 'export',
            name: fileName,
            mimeType: 'text/csv',
            content,
          }),
        );
      }),
    ],
  };
}
