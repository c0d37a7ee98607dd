/** The page where a developer writes as a customer and sees what that customer receives. */
import {Router} from 'express';
import {html} from 'hono/html';
import {z} from 'zod';
import type {Backend} from '../backend/Backend';
import {devPage} from '../devPage';
import type {Delivery} from '../standIns/Deliveries';
import {newMetaCredentials} from './DirectLine';
import {photo, voiceMessage} from './Line';
import {lineFor} from './lineFor';
import {newBotCredentials} from './TelegramLine';
import {newWhatsappCredentials} from './WhatsappLine';

const form = z.object({
  line: z.string().default(''),
  name: z.string().default('Carla Benavides'),
  id: z
    .string()
    .default('51987000200')
    .transform(typed => typed.replace(/\D/g, '')),
  text: z.string().default(''),
  choice: z.string().optional(),
  file: z.enum(['photo', 'voiceMessage']).optional(),
});

type Form = z.infer<typeof form>;

export function customerPage(backend: Backend): Router {
  const {database} = backend.server;
  const alreadyRead = new Set<string>();

  async function connectedLines() {
    const workspaces = await database.peek().workspaces.find({orderBy: '-createdAt', limit: 20});
    const perWorkspace = workspaces.map(async ({id, name}) =>
      (await database.peek(id).channels.find()).flatMap(channel => {
        const line = lineFor(backend, id, channel);
        return line ? [{line, label: `${name} · ${channel.type} · ${channel.address}`}] : [];
      }),
    );
    return (await Promise.all(perWorkspace)).flat();
  }

  const findLine = async (channelId: string) =>
    (await connectedLines()).find(({line}) => line.channel.id === channelId)?.line;

  return Router()
    .get('/', async ({query}, response) => {
      const options = (await connectedLines()).map(({line, label}) => ({
        id: line.channel.id,
        label,
      }));
      response.send(await devPage('Write as a customer', writingForm(form.parse(query), options)));
    })
    .post('/', async ({body}, response) => {
      const {text, choice, file, ...who} = form.parse(body);
      const line = await findLine(who.line);
      await (file
        ? line?.sendFile(who, {photo, voiceMessage}[file])
        : line?.write(who, choice ? JSON.parse(choice) : text));
      response.redirect(303, `/?${new URLSearchParams(who)}`);
    })
    .post('/received', async ({body}, response) => {
      const who = form.parse(body);
      const line = await findLine(who.line);
      const deliveries = (who.id && (await line?.received(who))) || [];
      for (const delivery of deliveries.filter(({providerId}) => !alreadyRead.has(providerId))) {
        alreadyRead.add(delivery.providerId);
        await line?.markRead(delivery);
      }
      response.send(
        String(
          await html`${deliveries.length > 0 ? deliveries.reverse().map(bubble) : 'Nothing yet.'}`,
        ),
      );
    });
}

const goodCredentials = () => ({
  WhatsApp: newWhatsappCredentials(),
  'Messenger and Facebook comments': newMetaCredentials('facebook'),
  'Instagram and its comments': newMetaCredentials('instagram'),
  Telegram: newBotCredentials(),
});

const bubble = ({text, choices, files}: Delivery) =>
  html`<div class="bubble">
    ${files.map(({kind, url, name}) => html`<p><a href="${url}">${kind === 'image' ? html`<img src="${url}" alt="Photo" width="160" />` : (name ?? 'Document')}</a></p>`)}
    ${text}
    <div>
      ${choices.map(choice => html`<button name="choice" value="${JSON.stringify(choice)}" formnovalidate>${choice.label}</button>`)}
    </div>
  </div>`;

function writingForm({line, name, id}: Form, options: {id: string; label: string}[]) {
  return html`<form method="post">
      <section>
        <label
          >To
          <select name="line" required>
            ${options.map(option => html`<option value="${option.id}" ${option.id === line ? 'selected' : ''}>${option.label}</option>`)}
          </select></label
        >
        <label>Your name <input name="name" value="${name}" required /></label>
        <label>Your number or id <input name="id" value="${id}" required /></label>
        <label>Message <input name="text" required autofocus autocomplete="off" /></label>
        <button>Send</button>
        <button name="file" value="photo" formnovalidate>Send a photo</button>
        <button name="file" value="voiceMessage" formnovalidate>Send a voice message</button>
        <p>For web chat, open its page from More › Channels in the app.</p>
      </section>
      <section>
        <h2>What you receive</h2>
        <div id="received"></div>
      </section>
    </form>
    <section>
      <h2>Credentials that the stand-ins accept</h2>
      ${Object.entries(goodCredentials()).map(
        ([channel, credentials]) =>
          html`<h3>${channel}</h3>
            ${Object.entries(credentials).map(([field, value]) => html`<div>${field}: <code>${value}</code></div>`)}`,
      )}
    </section>
    <script>
      let shown;
      async function refresh() {
        const body = new URLSearchParams(new FormData(document.forms[0]));
        const latest = await (await fetch('/received', {method: 'POST', body})).text();
        if (latest !== shown) document.getElementById('received').innerHTML = shown = latest;
        setTimeout(refresh, 1000);
      }
      refresh();
    </script>`;
}
