export default {
  stages: {read: ['deals.view', 'deals.stages', 'reports.view']},
  deals: {read: ['deals.view']},
  boardTotals: {read: ['deals.view', 'deals.stages']},
  partners: {read: ['deals.view', 'admin.partners']},
  commissions: {read: ['admin.partners']},
  quotes: {read: ['deals.view']},
  quoteNumbers: {read: 'nobody'},
  taxSettings: {read: 'members'},
};
