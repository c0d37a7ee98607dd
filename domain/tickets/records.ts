export const ticketCollections = {};
