import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readAll} from 'node:stream/consumers';
import {Router} from 'express';
import {html} from 'hono/html';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {devPage} from '../devPage';
import {loopback} from '../stack/listen';

export interface ReceivedMail {
  from: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: string[];
  raw: string;
}

/** Recipients whose name starts with one of these are refused, for good or for now. */
const refusals = [
  {prefix: 'unknown', responseCode: 550, message: '5.1.1 No such user'},
  {prefix: 'greylisted', responseCode: 451, message: '4.7.1 Try again later'},
];

export async function startMailServer() {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo({address}, _session, done) {
      const refusal = refusals.find(({prefix}) => address.startsWith(prefix));
      done(refusal && Object.assign(new Error(), refusal));
    },
    async onData(stream, {envelope}, done) {
      const raw = await readAll(stream);
      const parsed = await simpleParser(raw, {skipTextToHtml: true});
      received.push({
        from: parsed.from?.text ?? '',
        to: envelope.rcptTo.map(({address}) => address),
        subject: parsed.subject ?? '',
        text: parsed.text ?? '',
        html: parsed.html || '',
        attachments: parsed.attachments.map(({content}) => content.toString()),
        raw,
      });
      done();
    },
  });
  // A client that hangs up is no fault of the stand-in's.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, loopback);
  await once(socket, 'listening');

  const router = Router()
    .get('/mail/to/:address', ({params}, response) =>
      response.json(received.filter(({to}) => to.includes(params.address))),
    )
    .get('/mail', async (_request, response) =>
      response.send(await mailPage(received.slice(-50).reverse())),
    );
  return {
    router,
    port: (socket.address() as AddressInfo).port,
    stop: () => new Promise<void>(done => smtp.close(done)),
  };
}

const mailPage = (mails: ReceivedMail[]) =>
  devPage(
    'Mail',
    mails.length === 0
      ? html`<p>Nothing has been sent yet.</p>`
      : html`${mails.map(
          mail =>
            html`<section>
              <h2>${mail.subject}</h2>
              <p>From ${mail.from} to ${mail.to.join(', ')}</p>
              <iframe
                sandbox="allow-popups allow-popups-to-escape-sandbox"
                srcdoc="${`<base target="_blank">${mail.html}`}"></iframe>
            </section>`,
        )}`,
  );
