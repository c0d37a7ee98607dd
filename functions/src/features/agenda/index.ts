import type {Feature} from '@server/core/Feature';

export const agendaFeature: Feature = {name: 'agenda'};
