export default {
  waits: {read: ['inbox.view', 'inventory.hold', 'agenda.book']},
  missedDemand: {read: ['inventory.view', 'reports.view']},
};
