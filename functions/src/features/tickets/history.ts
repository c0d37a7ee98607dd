import type {Instant} from '@domain/kernel/fields';
import type {Ticket, TicketHappening} from '@domain/tickets/records';
import {react, type Unit} from '@server/core/store/Unit';

export function recordEvent(
  {store, actor, now}: Unit,
  {id: ticketId, contactId}: Ticket,
  what: TicketHappening,
  at: Instant = now,
): void {
  store.ticketEvents.create({
    ticketId,
    contactId,
    what,
    uid: what.kind === 'breached' ? 'system' : actor.uid,
    at,
  });
}

/** A reaction, so that the history is whole whichever feature changes a ticket. */
export const recordHistory = react('tickets', async ({before, after}, unit) => {
  if (!after) {
    return;
  }
  const record = (what: TicketHappening, at?: Instant) => recordEvent(unit, after, what, at);
  if (!before) {
    return record({kind: 'created'});
  }
  const {status, priority, assigneeUid, incidentId} = after;
  if (after.breached && !before.breached) {
    // At the deadline if that simply passed; otherwise just after the change that caused it.
    record({kind: 'breached'}, Math.min(before.resolvedAt ? Infinity : before.dueAt, unit.now + 1));
  }
  if (status !== before.status) {
    record({kind: 'status', status});
  }
  if (priority !== before.priority) {
    record({kind: 'priority', priority});
  }
  if (assigneeUid !== before.assigneeUid) {
    record({kind: 'assigned', assigneeUid});
  }
  if (incidentId !== before.incidentId) {
    record(
      incidentId
        ? {kind: 'joined-incident', text: (await unit.store.incidents.require(incidentId)).name}
        : {kind: 'left-incident'},
    );
  }
});
