import {
  AccessRevoked,
  type CalendarAccess,
  type OutsideCalendar,
} from '@server/core/calendar/OutsideCalendar';
import {readSecret} from '@server/core/secrets/storedSecrets';
import type {Scope, Unit} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';

export const tokenId = (uid: string) => `calendar-${uid}`;

async function recordFailure(unit: Unit, uid: string, isRevoked: boolean) {
  const {calendarLinks, secrets} = unit.store;
  const link = await calendarLinks.get(uid);
  if (link && isRevoked) {
    calendarLinks.update(link, {status: 'revoked'});
    secrets.discard(tokenId(uid));
    notify(unit, uid, {
      topic: 'appointments',
      kind: 'calendarRevoked',
      values: {},
      link: '/agenda/calendar',
    });
  } else if (link) {
    calendarLinks.update(link, {isFailing: true});
  }
}

/** Works on an agent's calendar if they have one linked, and keeps the link's state true. */
export async function withCalendar(
  {batch}: Scope,
  calendar: OutsideCalendar | null,
  uid: string,
  work: (access: CalendarAccess) => Promise<void>,
) {
  const refreshToken = await batch(unit => readSecret<string>(unit, tokenId(uid)));
  if (!calendar || !refreshToken) {
    return;
  }
  try {
    await work(await calendar.open(refreshToken));
  } catch (error) {
    const isRevoked = error instanceof AccessRevoked;
    await batch(unit => recordFailure(unit, uid, isRevoked));
    if (!isRevoked) {
      throw error;
    }
  }
}
