import type {Feature} from '@server/core/Feature';
import {connectCommands, disconnectChannel, readWebhookSetup} from './connect';
import {renewTokenJob, tellAdminsOfTrouble, testChannel} from './health';

export const channelsFeature: Feature = {
  name: 'channels',
  commands: [...connectCommands, disconnectChannel, testChannel, readWebhookSetup],
  jobs: [renewTokenJob],
  reactions: [tellAdminsOfTrouble],
};
