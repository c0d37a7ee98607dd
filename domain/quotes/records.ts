export const quoteCollections = {};
