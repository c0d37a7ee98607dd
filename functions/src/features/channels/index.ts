import type {Feature} from '@server/core/Feature';
import {connectWhatsapp, readWebhookSetup} from './connect';

export const channelsFeature: Feature = {
  name: 'channels',
  commands: [connectWhatsapp, readWebhookSetup],
};
