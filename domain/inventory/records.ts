export const inventoryCollections = {};
