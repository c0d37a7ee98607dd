/** One update to every customer of an incident: on a channel that is open to them, or else by email. */
import type {Contact} from '@domain/contacts/records';
import {textTooLong} from '@domain/inbox/sendingRules';
import {groupBy, isPresent, unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/tickets/commands';
import type {Ticket} from '@domain/tickets/records';
import {requirePermission} from '@server/core/commands/admit';
import {handle} from '@server/core/commands/handle';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import {mailBody} from '@server/core/mail/mailBody';
import {queueMail} from '@server/core/mail/queueMail';
import {latestConversation} from '@server/core/messaging/conversations';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import {react, type Change, type Unit} from '@server/core/store/Unit';
import {recordEvent} from './history';

const originKind = 'incident-update';
const customersPerSlice = 10;
const mostConversationsTried = 6;

export const sendIncidentUpdate = handle(
  commands.sendIncidentUpdate,
  async (unit, {incidentId, text}) => {
    const {store, actor, now} = unit;
    requirePermission(actor, 'inbox.reply');
    const tickets = await store.tickets.find({where: {incidentId}});
    if (tickets.length === 0) {
      throw new Refusal('incident-empty');
    }
    tickets.forEach(ticket => store.tickets.update(ticket, {missedUpdate: false}));
    const waitingTicketIds = [...groupBy(tickets, ({contactId}) => contactId).values()].map(
      ([first]) => first.id,
    );
    const update = store.incidentUpdates.create({
      incidentId,
      text,
      waitingTicketIds,
      customerCount: waitingTicketIds.length,
      uid: actor.uid,
      at: now,
    });
    enqueue(unit, sendUpdateJob, {updateId: update.id});
  },
);

/** A slice leaves the waiting list in the commit that queues its messages, so nobody is told twice. */
export const sendUpdateJob: JobDefinition<{updateId: string}> = defineJob({
  kind: 'incidents.sendUpdate',
  run: ({batch}, {updateId}) =>
    batch(async unit => {
      const {incidentUpdates, tickets} = unit.store;
      const update = await incidentUpdates.require(updateId);
      const rest = update.waitingTicketIds.slice(customersPerSlice);
      for (const ticket of await tickets.getMany(
        update.waitingTicketIds.slice(0, customersPerSlice),
      )) {
        await sendToCustomer(unit, ticket, update.text);
      }
      incidentUpdates.update(update, {waitingTicketIds: rest});
      if (rest.length > 0) {
        enqueue(unit, sendUpdateJob, {updateId});
      }
    }),
});

/** The ticket's own channel first, then the others by how lately the customer used them. */
async function findOpenLine(unit: Unit, {conversationId}: Ticket, contact: Contact, text: string) {
  const {conversations} = unit.store;
  const [linked, recent] = await Promise.all([
    conversationId ? conversations.get(conversationId) : null,
    conversations.find({
      where: {contactId: contact.id},
      orderBy: '-lastMessageAt',
      limit: mostConversationsTried,
    }),
  ]);
  for (const channelId of unique(
    [linked, ...recent].filter(isPresent).map(each => each.channelId),
  )) {
    const latest = await latestConversation(unit, contact.id, channelId);
    if (
      latest &&
      !textTooLong(latest.channelType, text) &&
      !(await obstacleTo(unit, latest, {purpose: 'notice'}))
    ) {
      return latest;
    }
  }
  return null;
}

async function sendToCustomer(unit: Unit, ticket: Ticket, text: string) {
  const contact = await unit.store.contacts.get(ticket.contactId);
  const conversation = contact && (await findOpenLine(unit, ticket, contact, text));
  const email =
    unit.services.mailer &&
    contact?.emails.find(address => !contact.bouncedEmails?.includes(address));
  const origin = {kind: originKind, id: ticket.id};
  if (conversation) {
    await queueMessage(unit, conversation, {content: {text}, purpose: 'notice', origin});
    recordEvent(unit, ticket, {kind: 'update-messaged', text});
  } else if (email) {
    const {name: business, language} = unit.workspace;
    // The ticket's subject was written for the team, so the email does not repeat it.
    const subject = {en: `An update from ${business}`, es: `Novedades de ${business}`}[language];
    queueMail(unit, {to: email, subject, ...mailBody({business, text})}, origin);
    recordEvent(unit, ticket, {kind: 'update-emailed', text});
  } else {
    noteMissed(unit, ticket);
  }
}

function noteMissed(unit: Unit, ticket: Ticket) {
  unit.store.tickets.update(ticket, {missedUpdate: true});
  recordEvent(unit, ticket, {kind: 'update-missed'});
}

async function noteFailure(
  {before, after}: Change<{status: string; origin?: {kind: string; id: string} | null}>,
  unit: Unit,
) {
  const hasJustFailed = after?.status === 'failed' && before?.status !== 'failed';
  const ticket =
    hasJustFailed &&
    after.origin?.kind === originKind &&
    (await unit.store.tickets.get(after.origin.id));
  if (ticket) {
    noteMissed(unit, ticket);
  }
}

export const followUpdates = [react('messages', noteFailure), react('outgoingMail', noteFailure)];
