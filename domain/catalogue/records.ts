export const catalogueCollections = {};
