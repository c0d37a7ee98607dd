import type {calendar_v3 as Calendar} from '@googleapis/calendar';
import {seconds} from '@domain/time/durations';
import {
  AccessRevoked,
  SyncExpired,
  type CalendarAccess,
  type OutsideCalendar,
} from '@server/core/calendar/OutsideCalendar';
import type {Settings} from '@server/settings';
import {busyPeriodOf} from './busyPeriodOf';

const scope = 'https://www.googleapis.com/auth/calendar.events';
const calendarId = 'primary';

const answerOf = (error: unknown): {status?: number; data?: {error?: unknown}} =>
  Object(Object(error).response);
const isInvalidGrant = (error: unknown) => answerOf(error).data?.error === 'invalid_grant';
const isoOf = (at: number) => new Date(at).toISOString();

function rethrow(error: unknown): never {
  throw isInvalidGrant(error) ? new AccessRevoked() : error;
}

const accessThrough = ({events}: Calendar.Calendar): CalendarAccess => ({
  async put({id, title, start, end, owner}) {
    // A deleted event keeps its id, and comes back only when its status is set again.
    const requestBody = {
      id,
      summary: title,
      status: 'confirmed',
      start: {dateTime: isoOf(start)},
      end: {dateTime: isoOf(end)},
      extendedProperties: {private: {hilanda: owner}},
    };
    await events
      .insert({calendarId, requestBody})
      .catch((error: unknown) =>
        answerOf(error).status === 409
          ? events.update({calendarId, eventId: id, requestBody})
          : Promise.reject(error),
      )
      .catch(rethrow);
  },

  async remove(eventId) {
    await events
      .delete({calendarId, eventId})
      .catch(
        (error: unknown) => [404, 410].includes(answerOf(error).status ?? 0) || rethrow(error),
      );
  },

  async changesSince({syncToken, pageToken, since}) {
    const {data} = await events
      .list({
        calendarId,
        singleEvents: true,
        pageToken: pageToken ?? undefined,
        ...(syncToken ? {syncToken} : {timeMin: isoOf(since)}),
      })
      .catch((error: unknown) =>
        answerOf(error).status === 410 ? Promise.reject(new SyncExpired()) : rethrow(error),
      );
    return {
      events: (data.items ?? []).flatMap(event =>
        event.id
          ? {
              id: event.id,
              owner: event.extendedProperties?.private?.hilanda,
              busy: busyPeriodOf(event, data.timeZone ?? 'UTC'),
            }
          : [],
      ),
      pageToken: data.nextPageToken ?? null,
      syncToken: data.nextSyncToken ?? null,
    };
  },
});

/** Null when the deployment has no OAuth client. */
export function createGoogleCalendar(settings: Settings): OutsideCalendar | null {
  const {GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret} = settings;
  if (!clientId || !clientSecret) {
    return null;
  }

  async function load() {
    const sdk = await import('@googleapis/calendar');
    const transporterOptions = {fetchImplementation: fetch, timeout: seconds(20)};
    return {
      sdk,
      auth: new sdk.auth.OAuth2({
        clientId,
        clientSecret,
        transporterOptions,
        endpoints: {oauth2TokenUrl: `${settings.GOOGLE_OAUTH_URL}/token`},
      }),
    };
  }

  return {
    // Google hands out a refresh token only when it has just asked for consent.
    consentUrl: (redirectUri, state) =>
      `${settings.GOOGLE_CONSENT_URL}?${new URLSearchParams({client_id: clientId, redirect_uri: redirectUri, response_type: 'code', access_type: 'offline', prompt: 'consent', scope, state})}`,

    async redeem(redirectUri, code) {
      const {auth} = await load();
      const answer = await auth
        .getToken({code, redirect_uri: redirectUri})
        .catch((error: unknown) => (isInvalidGrant(error) ? null : Promise.reject(error)));
      return (answer?.tokens.scope?.includes(scope) && answer.tokens.refresh_token) || null;
    },

    async open(refreshToken) {
      const {sdk, auth} = await load();
      auth.setCredentials({refresh_token: refreshToken});
      // Jobs do the retrying, with longer pauses than the SDK's.
      return accessThrough(
        sdk.calendar({version: 'v3', auth, rootUrl: settings.GOOGLE_API_URL, retry: false}),
      );
    },
  };
}
