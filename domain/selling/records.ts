export const sellingCollections = {};
