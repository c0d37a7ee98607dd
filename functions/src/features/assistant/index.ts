import type {Feature} from '@server/core/Feature';

export const assistantFeature: Feature = {name: 'assistant'};
