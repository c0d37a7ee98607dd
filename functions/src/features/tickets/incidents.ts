import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/tickets/commands';
import {isDone, mostTicketsPerIncident, type Ticket} from '@domain/tickets/records';
import {handle} from '@server/core/commands/handle';
import {react} from '@server/core/store/Unit';
import {changeTicket} from './tickets';

export const incidentCommands = [
  handle(commands.createIncident, async (unit, {name, ticketId}) => {
    const {store, now} = unit;
    const {id: incidentId} = store.incidents.create({
      name,
      status: 'open',
      ticketCount: 0,
      missedCount: 0,
      createdAt: now,
      resolvedAt: null,
    });
    if (ticketId) {
      await changeTicket(unit, await store.tickets.require(ticketId), {incidentId});
    }
    return {incidentId};
  }),

  handle(commands.renameIncident, async ({store}, {incidentId, name}) => {
    store.incidents.update(await store.incidents.require(incidentId), {name});
  }),

  handle(commands.resolveIncident, async (unit, {incidentId}) => {
    const {store, now} = unit;
    const [incident, tickets] = await Promise.all([
      store.incidents.require(incidentId),
      store.tickets.find({where: {incidentId}}),
    ]);
    for (const ticket of tickets.filter(({status}) => !isDone(status))) {
      await changeTicket(unit, ticket, {status: 'resolved'});
    }
    store.incidents.update(incident, {status: 'resolved', resolvedAt: incident.resolvedAt ?? now});
  }),
];

/** Keeps each incident's counts. An unresolved ticket in a resolved incident opens it again. */
export const countIncidentTickets = react('tickets', async ({before, after}, {store}) => {
  const ids = unique([before, after].flatMap(ticket => ticket?.incidentId ?? []));
  for (const incident of await store.incidents.getMany(ids)) {
    const growth = (counts: (ticket: Ticket) => boolean) =>
      Number(after?.incidentId === incident.id && counts(after)) -
      Number(before?.incidentId === incident.id && counts(before));
    const ticketCount = incident.ticketCount + growth(() => true);
    if (ticketCount > mostTicketsPerIncident) {
      throw new Refusal('too-many', {values: {limit: mostTicketsPerIncident}});
    }
    store.incidents.update(incident, {
      ticketCount,
      missedCount: incident.missedCount + growth(({missedUpdate}) => missedUpdate),
      ...(growth(({status}) => !isDone(status)) > 0 && {status: 'open', resolvedAt: null}),
    });
  }
});
