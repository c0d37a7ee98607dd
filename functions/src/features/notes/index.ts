import type {Feature} from '@server/core/Feature';

export const notesFeature: Feature = {name: 'notes'};
