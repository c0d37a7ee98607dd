export default {
  channels: {read: 'members'},
  channelClaims: {read: 'nobody'},
  conversations: {read: ['inbox.view']},
  messages: {read: ['inbox.view']},
  notes: {read: ['inbox.view']},
  savedReplies: {read: ['inbox.reply', 'inbox.savedReplies']},
  earlyEvents: {read: 'nobody'},
  presence: {
    read: ['inbox.view'],
    ownerWrites: {
      valid: uid => ({uid, conversationId: 'one', until: 1}),
      invalid: uid => [
        {uid: 'colleague', conversationId: 'one', until: 1},
        {uid, conversationId: 'x'.repeat(161), until: 1},
        {uid, conversationId: 'one', until: 'later'},
        {uid, conversationId: 'one', until: 1, roleId: 'admin'},
      ],
    },
  },
  csatResponses: {read: ['inbox.view', 'reports.view']},
};
