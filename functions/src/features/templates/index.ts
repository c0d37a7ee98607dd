import type {Feature} from '@server/core/Feature';

export const templatesFeature: Feature = {name: 'templates'};
