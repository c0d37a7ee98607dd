export const webhookCollections = {};
