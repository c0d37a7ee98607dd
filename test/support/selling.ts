import {type Business} from '@dev/backend/Business';
import {type Line, type Customer} from '@dev/customers/Line';
import {saveAppointment} from '@domain/agenda/commands';
import {addDays, startOfWeek, toLocalDate} from '@domain/time/zonedTime';

/** A customer who has just written. */
export async function chatWith(line: Line, customer: Customer, text = 'Hello') {
  await line.write(customer, text);
  const {id: conversationId, contactId} = await line.conversationWith(customer);
  return {conversationId, contactId};
}

export const lastTo = async (line: Line, customer: Customer) =>
  (await line.received(customer)).at(-1);

/** Computed once, so that it does not move when a test run crosses the start of a week. */
const futureTuesday = addDays(startOfWeek(toLocalDate(Date.now(), 'America/Lima')), 15);

/** A time on a Tuesday that is more than a week ahead. */
export const onTuesday = (time: string) => `${futureTuesday}T${time}`;

export const bookOnTuesday = (business: Business, {contactId}, time: string, details = {}) =>
  business.run(saveAppointment, {
    contactId,
    agentUid: business.uid,
    start: onTuesday(time),
    durationMin: 30,
    reminders: [],
    ...details,
  });
