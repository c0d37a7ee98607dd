import type {Feature} from '@server/core/Feature';

export const leadScoreFeature: Feature = {name: 'leadScore'};
