export default {
  totals: {read: 'nobody'},
  recounts: {read: 'nobody'},
  recountedTotals: {read: 'nobody'},
  reportQuestions: {read: 'owner', ownerNeeds: ['reports.view']},
};
