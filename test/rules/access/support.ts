export default {
  tickets: {read: ['tickets.view']},
  ticketEvents: {read: ['tickets.view']},
  ticketCounters: {read: 'nobody'},
  incidents: {read: ['tickets.view']},
  incidentUpdates: {read: ['tickets.view']},
  articles: {read: ['knowledge.view', 'knowledge.edit']},
  knowledgeBases: {read: ['knowledge.view', 'knowledge.edit']},
  helpAddresses: {read: 'nobody'},
};
