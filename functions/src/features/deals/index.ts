import type {Feature} from '@server/core/Feature';

export const dealsFeature: Feature = {name: 'deals'};
