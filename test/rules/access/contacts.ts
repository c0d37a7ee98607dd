export default {
  contacts: {read: ['contacts.view']},
  contactFields: {read: 'members'},
  contactMerges: {read: 'nobody'},
  segments: {read: ['contacts.view', 'campaigns.view']},
  prospects: {read: 'nobody'},
};
