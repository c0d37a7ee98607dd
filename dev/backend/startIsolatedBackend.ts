import express from 'express';
import {newId} from '@domain/kernel/newId';
import type {Dependencies} from '@server/server';
import {readSettings} from '@server/settings';
import {devSettings} from '../server/devDependencies';
import {listen} from '../stack/listen';
import {startStandIns} from '../standIns';
import {Backend} from './Backend';
import {endpointOf} from './endpointOf';

export interface BackendOptions extends Partial<Omit<Dependencies, 'settings'>> {
  /** Replaces single settings; an empty value removes one. */
  settings?: Record<string, string>;
}

/**
 * A backend with an empty project, stand-ins and an HTTP endpoint of its own, on emulators that
 * are already running. No trigger fires there: jobs run when `settle` is called.
 */
export async function startIsolatedBackend({settings, ...overrides}: BackendOptions = {}) {
  const endpoint = express();
  const [standIns, http] = await Promise.all([startStandIns(), listen(endpoint)]);
  const addresses = {publicUrl: http.url, standInsUrl: standIns.url, smtpPort: standIns.smtpPort};
  const backend = new Backend(`demo-${newId().toLowerCase()}`, addresses, {
    ...overrides,
    settings: readSettings({...devSettings(addresses), ...settings}),
  });
  endpoint.use(endpointOf(backend.server));
  return {backend, stop: () => Promise.all([backend.stop(), standIns.stop(), http.stop()])};
}
