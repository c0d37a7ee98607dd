import type {AppFeature} from '@core/features/AppFeature';

export const inventoryFeature: AppFeature = {};
