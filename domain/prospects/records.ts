export const prospectCollections = {};
