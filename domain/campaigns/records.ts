export const campaignCollections = {};
