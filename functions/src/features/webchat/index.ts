import type {Feature} from '@server/core/Feature';

export const webchatFeature: Feature = {name: 'webchat'};
