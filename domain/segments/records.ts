export const segmentCollections = {};
