import type {Business} from '@dev/backend/Business';
import {instant} from '@domain/kernel/fields';

/** Nothing is stored by halves, and every time and place is one that a screen can show. */
export async function expectWholeInbox(business: Business) {
  const [contacts, conversations, messages, entries] = await Promise.all([
    business.list('contacts'),
    business.list('conversations'),
    business.list('messages'),
    business.list('auditEntries', {where: {entity: 'messages'}}),
  ]);
  const setOf = (rows, field) => new Set(rows.map(row => row[field]));
  expect(messages.length).toBeGreaterThan(0);
  expect(setOf(messages, 'conversationId')).toEqual(setOf(conversations, 'id'));
  expect(setOf(conversations, 'contactId')).toEqual(setOf(contacts, 'id'));
  expect(setOf(entries, 'entityId')).toEqual(setOf(messages, 'id'));

  const times = messages.flatMap(({createdAt, readAt, editedAt, deletedAt, reaction}) => [
    createdAt,
    readAt,
    editedAt,
    deletedAt,
    reaction?.at,
  ]);
  expect(times.filter(time => !instant.nullish().safeParse(time).success)).toEqual([]);
  expect(
    messages
      .flatMap(({place}) => place ?? [])
      .filter(({lat, lng}) => Math.abs(lat) > 90 || Math.abs(lng) > 180),
  ).toEqual([]);
}
