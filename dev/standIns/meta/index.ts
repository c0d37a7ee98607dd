import {Router} from 'express';
import type {Deliveries} from '../Deliveries';
import {graphError} from './graphError';
import {templatesStandIn} from './templates';
import {whatsappStandIn} from './whatsapp';

/** Meta's Graph API. Any token that starts as real ones do, with `EAA`, is a good one. */
export const metaStandIn = (deliveries: Deliveries) =>
  Router()
    .use((request, response, next) =>
      request.get('Authorization')?.startsWith('Bearer EAA')
        ? next()
        : response.status(401).json(graphError(190, 'Invalid OAuth access token')),
    )
    .post('/:accountId/subscribed_apps', (_request, response) => response.json({success: true}))
    .use(templatesStandIn(), whatsappStandIn(deliveries));
