export const agendaCollections = {};
