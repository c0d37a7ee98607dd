import type {Feature} from '@server/core/Feature';

export const partnersFeature: Feature = {name: 'partners'};
