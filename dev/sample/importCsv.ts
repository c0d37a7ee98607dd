import type {FileReading, ImportDefinition} from '@domain/imports/defineImport';
import type {Business} from '../backend/Business';
import {uploadFile} from '../backend/uploadFile';

/** Uploads a file and starts its import, which runs when jobs next do. */
export async function importCsv(
  business: Business,
  definition: ImportDefinition,
  content: string | Buffer,
  choices: Partial<FileReading> = {},
): Promise<string> {
  const file = await uploadFile(business, {
    purpose: definition.filePurpose,
    name: `${definition.name}.csv`,
    mimeType: 'text/csv',
    content,
  });
  return (await business.run(definition.start, {...choices, fileId: file.id})).importId;
}
