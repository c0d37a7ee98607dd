import {publishRecords, reviewAsMeta} from '@dev/providers/actAsProviders';
import * as commands from '@domain/campaigns/commands';
import {saveContact} from '@domain/contacts/commands';
import {saveSegment} from '@domain/segments/commands';
import * as templates from '@domain/templates/commands';
import {unsubscribeLink} from '@server/features/campaigns/unsubscribe';
import {offer} from '../campaigns';
import type {Tour} from './Tour';

/** The sample's own, where there is one, which spares a pass over every contact. */
async function vipSegment(tour: Tour) {
  const {business} = tour.sample;
  const [existing] = await business.list('segments', {where: {name: 'VIP'}});
  const {segmentId} = await business.run(saveSegment, {
    segmentId: existing?.id,
    name: 'VIP',
    rules: [{field: 'tags', op: 'eq', value: 'vip'}],
  });
  await tour.runJobs();
  return segmentId;
}

async function approvedTemplate(tour: Tour) {
  const {backend, business, whatsapp} = tour.sample;
  const {templateId} = await tour.run(templates.saveTemplate, {
    ...offer,
    channel: 'whatsapp',
    category: 'marketing',
    language: 'en',
  });
  await tour.run(templates.submitTemplate, {templateId, channelId: whatsapp.channel.id});
  await tour.run(templates.submitStandardTemplates, {
    uses: ['reminder'],
    channelId: whatsapp.channel.id,
  });
  await tour.runTimer('templates.refresh');
  await reviewAsMeta(backend, whatsapp, await business.get('templates', templateId), 'APPROVED');
  await tour.run(templates.pullTemplates, {});
  await tour.run(templates.sendTemplate, {
    templateId,
    conversationId: (await tour.chat()).conversationId,
    values: ['Ana'],
  });
  return templateId;
}

/** It is stopped after one turn, so that a large audience costs no more than its listing. */
async function campaign(tour: Tour, contactId: string, templateId: string, audience) {
  const {business} = tour.sample;
  await tour.run(commands.countAudience, audience);
  const details = {...audience, name: 'Winter sale', templateId, sendAt: null};
  await tour.run(commands.deleteCampaign, await tour.run(commands.saveCampaign, details));

  const stopped = await business.run(commands.saveCampaign, details);
  await tour.run(commands.sendTest, {...stopped, contactId});
  for (const command of [
    commands.launchCampaign,
    commands.pauseCampaign,
    commands.resumeCampaign,
    commands.cancelCampaign,
  ]) {
    await tour.run(command, stopped);
  }
  await tour.runJobs();

  const sent = await business.run(commands.saveCampaign, details);
  await business.run(commands.launchCampaign, sent);
  await tour.runJobs(2);
  if ((await business.get('campaigns', sent.campaignId)).status === 'sending') {
    await business.run(commands.pauseCampaign, sent);
  }
  await tour.runTimer('campaigns.copyFigures');
}

export async function tourCampaigns(tour: Tour) {
  const {backend, business, whatsapp} = tour.sample;
  const email = 'marta@example.com';
  const {contactId} = await business.run(saveContact, {
    names: 'Marta Luna',
    phones: ['933000020'],
    emails: [email],
    tags: ['vip'],
  });
  const segmentId = await vipSegment(tour);
  await campaign(tour, contactId, await approvedTemplate(tour), {
    channel: 'whatsapp',
    channelId: whatsapp.channel.id,
    segmentId,
  });

  await tour.run(commands.setEmailDomain, {email: 'news@alpaca.example'});
  await publishRecords(backend, (await business.list('emailDomains'))[0]);
  await tour.run(commands.checkEmailDomain, {});
  await tour.runTimer('emailDomain.check');
  const {templateId} = await tour.run(templates.saveTemplate, {...offer, channel: 'email'});
  await campaign(tour, contactId, templateId, {channel: 'email', segmentId});
  const {url} = await business.write(unit => unsubscribeLink(unit, {email, contactId}));
  await tour.page('unsubscribe: page', url);
  await tour.page('unsubscribe: answer', url, {method: 'POST'});
  await tour.run(commands.removeEmailDomain, {});
  await tour.run(
    templates.deleteTemplate,
    await business.run(templates.saveTemplate, {...offer, channel: 'email'}),
  );
}
