import type {FileLink, StoredFile} from '@domain/files/records';
import {hours} from '@domain/time/durations';
import {signedLinks} from '../http/signedLinks';
import type {Scope} from '../store/Unit';

export const fileLinks = signedLinks<string>('file');

/** An address at which anyone who has it can fetch the file, for a while. */
export const linkToFile = (
  scope: Pick<Scope, 'workspace' | 'services'>,
  {id, name, mimeType}: Pick<StoredFile, 'id' | 'name' | 'mimeType'>,
  lifetime = hours(1),
): FileLink => ({
  url: fileLinks.urlFor(scope, id, scope.services.clock() + lifetime),
  name,
  mimeType,
});
