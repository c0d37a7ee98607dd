import {issueFilePass} from '@domain/files/commands';
import type {StoredFile} from '@domain/files/records';
import {Refusal, type RefusalDetails} from '@domain/kernel/Refusal';
import type {NewFile} from '@server/core/files/FileStore';
import type {Person} from './Person';

/** Uploads through the real endpoint, as the app does. */
export async function uploadFile(
  person: Person,
  {content, ...file}: Omit<NewFile, 'content'> & {content: Buffer | string},
): Promise<StoredFile> {
  const {pass} = await person.run(issueFilePass, {});
  const url = `${person.server.database.services.publicUrl}/files?${new URLSearchParams({...file, pass})}`;
  const response = await fetch(url, {
    method: 'POST',
    body: content,
    headers: {'Content-Type': 'application/octet-stream'},
  });
  const answer = (await response.json()) as StoredFile | {refusal: RefusalDetails};
  if ('refusal' in answer) {
    throw new Refusal(answer.refusal.code, answer.refusal);
  }
  return answer;
}
