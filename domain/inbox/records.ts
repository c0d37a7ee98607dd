import {defineCollection} from '../kernel/defineCollection';
import type {Conversation} from './conversation';
import type {Message} from './message';

export const inboxCollections = {
  conversations: defineCollection<Conversation>({
    ofContact: {copiesName: true},
    readers: ['inbox.view'],
    audit: {
      label: conversation => conversation.contactName,
      bookkeeping: [
        'contactName',
        'channelType',
        'recipient',
        'unread',
        'preview',
        'lastMessageAt',
        'lastCustomerMessageAt',
        'firstCustomerMessageAt',
        'firstResponseAt',
        'firstResponseBy',
        'survey',
        'closedAt',
        'closedByUid',
        'createdAt',
      ],
    },
    // Firestore joins the first three to serve any combination of the inbox's filters.
    indexes: [
      ['status', '-lastMessageAt'],
      ['assigneeUid', '-lastMessageAt'],
      ['channelId', '-lastMessageAt'],
      ['contactId', '-lastMessageAt'],
      ['contactId', 'channelId', '-createdAt'],
    ],
    unindexed: [
      'preview',
      'recipient',
      'lastCustomerMessageAt',
      'firstCustomerMessageAt',
      'firstResponseAt',
    ],
  }),
  messages: defineCollection<Message>({
    ofContact: {},
    readers: ['inbox.view'],
    audit: {
      label: () => '',
      bookkeeping: [
        'conversationId',
        'channelType',
        'authorUid',
        'status',
        'readAt',
        'failure',
        'providerId',
        'createdAt',
        'purpose',
        'origin',
        'sendingSince',
        'sendAttempts',
        'claimedBy',
        'choices',
        'choiceId',
        'unsupported',
      ],
      withheld: ['text', 'attachments', 'template', 'order'],
    },
    indexes: [
      ['conversationId', '-createdAt'],
      ['channelId', 'providerId'],
      ['contactId', '-createdAt'],
    ],
    unindexed: [
      'text',
      'attachments',
      'choices',
      'template',
      'order',
      'failure',
      'createdAt',
      'readAt',
      'sendingSince',
    ],
  }),
};
