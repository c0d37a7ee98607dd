import cors from 'cors';
import type {Request, Router} from 'express';
import {html} from 'hono/html';
import {chatPageUrl, widgetUrl, type ChatIntro} from '@domain/channels/webchat';
import {Refusal} from '@domain/kernel/Refusal';
import type {Feature, FeatureHost} from '@server/core/Feature';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound, sendPage} from '@server/core/http/publicPage';
import {rawBodyOf} from '@server/core/http/rawBody';
import {openChat} from './openChat';
import {Visit} from './Visit';

const chat = '/chat/:workspaceId/:chatId';
const perMinute = {requests: 600, messages: 30, files: 6};
/** In seconds: how long a browser may reuse a preflight, so that it need not precede each poll. */
const preflightLifetime = 7200;

const needsScript = {en: 'This chat needs JavaScript.', es: 'Este chat necesita JavaScript.'};

function routes(router: Router, {database, features}: FeatureHost) {
  async function requireChat({params}: Request) {
    const open = await openChat(database, params);
    if (!open) {
      throw new Refusal('not-found');
    }
    return open;
  }
  const visitOf = async (request: Request) =>
    new Visit(await requireChat(request), features, request.get('X-Visitor-Key'));

  router.use('/chat', cors({maxAge: preflightLifetime}), limitRate(perMinute.requests));

  router.get(chat, async ({params}, response) => {
    const {scope} = (await openChat(database, params)) ?? {};
    if (!scope) {
      return sendNotFound(response);
    }
    const {workspace, services} = scope;
    return sendPage(response, scope, {
      title: workspace.name,
      publicForSeconds: 60,
      body: html`<noscript>${needsScript[workspace.language]}</noscript>
        <script
          src="${widgetUrl(chatPageUrl(services.publicUrl, workspace.id, params.chatId))}"
          data-full-page></script>`,
    });
  });

  router.get(`${chat}/widget.js`, (_request, response) => {
    response
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .sendFile('widget.js', {root: 'assets', maxAge: '1h'});
  });

  router.get(`${chat}/intro`, async (request, response) => {
    const {
      scope: {workspace},
      channel,
    } = await requireChat(request);
    const intro: ChatIntro = {
      business: workspace.name,
      language: workspace.language,
      greeting: channel.greeting ?? '',
    };
    response.set('Cache-Control', 'public, max-age=60').json(intro);
  });

  router.get(`${chat}/messages`, async (request, response) => {
    response
      .set('Cache-Control', 'no-store')
      .json(await (await visitOf(request)).read(request.query));
  });

  router.post(`${chat}/messages`, limitRate(perMinute.messages), async (request, response) => {
    await (await visitOf(request)).write(request.body);
    response.sendStatus(204);
  });

  router.post(`${chat}/files`, limitRate(perMinute.files), async (request, response) => {
    await (await visitOf(request)).sendFile(request.query, rawBodyOf(request));
    response.sendStatus(204);
  });

  router.post(`${chat}/seen`, limitRate(perMinute.messages), async (request, response) => {
    await (await visitOf(request)).markSeen(request.body);
    response.sendStatus(204);
  });
}

export const webchatFeature: Feature = {name: 'webchat', routes};
