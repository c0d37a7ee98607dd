import type {FilePurpose, StoredFile} from '@domain/files/records';
import {Refusal} from '@domain/kernel/Refusal';
import {days} from '@domain/time/durations';
import {defineJob, schedule, unschedule} from '../jobs/defineJob';
import type {Unit} from '../store/Unit';

export const removeFileJob = defineJob<{fileId: string}>({
  kind: 'files.remove',
  run: (scope, {fileId}) => scope.services.files.remove(scope, fileId),
});

export const expireUnlessKept = (unit: Unit, fileId: string) =>
  schedule(unit, removeFileJob, {fileId}, {key: fileId, at: unit.now + days(1)});

/** Call in the unit that stores a file's id on a record. It refuses a file made for another purpose. */
export async function keepFile(
  unit: Unit,
  fileId: string,
  purpose: FilePurpose,
): Promise<StoredFile> {
  const file = await unit.store.files.get(fileId);
  if (file?.purpose !== purpose) {
    throw new Refusal('file-expired');
  }
  if (!file.isKept) {
    unschedule(unit, removeFileJob, fileId);
  }
  return unit.store.files.update(file, {isKept: true});
}

/** The file stops being served with this commit, and its bytes go shortly after. */
export function dropFile(unit: Unit, fileId: string): void {
  unit.store.files.discard(fileId);
  schedule(unit, removeFileJob, {fileId}, {key: fileId, at: unit.now});
}
