/** The production entry. */
import {lookup, resolveTxt} from 'node:dns/promises';
import {request} from 'node:https';
import {parseEnv} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import * as log from 'firebase-functions/logger';
import {defineSecret} from 'firebase-functions/params';
import deployment from '../../deployment.json';
import {cloudFunctions} from './cloudFunctions';
import {servePortal} from './features/portal';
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
      network: {resolve: hostname => lookup(hostname, {all: true}), request},
      portal: servePortal(
        'portal',
        `https://${deployment.region}-${deployment.firebase.projectId}.cloudfunctions.net`,
      ),
    }),
  {secrets: [serverSettings], region: deployment.region},
);
