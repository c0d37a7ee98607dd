import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText, shortName} from '../kernel/fields';
import {ticketStatuses} from './records';
import {priorities} from './sla';

const permission = 'tickets.edit';
const subject = requiredText(200);
const priority = z.enum(priorities);
const longestNote = 5000;
const oneTicket = z.object({ticketId: recordId});
const oneIncident = z.object({incidentId: recordId});

export const createTicket = defineCommand({
  name: 'tickets.create',
  permission,
  input: z.object({
    contactId: recordId,
    conversationId: recordId.nullable().default(null),
    subject,
    priority: priority.default('normal'),
    assigneeUid: recordId.nullable().default(null),
    note: optionalText(longestNote),
  }),
  result: returns<{ticketId: string}>(),
});

/** Changes only what it names. */
export const changeTicket = defineCommand({
  name: 'tickets.change',
  permission,
  input: oneTicket.extend({
    subject: subject.optional(),
    priority: priority.optional(),
    status: z.enum(ticketStatuses).optional(),
    assigneeUid: recordId.nullish(),
    incidentId: recordId.nullish(),
  }),
});

export const addTicketNote = defineCommand({
  name: 'tickets.addNote',
  permission,
  input: oneTicket.extend({text: requiredText(longestNote)}),
});

export const createIncident = defineCommand({
  name: 'incidents.create',
  permission,
  input: z.object({name: shortName, ticketId: recordId.nullish()}),
  result: returns<{incidentId: string}>(),
});

export const renameIncident = defineCommand({
  name: 'incidents.rename',
  permission,
  input: oneIncident.extend({name: shortName}),
});

/** Writes once to each customer with a ticket in the incident. It also needs `inbox.reply`. */
export const sendIncidentUpdate = defineCommand({
  name: 'incidents.sendUpdate',
  permission,
  input: oneIncident.extend({text: requiredText(900)}),
});

export const resolveIncident = defineCommand({
  name: 'incidents.resolve',
  permission,
  input: oneIncident,
});
