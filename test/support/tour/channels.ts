import {randomBytes} from 'node:crypto';
import {newMetaCredentials} from '@dev/customers/DirectLine';
import {photo} from '@dev/customers/Line';
import {lineFor} from '@dev/customers/lineFor';
import {newBotCredentials} from '@dev/customers/TelegramLine';
import {newWhatsappCredentials} from '@dev/customers/WhatsappLine';
import * as commands from '@domain/channels/commands';
import {chatPageUrl} from '@domain/channels/webchat';
import {newId} from '@domain/kernel/newId';
import {enqueue} from '@server/core/jobs/defineJob';
import {reapplyWatermarkJob} from '@server/features/inbox/receiving/receiveWatermark';
import {newCustomer, smallPhoto, type Tour} from './Tour';

async function connectAndHear(tour: Tour, command, credentials) {
  const {backend, business} = tour.sample;
  const {channelId} = await tour.run(command, credentials);
  const line = lineFor(backend, business.workspaceId, await business.get('channels', channelId))!;
  const {type} = line.channel;
  const customer = newCustomer();
  await tour.webhook(`${type}: new sender`, line, line.messageFrom(customer, 'Hello'));
  await tour.webhook(`${type}: known sender`, line, line.messageFrom(customer, 'Are you open?'));
  await tour.webhook(`${type}: photo`, line, line.fileFrom(customer, photo));
  await tour.runJobs();
  return line;
}

async function webchat(tour: Tour) {
  const {backend, business} = tour.sample;
  const chatId = newId();
  await tour.run(commands.connectWebchat, {
    chatId,
    name: 'Outlet',
    site: 'outlet.example',
    greeting: 'Hello!',
  });
  const url = chatPageUrl(backend.services.publicUrl, business.workspaceId, chatId);
  const headers = {'X-Visitor-Key': randomBytes(16).toString('hex')};
  const posting = (body, type = 'application/json') => ({
    method: 'POST',
    body,
    headers: {...headers, 'Content-Type': type},
  });
  await tour.page('webchat: page', url);
  await tour.page('webchat: intro', `${url}/intro`);
  for (const sender of ['new', 'known']) {
    await tour.page(
      `webchat: ${sender} sender`,
      `${url}/messages`,
      posting(JSON.stringify({id: newId(), text: 'Hello'})),
    );
  }
  await tour.page(
    'webchat: photo',
    `${url}/files?id=${newId()}&name=photo.jpg&mimeType=image/jpeg`,
    posting(await smallPhoto(), 'application/octet-stream'),
  );
  await tour.page('webchat: poll', `${url}/messages`, {headers});
  await tour.page(
    'webchat: seen',
    `${url}/seen`,
    posting(JSON.stringify({upTo: backend.clock.now()})),
  );
}

async function reapplyWatermark(tour: Tour, channelId) {
  const {business} = tour.sample;
  const [{id: conversationId}] = await business.list('conversations', {where: {channelId}});
  await business.write(unit =>
    enqueue(unit, reapplyWatermarkJob, {conversationId, status: 'read', upTo: unit.now}),
  );
  await tour.runJobs();
}

export async function tourChannels(tour: Tour) {
  await connectAndHear(tour, commands.connectInstagram, newMetaCredentials('instagram'));
  await tour.runTimer('channels.renewToken');
  const telegram = await connectAndHear(tour, commands.connectTelegram, newBotCredentials());
  await tour.webhook(
    'telegram: early block',
    telegram,
    telegram.membershipOf(newCustomer(), 'kicked'),
  );
  await tour.runTimer('inbox.reapplyBlock');
  await connectAndHear(tour, commands.connectComments, {
    ...newMetaCredentials('facebook'),
    network: 'facebook',
  });
  await webchat(tour);

  const messenger = await connectAndHear(
    tour,
    commands.connectMessenger,
    newMetaCredentials('facebook'),
  );
  await tour.webhook(
    'messenger: early unsend',
    messenger,
    messenger.event(newCustomer().id, {message: {mid: 'm_late', is_deleted: true}}),
  );
  await tour.runTimer('inbox.catchUp');
  await reapplyWatermark(tour, messenger.channel.id);

  const channelId = (await connectAndHear(tour, commands.connectWhatsapp, newWhatsappCredentials()))
    .channel.id;
  const {url, verifyToken} = await tour.run(commands.readWebhookSetup, {channelId});
  await tour.page(
    'webhook handshake',
    `${url}?hub.mode=subscribe&hub.challenge=1&hub.verify_token=${verifyToken}`,
  );
  await tour.run(commands.testChannel, {channelId});
  await tour.run(commands.disconnectChannel, {channelId});
}
