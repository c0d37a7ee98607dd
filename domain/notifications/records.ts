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
  /** Set by the server once what it is about has been looked at. */
  isRead: boolean;
  at: Instant;
}

/** Named after a uid. */
export interface NotificationSettings {
  id: string;
  uid: string;
  mutedTopics: NotificationTopic[];
  emailsWhenWaiting: boolean;
}

/** Named after a uid: how far that member has read their notifications. */
export interface ReadMark {
  id: string;
  uid: string;
  notificationsUpTo: Instant;
}

export const waitBeforeEmailMinutes = 15;
export const mostWaitingEmailsPerHour = 6;

export const notificationCollections = {
  notifications: defineCollection<Notification>({
    readers: {ownerField: 'uid'},
    audit: false,
    keepForDays: 30,
    indexes: [
      ['uid', '-at'],
      ['topic', 'uid', '-at'],
      ['isRead', 'link'],
    ],
    unindexed: ['values', 'at'],
  }),
  notificationSettings: defineCollection<NotificationSettings>({
    readers: {ownerField: 'uid'},
    ownerWrites: `data.keys().hasOnly(['uid', 'mutedTopics', 'emailsWhenWaiting']) && data.uid == request.auth.uid
      && data.mutedTopics.hasOnly(${JSON.stringify(notificationTopics)})
      && data.mutedTopics.size() <= ${notificationTopics.length} && data.emailsWhenWaiting is bool`,
    audit: false,
  }),
  readMarks: defineCollection<ReadMark>({
    readers: {ownerField: 'uid'},
    ownerWrites: `data.keys().hasOnly(['uid', 'notificationsUpTo']) && data.uid == request.auth.uid
      && data.notificationsUpTo is int`,
    audit: false,
  }),
};
