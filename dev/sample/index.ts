/** The sample business, made through the real commands and webhooks on a clock set in the past. */
import {days} from '@domain/time/durations';
import type {Backend} from '../backend/Backend';
import {WhatsappLine} from '../customers/WhatsappLine';
import {seedAgenda} from './agenda';
import {seedAssistant} from './assistant';
import {seedCampaigns} from './campaigns';
import {seedCatalogue} from './catalogue';
import {seedChannels} from './channels';
import {seedContacts} from './contacts';
import {seedHistory} from './history';
import {seedInbox} from './inbox';
import {sampleLogins} from './logins';
import {seedSales} from './sales';
import type {Sample} from './Sample';
import {seedSelling} from './selling';
import {seedSupport} from './support';
import {seedTeam} from './team';

const seeders: ((sample: Sample) => Promise<void>)[] = [
  seedHistory,
  seedInbox,
  seedContacts,
  seedChannels,
  seedCatalogue,
  seedSales,
  seedAgenda,
  seedSupport,
  seedCampaigns,
  seedAssistant,
  seedSelling,
  seedTeam,
];

export async function openShop(backend: Backend): Promise<Sample> {
  backend.clock.advance(-days(120));
  const business = await backend.createBusiness({name: 'Casa Alpaca', owner: sampleLogins.owner});
  const hire = async (login: typeof sampleLogins.agent) =>
    business.addMember(await backend.createPerson(login), login.roleId);
  return {
    backend,
    business,
    agent: await hire(sampleLogins.agent),
    secondAgent: await hire(sampleLogins.secondAgent),
    stockKeeper: await hire(sampleLogins.stockKeeper),
    whatsapp: await WhatsappLine.connect(backend, business),
  };
}

export async function seedSample(backend: Backend): Promise<Sample> {
  const sample = await openShop(backend);
  for (const seed of seeders) {
    backend.clock.reset();
    await seed(sample);
    await backend.settle();
  }
  backend.clock.reset();
  return sample;
}

export async function seedOnce(backend: Backend): Promise<void> {
  if (!(await backend.server.database.peek().workspaces.exists({}))) {
    console.log('Opening the sample business…');
    await seedSample(backend);
  }
}
