import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

/** What a member can switch notifications on and off by. */
export const notificationTopics = [
  'assignments',
  'messages',
  'handoffs',
  'appointments',
  'tickets',
  'sales',
  'stock',
  'admin',
] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

export interface Notification {
  id: string;
  uid: string;
  topic: NotificationTopic;
  /** The app finds its sentence under `notifications` in a feature's locales. */
  kind: string;
  values: Record<string, string | number>;
  /** The app's address of the record that it is about, such as `/tickets/abc`. */
  link: string;
  isRead: boolean;
  at: Instant;
}

export const notificationCollections = {
  notifications: defineCollection<Notification>({
    readers: {ownerField: 'uid'},
    audit: false,
    keepForDays: 30,
    indexes: [['uid', '-at']],
    unindexed: ['values', 'at'],
  }),
};
