import * as commands from '@domain/tickets/commands';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {recordEvent, recordHistory} from './history';
import {countIncidentTickets, incidentCommands} from './incidents';
import {followUpdates, sendIncidentUpdate, sendUpdateJob} from './incidentUpdates';
import {checkSlaJob, watchSla} from './slaWatch';
import {changeTicket, openTicket, tellAssignee} from './tickets';

export const ticketsFeature: Feature = {
  name: 'tickets',
  commands: [
    handle(commands.createTicket, async (unit, input) => ({
      ticketId: (await openTicket(unit, input)).id,
    })),
    handle(commands.changeTicket, async (unit, {ticketId, ...changes}) => {
      await changeTicket(unit, await unit.store.tickets.require(ticketId), changes);
    }),
    handle(commands.addTicketNote, async (unit, {ticketId, text}) =>
      recordEvent(unit, await unit.store.tickets.require(ticketId), {kind: 'note', text}),
    ),
    ...incidentCommands,
    sendIncidentUpdate,
  ],
  jobs: [checkSlaJob, sendUpdateJob],
  reactions: [recordHistory, watchSla, tellAssignee, countIncidentTickets, ...followUpdates],
};
