import type {Feature} from '@server/core/Feature';

export const notificationsFeature: Feature = {name: 'notifications'};
