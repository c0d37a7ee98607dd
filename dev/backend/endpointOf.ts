import express, {type Express} from 'express';
import type {Server} from '@server/server';

/** The HTTP function in this process. Bodies are parsed and kept first, as Cloud Functions does. */
export function endpointOf(server: Server): Express {
  const options = {
    limit: '32mb',
    verify: (request: object, _response: unknown, rawBody: Buffer) =>
      Object.assign(request, {rawBody}),
  };
  return express().use(
    express.json(options),
    express.text(options),
    express.urlencoded({...options, extended: true}),
    express.raw({...options, type: '*/*'}),
    server.http,
  );
}
