export const knowledgeCollections = {};
