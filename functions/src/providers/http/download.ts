import {filePurposes} from '@domain/files/records';
import {requireSizeWithin} from '@domain/files/uploadRules';
import {minutes} from '@domain/time/durations';
import type {Download} from '@server/core/channels/ChannelProvider';

const {mostMegabytes} = filePurposes.received;

/** Stops reading at the size limit. Its errors leave out the address, which may hold a token. */
export async function download(
  url: string,
  headers: Record<string, string> = {},
): Promise<Download> {
  const response = await fetch(url, {headers, signal: AbortSignal.timeout(minutes(1))});
  if (!response.ok || !response.body) {
    throw new Error(`A download was answered with ${response.status}`);
  }
  const pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of response.body) {
    size += piece.length;
    requireSizeWithin(size, mostMegabytes);
    pieces.push(piece);
  }
  return {bytes: Buffer.concat(pieces), mimeType: response.headers.get('Content-Type') ?? ''};
}
