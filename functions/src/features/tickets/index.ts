import type {Feature} from '@server/core/Feature';

export const ticketsFeature: Feature = {name: 'tickets'};
