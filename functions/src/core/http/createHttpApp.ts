import cors from 'cors';
import express, {type ErrorRequestHandler, type Express} from 'express';
import helmet from 'helmet';
import {Refusal} from '@domain/kernel/Refusal';
import type {FeatureHost} from '../Feature';
import {reasonOf, type Logger} from '../services';
import {sendNotFound} from './publicPage';

const statusOfRefusal: Record<string, number> = {
  'signed-out': 401,
  forbidden: 403,
  'not-found': 404,
  'file-too-large': 413,
  'too-many-attempts': 429,
};

export function createHttpApp(host: FeatureHost): Express {
  const app = express();
  // Google's front end is the one proxy before a function.
  app.set('trust proxy', 1);
  app.use(helmet({contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}}}));
  app.get('/health', cors(), (_request, response) => {
    response.set('Cache-Control', 'no-store').sendStatus(204);
  });
  for (const feature of host.features) {
    feature.routes?.(app, host);
  }
  app.use((_request, response) => sendNotFound(response));
  app.use(answerErrors(host.database.services.log));
  return app;
}

const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
    } else if (error instanceof Refusal) {
      response.status(statusOfRefusal[error.code] ?? 400).json({refusal: error.details});
    } else if (error instanceof URIError) {
      response.sendStatus(400);
    } else {
      // The route's pattern, not its address, which may hold a signed token.
      log.error('request failed', {route: request.route?.path, reason: reasonOf(error)});
      response.sendStatus(500);
    }
  };
