import type {Appointment} from '@domain/agenda/appointment';

/** The same uid with a higher sequence replaces the event that the customer saved earlier. */
export async function calendarFile({id, start, end, revision, status}: Appointment, title: string) {
  const {createEvent} = await import('ics');
  const isCancelled = status === 'cancelled';
  const {error, value} = createEvent({
    uid: `${id}@hilanda`,
    productId: 'Hilanda',
    title,
    start,
    end,
    startInputType: 'utc',
    endInputType: 'utc',
    sequence: revision + Number(isCancelled),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
  });
  if (!value) {
    throw error;
  }
  return {filename: 'appointment.ics', contentType: 'text/calendar', content: value};
}
