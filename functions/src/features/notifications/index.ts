import {conversationLink} from '@domain/inbox/conversation';
import type {Feature} from '@server/core/Feature';
import {react} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';
import {announceWaitingJob, emailWaitingJob, newsOf, waitsForTeam, watchWait} from './waiting';

/** This runs inside every incoming webhook, so it reads nothing. */
const followConversations = react('conversations', ({before, after}, unit) => {
  if (!after) {
    return;
  }
  const {assigneeUid, unread, aiEnabled} = after;
  if (assigneeUid && assigneeUid !== before?.assigneeUid) {
    notify(unit, assigneeUid, {
      ...newsOf(after),
      topic: 'assignments',
      kind: 'conversation-assigned',
    });
  }
  if (assigneeUid && !aiEnabled && unread > (before?.unread ?? 0)) {
    notify(unit, assigneeUid, {...newsOf(after), topic: 'messages', kind: 'new-message'});
  }
  if (waitsForTeam(after) && !(before && waitsForTeam(before))) {
    watchWait(unit, after);
  }
});

/** Once someone has read a conversation, the news of its messages is stale for the whole team. */
const settleWhenRead = react('conversations', async ({before, after}, {store, actor}) => {
  if (before?.unread && after?.unread === 0) {
    const unread = await store.notifications.find({
      where: {link: conversationLink(after), isRead: false},
    });
    unread
      .filter(({topic, uid}) => topic === 'messages' || uid === actor.uid)
      .forEach(notification => store.notifications.update(notification, {isRead: true}));
  }
});

export const notificationsFeature: Feature = {
  name: 'notifications',
  reactions: [followConversations, settleWhenRead],
  jobs: [announceWaitingJob, emailWaitingJob],
};
