import type {Feature} from '@server/core/Feature';

export const prospectorFeature: Feature = {name: 'prospector'};
