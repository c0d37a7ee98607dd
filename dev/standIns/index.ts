/** Loopback servers that speak each outside service's protocol, so that the real clients run. */
import express from 'express';
import {listen} from '../stack/listen';
import {appleStandIn} from './apple';
import {channelStandIns} from './channels';
import {Deliveries} from './Deliveries';
import {dnsStandIn} from './dns';
import {faultInjection} from './faults';
import {googleStandIn} from './google';
import {startMailServer} from './mail';
import {modelStandIn} from './model';
import {receiverStandIn} from './receiver';

export async function startStandIns(port?: number) {
  const deliveries = new Deliveries();
  const mail = await startMailServer();
  const app = express()
    // Before the parsers, since a signature is over the exact bytes.
    .use('/receiver', receiverStandIn())
    .use(express.json({limit: '32mb'}), express.urlencoded({extended: false}))
    .use(faultInjection(), deliveries.router, mail.router)
    .use(channelStandIns(deliveries), googleStandIn())
    .use('/model', modelStandIn())
    .use('/apple', appleStandIn())
    .use('/dns', dnsStandIn());
  const {url, stop} = await listen(app, port);
  return {app, url, smtpPort: mail.port, stop: () => Promise.all([stop(), mail.stop()])};
}
