import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import type {Feature} from '@server/core/Feature';

export const campaignsFeature = (_meta: WhatsappBusiness): Feature => ({name: 'campaigns'});
