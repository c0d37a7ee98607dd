export const importCollections = {};
