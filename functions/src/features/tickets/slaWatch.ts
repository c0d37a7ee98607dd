import type {Ticket} from '@domain/tickets/records';
import {isBreached, warningAt} from '@domain/tickets/sla';
import {defineJob, schedule, unschedule, type JobDefinition} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {notify, notifyAllWho} from '@server/core/team/notify';
import {newsOf} from './tickets';

const isRunning = (ticket: Ticket | null) => ticket?.resolvedAt === null && !ticket.breached;

async function alert(unit: Unit, ticket: Ticket, kind: string) {
  const news = {...newsOf(ticket), topic: 'tickets', kind} as const;
  await (ticket.assigneeUid
    ? notify(unit, ticket.assigneeUid, news)
    : notifyAllWho(unit, 'tickets.edit', news));
}

/** One timer for each ticket: it fires for the warning, and then again at the deadline. */
export const checkSlaJob: JobDefinition<{ticketId: string}> = defineJob({
  kind: 'tickets.checkSla',
  run: ({transact}, {ticketId}) =>
    transact(async unit => {
      const ticket = await unit.store.tickets.get(ticketId);
      if (!ticket || !isRunning(ticket) || unit.now < warningAt(ticket)) {
        return;
      }
      if (isBreached(ticket, unit.now)) {
        unit.store.tickets.update(ticket, {breached: true});
      } else {
        await alert(unit, ticket, 'ticket-due-soon');
        schedule(unit, checkSlaJob, {ticketId}, {at: ticket.dueAt, key: ticketId});
      }
    }),
});

export const watchSla = react('tickets', async ({before, after}, unit) => {
  if (after && isRunning(after) && (!isRunning(before) || before?.dueAt !== after.dueAt)) {
    schedule(unit, checkSlaJob, {ticketId: after.id}, {at: warningAt(after), key: after.id});
  }
  if (before && isRunning(before) && !isRunning(after)) {
    unschedule(unit, checkSlaJob, before.id);
  }
  if (after?.breached && !before?.breached && after.resolvedAt === null) {
    await alert(unit, after, 'ticket-breached');
  }
});
