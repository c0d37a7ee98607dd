const withAgenda = {read: ['agenda.view']};

export default {
  appointments: withAgenda,
  services: withAgenda,
  workingHours: withAgenda,
  timeOff: withAgenda,
  calendarBlocks: withAgenda,
  calendarLinks: withAgenda,
  calendarCursors: {read: 'nobody'},
  agendaTurns: {read: 'nobody'},
};
