export const dealCollections = {};
