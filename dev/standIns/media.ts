/** The files that customers "send". A file's name decides what it is; any other name is a photo. */
import {readFile} from 'node:fs/promises';
import type {Request, RequestHandler} from 'express';
import sharp from 'sharp';
import {megabytes} from '@domain/files/records';

const knitting = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640">
  <pattern id="stitch" width="32" height="22" patternUnits="userSpaceOnUse"><path d="M4 2l12 16L28 2" fill="none" stroke="#0003" stroke-width="5" stroke-linecap="round"/></pattern>
  <rect width="640" height="640" fill="#c8643c"/><path d="M0 396h640v44H0zM0 484h640v22H0z" fill="#f1e4cf"/><rect width="640" height="640" fill="url(#stitch)"/>
</svg>`;

export const serveMedia: RequestHandler<{name: string}> = async ({params: {name}}, response) => {
  if (name.endsWith('.ogg')) {
    response.type('audio/ogg').send(await readFile('dev/standIns/chime.ogg'));
  } else if (name.endsWith('.html')) {
    response.type('html').send('<script>document.title = "It ran"</script>');
  } else if (name.startsWith('huge')) {
    response.type('video/mp4').send(Buffer.alloc(megabytes(17)));
  } else {
    response.type('jpeg').send(await sharp(Buffer.from(knitting)).jpeg().toBuffer());
  }
};

export const originOf = (request: Request) => `http://${request.get('Host')}`;
