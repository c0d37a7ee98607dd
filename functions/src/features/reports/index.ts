import type {Feature} from '@server/core/Feature';

export const reportsFeature: Feature = {name: 'reports'};
