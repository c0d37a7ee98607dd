import type {Feature} from '@server/core/Feature';

export const knowledgeFeature: Feature = {name: 'knowledge'};
