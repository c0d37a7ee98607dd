import {newWhatsappCredentials, WhatsappLine} from '@dev/customers/WhatsappLine';
import {postToMeta} from '@dev/providers/actAsProviders';
import {disconnectChannel} from '@domain/channels/commands';
import {
  pullTemplates,
  saveTemplate,
  submitStandardTemplates,
  submitTemplate,
} from '@domain/templates/commands';
import {approve} from '@test/support/campaigns';
import {testShop} from '@test/support/testBackend';

test('submitStandardTemplates submits drafts and skips approved templates', async () => {
  const shop = await testShop();
  const {business, whatsapp} = shop;
  await approve(shop, 'confirmation');
  await business.run(submitStandardTemplates, {
    uses: ['confirmation', 'reminder'],
    channelId: whatsapp.channel.id,
  });
  expect((await business.get('templates', 'confirmation')).status).toBe('approved');
  expect((await business.get('templates', 'reminder')).status).toBe('pending');
});

test('submitStandardTemplates creates a missing standard template', async () => {
  const {business, whatsapp} = await testShop();
  await business.write(async ({store: {templates}}) =>
    templates.remove(await templates.require('cancellation')),
  );
  await business.run(submitStandardTemplates, {
    uses: ['cancellation'],
    channelId: whatsapp.channel.id,
  });
  expect((await business.get('templates', 'cancellation')).status).toBe('pending');
});

test('a template of a disconnected account can be submitted to a new account', async () => {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  await approve(shop, 'reminder');
  await business.run(disconnectChannel, {channelId: whatsapp.channel.id});
  const {channel} = await WhatsappLine.connect(backend, business);
  await business.run(submitTemplate, {templateId: 'reminder', channelId: channel.id});
  expect(await business.get('templates', 'reminder')).toMatchObject({
    status: 'pending',
    channelIds: [channel.id],
  });
});

test('editing a pulled template preserves its other components at Meta', async () => {
  const {backend, business} = await testShop();
  const credentials = newWhatsappCredentials();
  const {channel} = await WhatsappLine.connect(backend, business, credentials);
  const header = {type: 'HEADER', format: 'TEXT', text: 'Check-up'};
  const buttons = {
    type: 'BUTTONS',
    buttons: [{type: 'URL', text: 'Map', url: 'https://example.com'}],
  };
  const response = await postToMeta(backend, `${credentials.businessAccountId}/message_templates`, {
    name: 'check_up',
    language: 'en',
    category: 'MARKETING',
    components: [header, {type: 'BODY', text: 'Original body'}, buttons],
  });
  const {id: providerId} = await response.json();
  await postToMeta(backend, `${providerId}/review`, {event: 'APPROVED'});
  await business.run(pullTemplates, {});
  const [template] = await business.list('templates', {where: {providerId}});

  await business.run(saveTemplate, {...template, templateId: template.id, body: 'Edited body'});
  await business.run(submitTemplate, {templateId: template.id, channelId: channel.id});

  const stored = await fetch(`${backend.standIns.url}/meta/${providerId}?fields=components`, {
    headers: {Authorization: `Bearer ${credentials.accessToken}`},
  });
  expect((await stored.json()).components).toEqual([
    header,
    {type: 'BODY', text: 'Edited body'},
    buttons,
  ]);
});
