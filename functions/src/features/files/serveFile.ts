import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';
import type {StoredFile} from '@domain/files/records';
import type {Scope} from '@server/core/store/Unit';

const playableMedia = /^(image\/(jpeg|png|webp|gif)|(audio|video)\/[a-z0-9-]+)$/;

/** Only media, and PDFs of our own making, are shown in place. The rest is a plain download. */
function describe(response: Response, {name, mimeType, purpose}: StoredFile) {
  const isOwnPdf =
    mimeType === 'application/pdf' && (purpose === 'quote' || purpose === 'catalogue');
  const isShown = isOwnPdf || playableMedia.test(mimeType);
  const disposition = String(response.attachment(name).get('Content-Disposition'));
  response.removeHeader('X-Frame-Options');
  response.set({
    'Content-Type': isShown ? mimeType : 'application/octet-stream',
    'Content-Disposition': isShown ? disposition.replace('attachment', 'inline') : disposition,
    // A sandbox would also switch off the browser's PDF viewer.
    'Content-Security-Policy': isOwnPdf
      ? "script-src 'none'"
      : "default-src 'none'; media-src 'self'; sandbox",
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'Cache-Control': 'private, max-age=3600, immutable',
  });
}

export async function serveFile(
  response: Response,
  scope: Scope,
  file: StoredFile,
  size: unknown,
): Promise<void> {
  const {files} = scope.services;
  describe(response, file);
  if (size === 'thumbnail' && file.dimensions) {
    response.send(await files.readThumbnail(scope, file.id));
    return;
  }
  // iPhones play nothing from a server that ignores ranges.
  const ranges = response.req.range(file.size);
  const range = typeof ranges === 'object' ? ranges[0] : undefined;
  if (range) {
    response.status(206).set({
      'Content-Range': `bytes ${range.start}-${range.end}/${file.size}`,
      'Content-Length': range.end - range.start + 1,
    });
  } else if (file.purpose !== 'export') {
    // Without a length the answer is streamed, which lifts the platform's 32 MB limit for exports.
    response.set('Content-Length', String(file.size));
  }
  await pipeline(files.read(scope, file, range), response.set('Accept-Ranges', 'bytes')).catch(
    (error: NodeJS.ErrnoException) => {
      if (
        error.code !== 'ERR_STREAM_PREMATURE_CLOSE' &&
        error.code !== 'ERR_STREAM_UNABLE_TO_PIPE'
      ) {
        throw error;
      }
    },
  );
}
