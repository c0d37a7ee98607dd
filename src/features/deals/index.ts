import type {AppFeature} from '@core/features/AppFeature';

export const dealsFeature: AppFeature = {};
