import type {Feature} from '@server/core/Feature';

export const quotesFeature: Feature = {name: 'quotes'};
