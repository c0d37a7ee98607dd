import {
  collection,
  doc,
  getDoc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import type {PushGateway, PushNotification} from '@core/device/PushGateway';
import {collectionPath} from '@domain/collections';
import type {Notification} from '@domain/notifications/records';
import {sentenceOf} from '@features/notifications/services/sentenceOf';

/** Stands in for a push vendor: it fires for each notification that is written while the app is open. */
export function localPush(firestore: Firestore): PushGateway {
  const handlers = new Set<(notification: PushNotification) => void>();
  let stopListening: (() => void) | undefined;

  return {
    async register({uid, workspaceId}) {
      async function fire(notification: Notification) {
        const settings = await getDoc(
          doc(firestore, collectionPath('notificationSettings', workspaceId), uid),
        );
        if (!notification.isRead && !settings.get('mutedTopics')?.includes(notification.topic)) {
          handlers.forEach(handler =>
            handler({text: sentenceOf(notification), link: notification.link, wasOpened: false}),
          );
        }
      }
      const fromNowOn = query(
        collection(firestore, collectionPath('notifications', workspaceId)),
        where('uid', '==', uid),
        where('at', '>', Date.now()),
        orderBy('at', 'desc'),
        limit(1),
      );
      stopListening = onSnapshot(
        fromNowOn,
        ({docs}) => docs.forEach(newest => fire(newest.data() as Notification).catch(console.warn)),
        console.warn,
      );
    },

    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    unregister: async () => stopListening?.(),
  };
}
