import type {AppFeature} from '@core/features/AppFeature';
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
  }
}

const permission = 'inbox.view';

export const inboxFeature: AppFeature = {
  tabs: {
    Inbox: {
      component: InboxScreen,
      path: 'inbox',
      icon: 'message-circle',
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
  },
  slots: {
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
