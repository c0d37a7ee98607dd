/** The production entry. */
import {resolveTxt} from 'node:dns/promises';
import {parseEnv} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import * as log from 'firebase-functions/logger';
import {defineSecret} from 'firebase-functions/params';
import deployment from '../../deployment.json';
import {cloudFunctions} from './cloudFunctions';
import {createServer} from './server';
import {readSettings} from './settings';

/** One secret holds every server setting as `NAME=value` lines, so optional ones can be left out. */
const serverSettings = defineSecret('HILANDA_SETTINGS');

export const {commands, http, newJob, dueJobs} = cloudFunctions(
  () =>
    createServer({
      settings: readSettings({...parseEnv(serverSettings.value())}),
      firebase: initializeApp(),
      clock: Date.now,
      log,
      resolveTxt,
    }),
  {secrets: [serverSettings], region: deployment.region},
);
