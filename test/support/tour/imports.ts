import type {ImportDefinition} from '@domain/imports/defineImport';
import type {Tour} from './Tour';

export async function tourImport(tour: Tour, definition: ImportDefinition, csv: string) {
  const fileId = await tour.upload(definition.filePurpose, 'text/csv', csv);
  const {mapping} = await tour.run(definition.preview, {fileId});
  const {importId} = await tour.run(definition.start, {fileId, mapping});
  await tour.runJobs();
  await tour.run(definition.readProblems, {importId});
  await tour.run(definition.exportReport, {importId, language: 'en'});
}
