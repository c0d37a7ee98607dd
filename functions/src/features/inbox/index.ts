import type {Feature} from '@server/core/Feature';
import {deliverMessageJob} from '@server/core/messaging/deliver';
import {
  assignConversation,
  closeConversation,
  markConversationRead,
  reopenConversation,
} from './conversationCommands';
import {webhookRoutes} from './receiving/webhookRoutes';
import {retryMessage, sendReply} from './replyCommands';

export const inboxFeature: Feature = {
  name: 'inbox',
  commands: [
    sendReply,
    retryMessage,
    markConversationRead,
    assignConversation,
    closeConversation,
    reopenConversation,
  ],
  jobs: [deliverMessageJob],
  routes: webhookRoutes,
};
