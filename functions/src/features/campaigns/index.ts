import type {Feature} from '@server/core/Feature';

export const campaignsFeature: Feature = {name: 'campaigns'};
