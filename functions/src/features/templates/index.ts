import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import type {Feature} from '@server/core/Feature';

export const templatesFeature = (_meta: WhatsappBusiness): Feature => ({name: 'templates'});
