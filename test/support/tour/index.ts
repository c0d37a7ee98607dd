/** Every command, webhook, job and public page, once, with valid input. It brings its own records. */
import type {Sample} from '@dev/sample/Sample';
import {tourAgenda} from './agenda';
import {tourAssistant} from './assistant';
import {tourCampaigns} from './campaigns';
import {tourCatalogue} from './catalogue';
import {tourChannels} from './channels';
import {tourContacts} from './contacts';
import {tourInbox} from './inbox';
import {tourReports} from './reports';
import {tourSales} from './sales';
import {tourSupport} from './support';
import {tourTeam} from './team';
import {Tour, type Observer} from './Tour';
import {tourWorkspace} from './workspace';

const areas = [
  tourChannels,
  tourInbox,
  tourContacts,
  tourCatalogue,
  tourSales,
  tourAgenda,
  tourSupport,
  tourAssistant,
  tourCampaigns,
  tourReports,
  tourWorkspace,
  tourTeam,
];

export async function takeTour(sample: Sample, observe: Observer) {
  sample.backend.clock.reset();
  const tour = new Tour(sample, observe);
  for (const visit of areas) {
    await visit(tour);
    await tour.runJobs();
  }
}
