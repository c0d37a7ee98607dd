import type {Feature} from '@server/core/Feature';

export const importsFeature: Feature = {name: 'imports'};
