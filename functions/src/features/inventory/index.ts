import type {Feature} from '@server/core/Feature';

export const inventoryFeature: Feature = {name: 'inventory'};
