import {contactLabel} from '@domain/contacts/records';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import type * as commands from '@domain/tickets/commands';
import {isDone, type Ticket} from '@domain/tickets/records';
import {dueAtOf, slaAfter} from '@domain/tickets/sla';
import {react, type Unit} from '@server/core/store/Unit';
import {requireMemberWho} from '@server/core/team/members';
import {notify} from '@server/core/team/notify';
import {recordEvent} from './history';

const counterId = 'tickets';

const requireAssignable = async (unit: Unit, uid: string | null) =>
  uid && requireMemberWho(unit, uid, 'tickets.edit', 'assigneeUid');

export async function openTicket(
  unit: Unit,
  {note, ...fields}: ParsedInputOf<typeof commands.createTicket>,
): Promise<Ticket> {
  const {store, now} = unit;
  const [contact, conversation, counter] = await Promise.all([
    store.contacts.require(fields.contactId, 'contactId'),
    fields.conversationId ? store.conversations.require(fields.conversationId) : null,
    store.ticketCounters.get(counterId),
    requireAssignable(unit, fields.assigneeUid),
  ]);
  if (conversation && conversation.contactId !== contact.id) {
    throw new Refusal('invalid-value', {field: 'conversationId'});
  }
  const ticket = store.tickets.create({
    ...fields,
    number: store.ticketCounters.put(counter, {id: counterId, count: (counter?.count ?? 0) + 1})
      .count,
    contactName: contactLabel(contact),
    status: 'new',
    createdAt: now,
    dueAt: dueAtOf({createdAt: now, priority: fields.priority}),
    breached: false,
    resolvedAt: null,
    resolvedByUid: null,
    incidentId: null,
    missedUpdate: false,
  });
  if (note) {
    recordEvent(unit, ticket, {kind: 'note', text: note}, now + 1);
  }
  return ticket;
}

export async function changeTicket(
  unit: Unit,
  ticket: Ticket,
  changes: Omit<ParsedInputOf<typeof commands.changeTicket>, 'ticketId'>,
): Promise<Ticket> {
  const {
    subject = ticket.subject,
    priority = ticket.priority,
    status = ticket.status,
    assigneeUid = ticket.assigneeUid,
    incidentId = ticket.incidentId,
  } = changes;
  if (assigneeUid !== ticket.assigneeUid) {
    await requireAssignable(unit, assigneeUid);
  }
  return unit.store.tickets.update(ticket, {
    ...slaAfter(ticket, {priority, isDone: isDone(status)}, unit.now),
    subject,
    status,
    assigneeUid,
    incidentId,
    resolvedByUid: isDone(status) ? (ticket.resolvedByUid ?? unit.actor.uid) : null,
    missedUpdate: ticket.missedUpdate && incidentId === ticket.incidentId,
  });
}

export const newsOf = ({id, number, subject}: Ticket) => ({
  values: {number, subject},
  link: `/tickets/${id}`,
});

export const tellAssignee = react('tickets', ({before, after}, unit) => {
  if (after?.assigneeUid && after.assigneeUid !== before?.assigneeUid) {
    notify(unit, after.assigneeUid, {
      ...newsOf(after),
      topic: 'assignments',
      kind: 'ticket-assigned',
    });
  }
});
