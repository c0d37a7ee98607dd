import type {Notification} from '@domain/notifications/records';
import type {Permission} from '@domain/team/permissions';
import {stableId} from '../store/stableId';
import type {Unit} from '../store/Unit';
import {membersWho} from './members';

type News = Pick<Notification, 'topic' | 'kind' | 'values' | 'link'>;

/** Nobody is told of their own doing. Later news of one kind about one record replaces the earlier. */
export function notify({store, actor, now}: Unit, uid: string, news: News): void {
  if (uid !== actor.uid) {
    store.notifications.overwrite({
      ...news,
      id: stableId(uid, news.kind, news.link),
      uid,
      isRead: false,
      at: now,
    });
  }
}

export async function notifyAllWho(unit: Unit, permission: Permission, news: News): Promise<void> {
  (await membersWho(unit, permission)).forEach(({uid}) => notify(unit, uid, news));
}
