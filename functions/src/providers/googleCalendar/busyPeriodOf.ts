import type {calendar_v3 as Calendar} from '@googleapis/calendar';
import type {Period} from '@domain/agenda/availability';
import {startOfDay} from '@domain/time/zonedTime';

/** All-day events have dates, which are read in the calendar's zone and whose end is exclusive. */
function instantOf({date, dateTime}: Calendar.Schema$EventDateTime = {}, zone: string): number {
  return date ? startOfDay(date, zone) : Date.parse(dateTime ?? '');
}

export function busyPeriodOf(event: Calendar.Schema$Event, calendarZone: string): Period | null {
  const isDeclined = event.attendees?.some(
    ({self, responseStatus}) => self && responseStatus === 'declined',
  );
  if (event.status === 'cancelled' || event.transparency === 'transparent' || isDeclined) {
    return null;
  }
  const period = {
    start: instantOf(event.start, calendarZone),
    end: instantOf(event.end, calendarZone),
  };
  return period.start < period.end ? period : null;
}
