import {useMemo} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import type {Instant} from '@domain/kernel/fields';
import {notificationTopics, type Notification} from '@domain/notifications/records';

export const isNewSince = (readUpTo: Instant, {isRead, at}: Notification) =>
  !isRead && at > readUpTo;

/** This member's notifications on the topics that they want. Callers share one listener. */
export function useNotifications() {
  const {uid} = useMembership().member;
  const muted = useLiveRecord('notificationSettings', uid).record?.mutedTopics;
  const mark = useLiveRecord('readMarks', uid);
  const wanted = useMemo(
    () => notificationTopics.filter(topic => !muted?.includes(topic)),
    [muted],
  );
  const list = useLiveList(
    'notifications',
    wanted.length > 0 ? {where: {uid, topic: {in: wanted}}, orderBy: '-at', pageSize: 20} : null,
  );
  const readUpTo = mark.status === 'ready' ? (mark.record?.notificationsUpTo ?? 0) : null;
  return {
    list,
    readUpTo,
    newCount: readUpTo === null ? 0 : list.rows.filter(row => isNewSince(readUpTo, row)).length,
  };
}
