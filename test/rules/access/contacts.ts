export default {
  contacts: {read: ['contacts.view']},
  contactFields: {read: 'members'},
  contactKeyCounts: {read: 'nobody'},
  contactMerges: {read: 'nobody'},
  segments: {read: ['contacts.view', 'campaigns.view']},
  prospects: {read: 'nobody'},
};
