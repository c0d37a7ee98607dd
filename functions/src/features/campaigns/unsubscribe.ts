import type {Response, Router} from 'express';
import {html} from 'hono/html';
import {matchKeysOf} from '@domain/contacts/matching';
import {isPresent} from '@domain/kernel/lists';
import {days} from '@domain/time/durations';
import type {FeatureHost} from '@server/core/Feature';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound, sendPage, type Markup} from '@server/core/http/publicPage';
import {signedLinks} from '@server/core/http/signedLinks';
import type {Scope, Unit} from '@server/core/store/Unit';
import {setConsent} from '../contacts/consent';
import {contactOrHeir, contactsHolding} from '../contacts/lookUp';

interface Subscriber {
  email: string;
  contactId: string | null;
}

const links = signedLinks<Subscriber>('unsubscribe');
const linkLifetime = days(730);

const wording = {
  en: {
    action: 'Unsubscribe',
    question: (business: string, email: string) =>
      `Stop marketing email from ${business} to ${email}?`,
    done: 'You are unsubscribed',
    remains: 'You will still get confirmations and reminders of your appointments.',
  },
  es: {
    action: 'Darme de baja',
    question: (business: string, email: string) =>
      `¿Dejar de recibir publicidad de ${business} en ${email}?`,
    done: 'Te diste de baja',
    remains: 'Seguirás recibiendo las confirmaciones y los recordatorios de tus citas.',
  },
};

export const unsubscribeLink = (
  acting: Pick<Scope, 'workspace' | 'services'>,
  subscriber: Subscriber,
) => ({
  label: wording[acting.workspace.language].action,
  url: links.urlFor(acting, subscriber, acting.services.clock() + linkLifetime),
});

/** Reaches the contact that the mail went to, and whoever has that address by now. */
async function unsubscribe(unit: Unit, {email, contactId}: Subscriber) {
  const [addressed, holders] = await Promise.all([
    contactId ? contactOrHeir(unit, contactId) : null,
    contactsHolding(unit, matchKeysOf({emails: [email]})),
  ]);
  [addressed, ...holders]
    .filter(isPresent)
    .forEach(contact => setConsent(unit, contact, 'email', false));
}

const sendCard = (response: Response, scope: Scope, title: string, content: Markup) =>
  sendPage(response, scope, {
    title,
    body: html`<div class="card">
      <h1>${title}</h1>
      ${content}
    </div>`,
  });

export function unsubscribeRoutes(router: Router, {database}: FeatureHost) {
  router
    .route(links.path)
    // Generous, because one mail provider's servers post for all of its users.
    .all(limitRate(600))
    .get(async ({params}, response) => {
      const link = await links.open(database, params.token);
      if (!link) {
        return sendNotFound(response);
      }
      const {name, language} = link.scope.workspace;
      const {action, question} = wording[language];
      return sendCard(
        response,
        link.scope,
        action,
        html`<p>${question(name, link.subject.email)}</p>
          <form method="post"><button>${action}</button></form>`,
      );
    })
    .post(async ({params}, response) => {
      const link = await links.open(database, params.token);
      if (!link) {
        return sendNotFound(response);
      }
      await link.scope.batch(unit => unsubscribe(unit, link.subject));
      const {done, remains} = wording[link.scope.workspace.language];
      return sendCard(response, link.scope, done, html`<p class="quiet">${remains}</p>`);
    });
}
