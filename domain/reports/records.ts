export const reportCollections = {};
