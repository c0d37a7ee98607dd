/** Which change is which event, and the fields that its payload promises. */
import isEqual from 'fast-deep-equal';
import type {CollectionName, RowOf} from '@domain/collections';
import type {FieldOf} from '@domain/kernel/defineCollection';
import {webhookEvents, type WebhookEvent} from '@domain/webhooks/events';
import {oncePerUnit} from '@server/core/store/reading';
import {react, type Change} from '@server/core/store/Unit';
import {queueDelivery} from './delivery';

/** In `workspace.uses`, so that an event without subscribers costs no read. */
export const subscriptionMark = (event: string) => `webhook:${event}`;

const activeWebhooks = oncePerUnit(({store}) => store.webhooks.find({where: {active: true}}));

/** The tests see the change as the payload shows it, so other fields cannot cause an event. */
function announce<Name extends CollectionName, Field extends FieldOf<RowOf<Name>>>(
  name: Name,
  fields: Field[],
  tests: Partial<Record<WebhookEvent, (change: Change<Pick<RowOf<Name>, Field>>) => unknown>>,
) {
  const shown = (row: RowOf<Name> | null) =>
    row &&
    (Object.fromEntries(fields.map(field => [field, row[field] ?? null])) as Pick<
      RowOf<Name>,
      Field
    >);
  const own = webhookEvents.filter(event => event in tests);

  return react(name, async ({before, after}, unit) => {
    for (const event of own.filter(each => unit.workspace.uses.includes(subscriptionMark(each)))) {
      const change = {before: shown(before), after: shown(after)};
      if (tests[event]?.(change)) {
        const subscribers = (await activeWebhooks(unit)).filter(({events}) =>
          events.includes(event),
        );
        subscribers.forEach(({id}) =>
          queueDelivery(unit, id, event, {...(change.after ?? change.before)}),
        );
      }
    }
  });
}

const isCreated = ({before}: Change<unknown>) => !before;
const became =
  (...statuses: string[]) =>
  ({before, after}: Change<{status: string}>) =>
    statuses.includes(after?.status ?? '') && !statuses.includes(before?.status ?? '');

export const announcements = [
  announce('deals', ['id', 'contactId', 'stageId', 'value', 'status', 'ownerUid', 'closedAt'], {
    'deal.created': isCreated,
    'deal.moved': ({before, after}) => before && after && before.stageId !== after.stageId,
    'deal.won': became('won'),
    'deal.lost': became('lost'),
  }),
  announce('quotes', ['id', 'dealId', 'number', 'total', 'status'], {
    'quote.sent': became('sent'),
    'quote.accepted': became('accepted'),
    'quote.rejected': became('rejected'),
  }),
  announce('tickets', ['id', 'contactId', 'subject', 'priority', 'status', 'dueAt', 'breached'], {
    'ticket.created': isCreated,
    'ticket.resolved': became('resolved', 'closed'),
    'ticket.breached': ({before, after}) => after?.breached && !before?.breached,
  }),
  announce(
    'contacts',
    ['id', 'names', 'phones', 'emails', 'company', 'tags', 'customFields', 'source', 'createdAt'],
    {
      'contact.created': isCreated,
      'contact.updated': ({before, after}) => before && after && !isEqual(before, after),
      'contact.deleted': ({after}) => !after,
    },
  ),
  announce(
    'conversations',
    ['id', 'contactId', 'channelId', 'channelType', 'status', 'assigneeUid'],
    {
      'conversation.opened': became('open'),
      'conversation.closed': change => change.before && became('closed')(change),
    },
  ),
  announce(
    'messages',
    [
      'id',
      'conversationId',
      'contactId',
      'channelType',
      'direction',
      'author',
      'text',
      'status',
      'createdAt',
    ],
    {
      'message.received': ({before, after}) => !before && after?.direction === 'in',
      'message.sent': change =>
        change.after?.direction === 'out' && became('sent', 'delivered')(change),
    },
  ),
  announce('csatResponses', ['conversationId', 'contactId', 'score', 'comment'], {
    'survey.answered': isCreated,
  }),
  announce(
    'appointments',
    ['id', 'contactId', 'agentUid', 'serviceName', 'start', 'durationMin', 'status'],
    {
      'appointment.booked': isCreated,
      'appointment.moved': ({before, after}) => before && after && before.start !== after.start,
      'appointment.confirmed': became('confirmed'),
      'appointment.cancelled': became('cancelled'),
    },
  ),
];
