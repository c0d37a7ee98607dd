import type {Period} from '@domain/agenda/availability';
import type {CalendarCursor} from '@domain/agenda/records';

export interface CalendarEntry extends Period {
  id: string;
  title: string;
  /** Marks the event as one workspace's own, so that it does not come back as busy time. */
  owner: string;
}

export interface CalendarChanges {
  /** `busy` is null for an event that is cancelled, free or declined. */
  events: {id: string; owner?: string; busy: Period | null}[];
  /** One of the two is set: more pages follow, or this was the last. */
  pageToken: string | null;
  syncToken: string | null;
}

/** The person has withdrawn our access, or it has lapsed. */
export class AccessRevoked extends Error {}

/** The calendar no longer knows our sync token, so everything must be listed again. */
export class SyncExpired extends Error {}

/** One person's calendar. */
export interface CalendarAccess {
  put(entry: CalendarEntry): Promise<void>;
  remove(id: string): Promise<void>;
  changesSince(cursor: CalendarCursor): Promise<CalendarChanges>;
}

export interface OutsideCalendar {
  consentUrl(redirectUri: string, state: string): string;
  /** The lasting token for a consent's code. Null when the code is spent or access was withheld. */
  redeem(redirectUri: string, code: string): Promise<string | null>;
  open(refreshToken: string): Promise<CalendarAccess>;
}
