import type {Permission} from '../team/permissions';

/** Each event, and what a member must be allowed to see in order to subscribe to it. */
export const webhookEventReaders = {
  'contact.created': 'contacts.view',
  'contact.updated': 'contacts.view',
  'contact.deleted': 'contacts.view',
  'conversation.opened': 'inbox.view',
  'conversation.closed': 'inbox.view',
  'message.received': 'inbox.view',
  'message.sent': 'inbox.view',
  'survey.answered': 'inbox.view',
  'deal.created': 'deals.view',
  'deal.moved': 'deals.view',
  'deal.won': 'deals.view',
  'deal.lost': 'deals.view',
  'quote.sent': 'deals.view',
  'quote.accepted': 'deals.view',
  'quote.rejected': 'deals.view',
  'appointment.booked': 'agenda.view',
  'appointment.moved': 'agenda.view',
  'appointment.confirmed': 'agenda.view',
  'appointment.cancelled': 'agenda.view',
  'ticket.created': 'tickets.view',
  'ticket.resolved': 'tickets.view',
  'ticket.breached': 'tickets.view',
} as const satisfies Record<string, Permission>;

export type WebhookEvent = keyof typeof webhookEventReaders;
export const webhookEvents = Object.keys(webhookEventReaders) as WebhookEvent[];
