import {Router} from 'express';
import type {Deliveries} from './Deliveries';
import {metaStandIn} from './meta';

export const channelStandIns = (deliveries: Deliveries) =>
  Router().use('/meta', metaStandIn(deliveries));
