import {Router} from 'express';
import type {Deliveries} from './Deliveries';
import {serveMedia} from './media';
import {instagramStandIn, metaStandIn} from './meta';
import {telegramStandIn} from './telegram';

export function channelStandIns(deliveries: Deliveries) {
  /** Meta's webhooks carry no names, so a customer leaves theirs here to be looked up. */
  const names = new Map<string, string>();
  return Router()
    .put('/profiles/:id', ({params, body}, response) =>
      response.json(names.set(params.id, body.name).size),
    )
    .get('/cdn/:name', serveMedia)
    .use('/meta', metaStandIn(deliveries, names))
    .use('/instagram', instagramStandIn(deliveries, names))
    .use('/telegram', telegramStandIn(deliveries));
}
