import {notificationTopics, type NotificationTopic} from '@domain/notifications/records';
import type {Permission} from '@domain/team/permissions';

/** A topic that is not listed can reach anyone. */
const needsOneOf: Partial<Record<NotificationTopic, Permission[]>> = {
  assignments: ['inbox.view', 'tickets.view'],
  messages: ['inbox.view'],
  handoffs: ['inbox.view'],
  appointments: ['agenda.view'],
  tickets: ['tickets.view'],
  sales: ['deals.view'],
  stock: ['inventory.move'],
};

/** The topics that a member's role can be notified about. */
export const topicsFor = (can: (permission: Permission) => boolean) =>
  notificationTopics.filter(
    topic => needsOneOf[topic]?.some(permission => can(permission)) ?? true,
  );
