import {Router} from 'express';
import {html} from 'hono/html';
import {emailDomainId, type EmailDomain} from '@domain/campaigns/emailDomain';
import type {Template} from '@domain/templates/records';
import type {Workspace} from '@domain/workspace/records';
import type {Backend} from '../backend/Backend';
import {WhatsappLine} from '../customers/WhatsappLine';
import {devPage} from '../devPage';
import {publishRecords, reviewAsMeta} from './actAsProviders';

const templateCard = (workspace: Workspace, {id, name, status, body}: Template) =>
  html`<section>
    <h2>${name}</h2>
    <p>${workspace.name} · ${status}</p>
    <div class="bubble">${body}</div>
    <form method="post" action="/providers/${workspace.id}/templates/${id}">
      <button name="event" value="APPROVED">Approve</button>
      <button name="event" value="REJECTED">Reject</button>
      <button name="event" value="PAUSED">Pause</button>
    </form>
  </section>`;

const domainCard = (workspace: Workspace, {domain, status}: EmailDomain) =>
  html`<section>
    <h2>${domain}</h2>
    <p>${workspace.name} · ${status}. After a change here, check the records in the app.</p>
    <form method="post" action="/providers/${workspace.id}/dns">
      <button name="publish" value="yes">Publish its records</button>
      <button>Withdraw them</button>
    </form>
  </section>`;

/** The page at /providers, where a developer reviews templates as Meta and publishes DNS records. */
export function providerPage(backend: Backend): Router {
  const {database} = backend.server;

  async function cardsOf(workspace: Workspace) {
    const {templates, emailDomains} = database.peek(workspace.id);
    const submitted = (await templates.find()).filter(
      ({providerId, status}) => providerId && status !== 'draft',
    );
    return [
      ...(await emailDomains.find()).map(domain => domainCard(workspace, domain)),
      ...submitted.map(template => templateCard(workspace, template)),
    ];
  }

  return Router()
    .get('/providers', async (_request, response) => {
      const workspaces = await database.peek().workspaces.find({orderBy: '-createdAt', limit: 20});
      const cards = (await Promise.all(workspaces.map(cardsOf))).flat();
      response.send(
        await devPage(
          'Meta and DNS',
          cards.length > 0
            ? html`${cards}`
            : html`<p>Submit a template or add an email domain in the app first.</p>`,
        ),
      );
    })
    .post(
      '/providers/:workspaceId/templates/:templateId',
      async ({params: {workspaceId, templateId}, body}, response) => {
        const {templates, channels} = database.peek(workspaceId);
        const template = await templates.require(templateId);
        const [channel] = await channels.getMany(template.channelIds);
        if (channel) {
          await reviewAsMeta(
            backend,
            new WhatsappLine(backend, workspaceId, channel),
            template,
            body.event,
            body.event === 'REJECTED' ? 'INCORRECT_CATEGORY' : undefined,
          );
        }
        response.redirect(303, '/providers');
      },
    )
    .post('/providers/:workspaceId/dns', async ({params, body}, response) => {
      await publishRecords(
        backend,
        await database.peek(params.workspaceId).emailDomains.require(emailDomainId),
        Boolean(body?.publish),
      );
      response.redirect(303, '/providers');
    });
}
