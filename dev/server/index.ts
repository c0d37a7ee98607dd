/** The functions entry for the emulators. The launcher leaves `local.json` beside the bundle. */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {cloudFunctions} from '@server/cloudFunctions';
import {createServer} from '@server/server';
import type {Addresses} from '../addresses';
import {devDependencies} from './devDependencies';

export const {commands, http, newJob, dueJobs} = cloudFunctions(() => {
  const {addresses, ownSettings}: {addresses: Addresses; ownSettings?: object} = JSON.parse(
    readFileSync(join(__dirname, 'local.json'), 'utf8'),
  );
  return createServer(devDependencies(initializeApp(undefined, 'hilanda'), addresses, ownSettings));
});
