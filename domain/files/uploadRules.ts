import {Refusal} from '../kernel/Refusal';
import {filePurposes, megabytes, type FilePurpose} from './records';

const acceptedTypes = {
  image: /^image\/(jpeg|png|webp|gif)$/,
  audio: /^audio\/(mp4|mpeg|ogg|wav|webm)$/,
};

export const isPhoto = (mimeType: string) => acceptedTypes.image.test(mimeType);

/** A media type without its parameters, such as a codec. */
export const essenceOf = (mimeType: string) =>
  /^[\w.+-]+\/[\w.+-]+/.exec(mimeType.toLowerCase())?.[0] ?? 'application/octet-stream';

export function requireSizeWithin(size: number, limit: number): void {
  if (size > megabytes(limit)) {
    throw new Refusal('file-too-large', {values: {limit}});
  }
}

/** Checked on the device before the upload, and again on the server. */
export function requireUploadable(
  purpose: FilePurpose,
  {size, mimeType}: {size: number; mimeType: string},
): void {
  const {accepts, mostMegabytes} = filePurposes[purpose];
  requireSizeWithin(size, mostMegabytes);
  if (size === 0) {
    throw new Refusal('file-empty');
  }
  if (accepts && !acceptedTypes[accepts].test(essenceOf(mimeType))) {
    throw accepts === 'image' ? new Refusal('not-a-photo') : new Refusal('not-audio');
  }
}
