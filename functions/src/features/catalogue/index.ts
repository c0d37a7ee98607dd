import type {Feature} from '@server/core/Feature';

export const catalogueFeature: Feature = {name: 'catalogue'};
