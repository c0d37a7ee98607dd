import type {FilePurpose, StoredFile} from '@domain/files/records';
import {requireUploadable} from '@domain/files/uploadRules';
import {Refusal, type RefusalDetails} from '@domain/kernel/Refusal';
import type {LocalFile} from '../device/Media';
import {useRuntime} from '../runtime/Runtime';
import {useMembership} from '../session/Membership';

/** A function that stores a file and gives its record, whose id a command can then take. */
export function useUpload(purpose: FilePurpose): (file: LocalFile) => Promise<StoredFile> {
  const {device, filePasses, publicUrl} = useRuntime();
  const {member} = useMembership();

  return async file => {
    requireUploadable(purpose, file);
    const parameters = {
      purpose,
      name: file.name,
      mimeType: file.mimeType,
      pass: await filePasses.obtain(member),
    };
    const query = Object.entries(parameters)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    const {status, body} = await device.upload(`${publicUrl}/files?${query}`, file).catch(() => {
      throw new Refusal('offline');
    });
    if (status >= 500) {
      throw new Refusal('server-error');
    }
    const answer: StoredFile | {refusal: RefusalDetails} = JSON.parse(body);
    if ('refusal' in answer) {
      throw new Refusal(answer.refusal.code, {values: answer.refusal.values});
    }
    return answer;
  };
}
