export default {
  templates: {read: ['templates.edit', 'campaigns.view', 'inbox.reply']},
  campaigns: {read: ['campaigns.view', 'reports.view']},
  campaignTallies: {read: ['campaigns.view', 'reports.view']},
  campaignRecipients: {read: ['campaigns.view']},
  tierUses: {read: 'nobody'},
  emailDomains: {read: ['admin.emailDomain', 'campaigns.view']},
};
