import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {takesPhotos} from '@domain/inbox/comments';
import {NotificationCount} from '@features/notifications/components/NotificationBell';
import {timelineSource} from '@features/timeline/timelineSource';
import {MessageBubble} from './components/MessageBubble';
import {SurveyEntry} from './components/SurveyEntry';
import {inboxText} from './locales';
import {ConversationScreen} from './screens/ConversationScreen';
import {InboxScreen} from './screens/InboxScreen';

declare module '@core/features/screens' {
  interface TabParams {
    /** In a wide window, the conversation that is open beside the list. */
    Inbox: {conversationId?: string} | undefined;
  }
  interface ScreenParams {
    Conversation: {conversationId: string};
    SavedReplies: undefined;
  }
}

const permission = 'inbox.view';

export const inboxFeature: AppFeature = {
  tabs: {
    Inbox: {
      component: InboxScreen,
      path: 'inbox',
      icon: 'message-circle',
      Badge: NotificationCount,
      label: () => inboxText('title'),
      permission,
    },
  },
  screens: {
    Conversation: {
      component: ConversationScreen,
      path: 'conversations/:conversationId',
      permission,
    },
    SavedReplies: {
      component: deferred(
        async () => (await import('./screens/SavedRepliesScreen')).SavedRepliesScreen,
      ),
      path: 'saved-replies',
      permission: 'inbox.savedReplies',
    },
  },
  slots: {
    menu: [
      {
        section: 'serve',
        screen: 'SavedReplies',
        icon: 'bookmark',
        label: () => inboxText('saved.title'),
        permission: 'inbox.savedReplies',
      },
    ],
    composerTools: [
      {
        icon: 'image',
        label: () => inboxText('kind.image'),
        isOffered: ({lastComment}) => takesPhotos(lastComment),
        Sheet: deferred(async () => (await import('./components/PhotoSheet')).PhotoSheet),
      },
      {
        icon: 'bookmark',
        label: () => inboxText('records.savedReplies'),
        onlyInsertsText: true,
        Sheet: deferred(
          async () => (await import('./components/SavedReplyPicker')).SavedReplyPicker,
        ),
      },
    ],
    timeline: [
      timelineSource('messages', {
        permission,
        timeField: 'createdAt',
        Entry: MessageBubble,
        pageSize: 25,
      }),
      timelineSource('csatResponses', {permission, timeField: 'at', Entry: SurveyEntry}),
    ],
  },
};
