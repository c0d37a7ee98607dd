import type {Feature} from '@server/core/Feature';

export const sellingFeature: Feature = {name: 'selling'};
