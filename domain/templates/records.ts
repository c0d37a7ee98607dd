export const templateCollections = {};
