import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {derivedOf, type Conversation, type Derived} from './conversation';
import type {Message} from './message';
import {notes} from './notes';
import {savedReplies} from './savedReplies';

/** Named after a uid: where that member is typing. */
export interface Presence {
  id: string;
  uid: string;
  conversationId: string;
  until: Instant;
}

/** Named after a message that has not arrived yet: the edits, unsends and answers that beat it. */
export interface EarlyEvents {
  id: string;
  events: unknown[];
}

export const inboxCollections = {
  conversations: defineCollection<Conversation, Derived>({
    derive: derivedOf,
    ofContact: {copiesName: true},
    readers: ['inbox.view'],
    audit: {
      label: conversation => conversation.contactName,
      bookkeeping: [
        'contactName',
        'channelType',
        'recipient',
        'recipientChangedAt',
        'aiQueue',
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
        'waitingSince',
        'block',
        'postId',
        'lastComment',
        'tray',
        'searchKeys',
        'createdAt',
      ],
    },
    // Firestore joins the first four to serve any combination of the inbox's filters.
    indexes: [
      ['status', '-lastMessageAt'],
      ['tray', '-lastMessageAt'],
      ['assigneeUid', '-lastMessageAt'],
      ['channelId', '-lastMessageAt'],
      ['contactId', '-lastMessageAt'],
      ['[]searchKeys', '-lastMessageAt'],
      ['contactId', 'channelId', '-createdAt'],
      ['contactId', 'channelId', 'postId', '-createdAt'],
    ],
    unindexed: [
      'aiQueue',
      'preview',
      'waitingSince',
      'lastComment',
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
        'citations',
        'sendingSince',
        'sendAttempts',
        'claimedBy',
        'choices',
        'choiceId',
        'unsupported',
        'earlierPartIds',
        'commentId',
        'isPrivateReply',
        'quotedId',
        'visitorId',
        'about',
        'reaction',
        'editedAt',
        'deletedAt',
      ],
      withheld: ['text', 'attachments', 'template', 'order', 'place', 'contactCards'],
    },
    indexes: [
      ['conversationId', '-createdAt'],
      ['channelId', 'providerId'],
      ['contactId', '-createdAt'],
      ['visitorId', '-createdAt'],
      ['commentId', '-createdAt'],
    ],
    unindexed: [
      'text',
      'citations',
      'attachments',
      'choices',
      'template',
      'order',
      'place',
      'contactCards',
      'about',
      'reaction',
      'failure',
      'createdAt',
      'readAt',
      'sendingSince',
    ],
  }),
  notes,
  savedReplies,
  presence: defineCollection<Presence>({
    readers: ['inbox.view'],
    ownerWrites: `data.keys().hasOnly(['uid', 'conversationId', 'until']) && data.uid == request.auth.uid
      && data.conversationId is string && data.conversationId.size() <= 160 && data.until is int`,
    audit: false,
    unindexed: ['until'],
  }),
  earlyEvents: defineCollection<EarlyEvents>({
    readers: 'nobody',
    audit: false,
    keepForDays: 7,
    unindexed: ['events'],
  }),
};
