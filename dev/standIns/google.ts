/**
 * Google's consent page, token endpoint and Calendar API. Each consent makes a new account, whose
 * id serves as its code and both its tokens.
 */
import {Router, type Request} from 'express';
import {html} from 'hono/html';
import {newId} from '@domain/kernel/newId';
import {devPage} from '../devPage';

interface CalendarEvent {
  id: string;
  status?: string;
}

interface Account {
  /** Every change in order. A sync token is a position in it. */
  log: CalendarEvent[];
  isRevoked?: boolean;
  hasExpiredSyncToken?: boolean;
}

/** Small, so that paging happens with a handful of events. */
const pageSize = 2;

const latestOf = (log: CalendarEvent[]) => [
  ...new Map(log.map(event => [event.id, event])).values(),
];
const isLive = ({status}: CalendarEvent) => status !== 'cancelled';
const apiError = (code: number, reason: string) => ({
  error: {code, message: reason, errors: [{reason}]},
});

function calendarApi(accountOf: (request: Request) => Account): Router {
  return Router()
    .get('/', (request, response) => {
      const account = accountOf(request);
      const {syncToken, pageToken = 0, timeMin} = request.query;
      if (syncToken && timeMin) {
        return response.status(400).json(apiError(400, 'invalid'));
      }
      if (syncToken && account.hasExpiredSyncToken) {
        account.hasExpiredSyncToken = false;
        return response.status(410).json(apiError(410, 'fullSyncRequired'));
      }
      const events = syncToken
        ? latestOf(account.log.slice(Number(syncToken)))
        : latestOf(account.log).filter(isLive);
      const end = Number(pageToken) + pageSize;
      const next =
        end < events.length
          ? {nextPageToken: String(end)}
          : {nextSyncToken: String(account.log.length)};
      return response.json({
        timeZone: 'America/Lima',
        items: events.slice(Number(pageToken), end),
        ...next,
      });
    })
    .post('/', (request, response) => {
      const {log} = accountOf(request);
      if (!/^[a-v0-9]{5,1024}$/.test(request.body.id)) {
        return response.status(400).json(apiError(400, 'invalid'));
      }
      if (log.some(({id}) => id === request.body.id)) {
        return response.status(409).json(apiError(409, 'duplicate'));
      }
      log.push(request.body);
      return response.json(request.body);
    })
    .put('/:id', (request, response) => {
      accountOf(request).log.push(request.body);
      response.json(request.body);
    })
    .delete('/:id', (request, response) => {
      const {log} = accountOf(request);
      const event = log.findLast(({id}) => id === request.params.id);
      if (!event || !isLive(event)) {
        return event
          ? response.status(410).json(apiError(410, 'deleted'))
          : response.status(404).json(apiError(404, 'notFound'));
      }
      log.push({id: event.id, status: 'cancelled'});
      return response.sendStatus(204);
    });
}

export function googleStandIn(): Router {
  const accounts = new Map<string, Account>();
  const account = (id = '') => accounts.get(id) ?? (accounts.set(id, {log: []}).get(id) as Account);

  return (
    Router()
      .get('/google/consent', async ({query}, response) => {
        const back = (answer: Record<string, string>) =>
          `${query.redirect_uri}?${new URLSearchParams({...answer, state: String(query.state)})}`;
        response.send(
          await devPage(
            'Stand-in for Google',
            html`<section>
              <p>Hilanda wants to see and edit the events of your calendar.</p>
              <a href="${back({code: newId()})}">Allow</a> ·
              <a href="${back({error: 'access_denied'})}">Deny</a>
            </section>`,
          ),
        );
      })
      .post('/google/token', ({body}, response) => {
        const token = body.code ?? body.refresh_token;
        return account(token).isRevoked
          ? response.status(400).json({error: 'invalid_grant'})
          : response.json({
              access_token: token,
              refresh_token: body.code,
              expires_in: 3599,
              token_type: 'Bearer',
              scope: 'https://www.googleapis.com/auth/calendar.events',
            });
      })
      // What the calendar's owner does and sees on Google's side.
      .get('/google/accounts/:id/events', ({params}, response) =>
        response.json(latestOf(account(params.id).log).filter(isLive)),
      )
      .post('/google/accounts/:id/events', ({params, body}, response) =>
        response.json(account(params.id).log.push(...body)),
      )
      .patch('/google/accounts/:id', ({params, body}, response) =>
        response.json(Object.assign(account(params.id), body)),
      )
      .use(
        '/calendar/v3/calendars/primary/events',
        calendarApi(request => account(request.get('Authorization')?.replace('Bearer ', ''))),
      )
  );
}
