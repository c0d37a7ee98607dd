import {launchCampaign, saveCampaign, setEmailDomain} from '@domain/campaigns/commands';
import {saveTemplate, submitTemplate} from '@domain/templates/commands';
import {standardUses} from '@domain/templates/records';
import {days, hours} from '@domain/time/durations';
import {toLocalDate} from '@domain/time/zonedTime';
import {reviewAsMeta} from '../providers/actAsProviders';
import type {Sample} from './Sample';

const variables = [{name: 'first_name', fallback: 'there'}];

export async function seedCampaigns({backend, business, whatsapp}: Sample) {
  const channelId = whatsapp.channel.id;
  const segments = await business.list('segments');
  const segmentId = (name: string) => segments.find(segment => segment.name === name)?.id ?? '';

  async function submit(templateId: string, verdict?: string) {
    await business.run(submitTemplate, {templateId, channelId});
    if (verdict) {
      await reviewAsMeta(backend, whatsapp, await business.get('templates', templateId), verdict);
    }
    return templateId;
  }

  async function whatsappTemplate(name: string, body: string, verdict?: string) {
    return submit(
      (await business.run(saveTemplate, {channel: 'whatsapp', name, body, variables})).templateId,
      verdict,
    );
  }

  backend.clock.advance(-days(6));
  const [preview] = await Promise.all([
    whatsappTemplate(
      'Collection preview',
      'Hi {{first_name}}! Our new baby alpaca collection arrives on Friday, and you can see it a day early. Shall we save you a time?',
      'APPROVED',
    ),
    whatsappTemplate(
      'Follow-up',
      'Hi {{first_name}}, this is {{business}}. Is now a good time to pick up where we left off?',
      'APPROVED',
    ),
    whatsappTemplate(
      'Trade price list',
      'Hello {{first_name}}, our trade prices for the new season are ready. Reply here and we will send them over.',
    ),
    ...standardUses.map(use => submit(use, 'APPROVED')),
  ]);
  const {templateId: letter} = await business.run(saveTemplate, {
    channel: 'email',
    name: 'Caring for alpaca',
    subject: 'Three ways to make your knitwear last',
    body: 'Hi {{first_name}},\n\nAlpaca asks for little: wash it by hand in cold water, dry it flat, and store it folded.\n\nIf a seam ever comes loose, bring it to Miraflores or Barranco and we will mend it for free.',
    variables,
  });

  await business.run(
    launchCampaign,
    await business.run(saveCampaign, {
      name: 'Care guide',
      channel: 'email',
      templateId: letter,
      segmentId: segmentId('Newsletter'),
    }),
  );
  await backend.settle();

  backend.clock.set(Date.now() - hours(20));
  await business.run(
    launchCampaign,
    await business.run(saveCampaign, {
      name: 'Early look for stockists',
      channel: 'whatsapp',
      channelId,
      templateId: preview,
      segmentId: segmentId('Stockists'),
    }),
  );
  await backend.settle();
  const [bruno, fabiola] = [
    {name: 'Bruno Medina', id: '51987000302'},
    {name: 'Fabiola Rentería', id: '51987000305'},
  ];
  for (const [customer, status] of [
    [bruno, 'read'],
    [fabiola, 'delivered'],
  ] as const) {
    await Promise.all(
      (await whatsapp.received(customer)).map(delivery =>
        whatsapp.post(whatsapp.statusOf(delivery, status)),
      ),
    );
  }
  backend.clock.advance(hours(1));
  await whatsapp.write(bruno, 'Yes please, Thursday afternoon would suit me');

  backend.clock.reset();
  const sendAt = `${toLocalDate(Date.now() + days(5), 'America/Lima')}T10:00`;
  const forVips = {
    channel: 'whatsapp',
    channelId,
    templateId: preview,
    segmentId: segmentId('VIP'),
  } as const;
  await business.run(
    launchCampaign,
    await business.run(saveCampaign, {...forVips, name: 'VIP preview evening', sendAt}),
  );
  await business.run(saveCampaign, {
    name: 'Care guide for stockists',
    channel: 'email',
    templateId: letter,
    segmentId: segmentId('Stockists'),
  });
  await business.run(setEmailDomain, {email: 'hola@casaalpaca.example'});
}
