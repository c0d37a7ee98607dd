import type {Feature} from '@server/core/Feature';

export const contactsFeature: Feature = {name: 'contacts'};
