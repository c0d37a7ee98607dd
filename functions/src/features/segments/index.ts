import type {Feature} from '@server/core/Feature';

export const segmentsFeature: Feature = {name: 'segments'};
