/** Where Google sends an agent back to. It asks once more, since a GET must change nothing. */
import type {Router} from 'express';
import {html} from 'hono/html';
import {z} from 'zod';
import {isPlanned} from '@domain/agenda/appointment';
import type {Member} from '@domain/team/records';
import type {OutsideCalendar} from '@server/core/calendar/OutsideCalendar';
import {admit} from '@server/core/commands/admit';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound, sendPage} from '@server/core/http/publicPage';
import {signedLinks} from '@server/core/http/signedLinks';
import {enqueue} from '@server/core/jobs/defineJob';
import {writeSecret} from '@server/core/secrets/storedSecrets';
import type {Database} from '@server/core/store/Database';
import {pagesOf} from '@server/core/store/reading';
import type {Scope} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';
import {startListing} from './pullBusyTime';
import {pushJob} from './pushAppointments';
import {tokenId} from './withCalendar';

export const consentPath = '/google-calendar';
export const consentStates = signedLinks<{uid: string}>('google-calendar');

const returned = z.object({state: z.string(), code: z.string().optional()}).catch({state: ''});

const wording = {
  en: {
    ask: (name: string) =>
      `Link this calendar to the agenda of ${name}? Their appointments will be added to it, and its busy times will block their slots.`,
    link: 'Link calendar',
    linked: 'The calendar is linked. You can go back to Hilanda.',
    refused: 'Google did not grant access. Go back to Hilanda to try again.',
  },
  es: {
    ask: (name: string) =>
      `¿Vincular este calendario con la agenda de ${name}? Sus citas se añadirán a él, y sus horas ocupadas bloquearán sus horarios.`,
    link: 'Vincular calendario',
    linked: 'El calendario quedó vinculado. Puedes volver a Hilanda.',
    refused: 'Google no dio acceso. Vuelve a Hilanda para intentarlo de nuevo.',
  },
};

async function linkCalendar(
  scope: Scope,
  {uid: agentUid, displayName}: Member,
  refreshToken: string,
) {
  await scope.transact(async unit => {
    const {calendarLinks} = unit.store;
    const initialState = {
      agentName: displayName,
      status: 'connected',
      isFailing: false,
      lastSuccessAt: null,
    } as const;
    const [existing] = await Promise.all([
      calendarLinks.get(agentUid),
      setInUse(unit, 'calendar', true),
    ]);
    calendarLinks.put(existing, {...initialState, id: agentUid});
    writeSecret(unit, tokenId(agentUid), refreshToken);
    startListing(unit, agentUid);
  });
  for await (const appointments of pagesOf(scope, 'appointments', {
    where: {agentUid, start: {gt: scope.services.clock()}},
    orderBy: 'start',
  })) {
    // An appointment cancelled while the calendar was unlinked still has an event to delete.
    await scope.batch(unit =>
      appointments
        .filter(appointment => isPlanned(appointment) || appointment.externalCalendarId)
        .forEach(({id}) => enqueue(unit, pushJob, {appointmentId: id, agentUid})),
    );
  }
}

export function consentRoutes(router: Router, database: Database, calendar: OutsideCalendar) {
  router.all(consentPath, limitRate(30), async ({method, query}, response) => {
    const {state, code} = returned.parse(query);
    const claims = consentStates.read(database, state);
    if (!claims) {
      return sendNotFound(response);
    }
    const scope = await admit(database, claims.subject.uid, claims.workspaceId, 'agenda.book');
    const member = await scope.batch(({store}) => store.members.require(claims.subject.uid));
    const words = wording[scope.workspace.language];
    const show = (text: string, button?: string) =>
      sendPage(response, scope, {
        title: 'Google Calendar',
        body: html`<form method="post" class="card">
          <h1>Google Calendar</h1>
          <p>${text}</p>
          ${button && html`<button>${button}</button>`}
        </form>`,
      });

    if (code && method !== 'POST') {
      return show(words.ask(`${member.displayName} (${member.email})`), words.link);
    }
    const refreshToken =
      code && (await calendar.redeem(`${scope.services.publicUrl}${consentPath}`, code));
    if (refreshToken) {
      await linkCalendar(scope, member, refreshToken);
    }
    return show(refreshToken ? words.linked : words.refused);
  });
}
