import type {Feature} from '@server/core/Feature';
import {deliverMessageJob} from '@server/core/messaging/deliver';
import {
  assignConversation,
  closeConversation,
  markConversationRead,
  reopenConversation,
} from './conversationCommands';
import {copyMediaJob, dropUnusedMedia} from './media/copyMedia';
import {catchUpJob} from './receiving/applyEvent';
import {reapplyBlockJob} from './receiving/customerChanges';
import {lookUpPostJob, lookUpSenderJob} from './receiving/lookUps';
import {reapplyWatermarkJob} from './receiving/receiveWatermark';
import {webhookRoutes} from './receiving/webhookRoutes';
import {retryMessage, sendPhoto, sendReply} from './replyCommands';
import {deleteSavedReply, saveSavedReply} from './savedReplies';
import {snoozeConversation, wakeConversationJob} from './snooze';

export const inboxFeature: Feature = {
  name: 'inbox',
  commands: [
    sendReply,
    sendPhoto,
    retryMessage,
    markConversationRead,
    assignConversation,
    closeConversation,
    reopenConversation,
    snoozeConversation,
    saveSavedReply,
    deleteSavedReply,
  ],
  jobs: [
    deliverMessageJob,
    catchUpJob,
    reapplyBlockJob,
    reapplyWatermarkJob,
    copyMediaJob,
    lookUpSenderJob,
    lookUpPostJob,
    wakeConversationJob,
  ],
  reactions: [dropUnusedMedia],
  routes: webhookRoutes,
};
