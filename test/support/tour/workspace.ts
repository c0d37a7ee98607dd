import {Business} from '@dev/backend/Business';
import {deleteAccount} from '@domain/account/commands';
import {issueFilePass} from '@domain/files/commands';
import {deleteWebhook, saveWebhook, testWebhook} from '@domain/webhooks/commands';
import * as commands from '@domain/workspace/commands';
import {smallPhoto, Tour} from './Tour';

const details = {
  name: 'Casa Alpaca Outlet',
  currency: 'PEN',
  timeZone: 'America/Lima',
  country: 'PE',
  language: 'en',
} as const;

async function logo(tour: Tour) {
  const {backend, business} = tour.sample;
  const {publicUrl} = backend.services;
  const {pass} = await tour.run(issueFilePass, {});
  const {id: fileId} = JSON.parse(
    await tour.page(
      'file upload',
      `${publicUrl}/files?pass=${pass}&purpose=logo&name=logo.jpg&mimeType=image/jpeg`,
      {
        method: 'POST',
        body: await smallPhoto(),
        headers: {'Content-Type': 'application/octet-stream'},
      },
    ),
  );
  await tour.run(commands.setLogo, {fileId});
  await tour.page('file by pass', `${publicUrl}/files/${fileId}?pass=${pass}`);
  await tour.page('logo', `${publicUrl}/logos/${business.workspaceId}/${fileId}`);
}

async function failedJobs(tour: Tour) {
  for (const command of [commands.retryFailedJob, commands.dismissFailedJob]) {
    const {id: jobId} = await tour.sample.business.write(({store, now}) =>
      store.failedJobs.create({
        kind: 'files.remove',
        payload: {fileId: 'gone'},
        attempts: 5,
        reason: 'No answer',
        failedAt: now,
      }),
    );
    await tour.run(command, {jobId});
  }
}

async function anotherWorkspace(tour: Tour) {
  const {backend} = tour.sample;
  const founder = await backend.createPerson();
  const {workspaceId} = await tour.run(
    commands.createWorkspace,
    {...details, ownerName: founder.name},
    founder,
  );
  await tour.run(deleteAccount, {workspaceId, workspaceName: details.name}, founder);
  await new Tour(
    {...tour.sample, business: new Business(backend.server, founder, workspaceId)},
    tour.observe,
  ).runTimer('workspace.purge');
}

export async function tourWorkspace(tour: Tour) {
  await tour.page('health', `${tour.sample.backend.services.publicUrl}/health`);
  await tour.run(commands.updateWorkspace, details);
  await logo(tour);
  await failedJobs(tour);
  const {webhookId} = await tour.run(saveWebhook, {
    url: 'https://books.example/hooks',
    events: ['deal.won'],
    active: true,
  });
  await tour.run(testWebhook, {webhookId});
  await tour.runJobs();
  await tour.run(deleteWebhook, {webhookId});
  await tour.run(commands.exportWorkspace, {});
  await anotherWorkspace(tour);
}
