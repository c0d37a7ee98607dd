export const en = {
  share: 'Share',
  download: 'Download',
  send: 'Send in chat',
  pickConversation: 'Send to',
  noConversations: {
    title: 'No conversations',
    hint: 'Share the file instead, or send it once the customer has written.',
  },
};
