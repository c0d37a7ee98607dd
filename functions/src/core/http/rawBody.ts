import type {Request} from 'express';

/** Cloud Functions parses a body before our code runs, and keeps the exact bytes beside it. */
export const rawBodyOf = (request: Request): Buffer =>
  'rawBody' in request && Buffer.isBuffer(request.rawBody) ? request.rawBody : Buffer.alloc(0);
