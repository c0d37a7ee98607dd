export default {
  totals: {read: 'nobody'},
  reportQuestions: {read: 'owner', ownerNeeds: ['reports.view']},
};
