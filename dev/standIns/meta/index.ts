import {Router, type RequestHandler} from 'express';
import type {Deliveries} from '../Deliveries';
import {accountsStandIn} from './accounts';
import {graphError} from './graphError';
import {templatesStandIn, type TemplateStore} from './templates';
import {whatsappStandIn} from './whatsapp';

/** Any token that starts as real ones do is a good one. */
const requireToken =
  (prefix: string): RequestHandler =>
  (request, response, next) =>
    request.get('Authorization')?.startsWith(`Bearer ${prefix}`)
      ? next()
      : response.status(401).json(graphError(190, 'Invalid OAuth access token'));

export function metaStandIn(deliveries: Deliveries, names: ReadonlyMap<string, string>) {
  const templates: TemplateStore = new Map();
  return Router().use(
    requireToken('EAA'),
    templatesStandIn(templates),
    whatsappStandIn(deliveries, templates),
    accountsStandIn('facebook', deliveries, names),
  );
}

export const instagramStandIn = (deliveries: Deliveries, names: ReadonlyMap<string, string>) =>
  Router()
    .use(requireToken('IG'))
    .get('/refresh_access_token', ({query}, response) =>
      response.json({
        access_token: `${String(query.access_token).split('.')[0]}.renewed`,
        token_type: 'bearer',
        expires_in: 5_184_000,
      }),
    )
    .use('/:version', accountsStandIn('instagram', deliveries, names));
