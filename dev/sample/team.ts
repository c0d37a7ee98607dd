import {inviteMember} from '@domain/team/commands';
import {saveWebhook, testWebhook} from '@domain/webhooks/commands';
import type {Sample} from './Sample';

export async function seedTeam({business}: Sample) {
  await business.run(inviteMember, {email: 'lucia@hilanda.test', roleId: 'agent'});
  const {webhookId} = await business.run(saveWebhook, {
    url: 'https://accounts.casa-alpaca.example/sales',
    events: ['deal.won', 'quote.accepted'],
  });
  await business.run(testWebhook, {webhookId});
}
