export default {
  channels: {read: 'members'},
  channelClaims: {read: 'nobody'},
  conversations: {read: ['inbox.view']},
  messages: {read: ['inbox.view']},
  csatResponses: {read: ['inbox.view', 'reports.view']},
};
