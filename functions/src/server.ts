import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createRouter} from './core/commands/createRouter';
import type {Feature} from './core/Feature';
import {createHttpApp} from './core/http/createHttpApp';
import {JobRunner} from './core/jobs/JobRunner';
import {Vault} from './core/secrets/Vault';
import type {Services} from './core/services';
import {Database} from './core/store/Database';
import {channelsFeature} from './features/channels';
import {inboxFeature} from './features/inbox';
import {surveysFeature} from './features/surveys';
import {workspaceFeature} from './features/workspace';
import {createChannelProviders} from './providers/channels';
import type {Settings} from './settings';

export interface Dependencies extends Pick<Services, 'clock' | 'log'> {
  firebase: App;
  settings: Settings;
}

export type Server = ReturnType<typeof createServer>;

export function createServer({firebase, settings, clock, log}: Dependencies) {
  const features: Feature[] = [workspaceFeature, channelsFeature, inboxFeature, surveysFeature];

  const firestore = getFirestore(firebase);
  firestore.settings({ignoreUndefinedProperties: true});
  const services: Services = {
    firestore,
    auth: getAuth(firebase),
    clock,
    log,
    meter: {read: 0, written: 0},
    vault: new Vault(settings.DEPLOYMENT_KEY),
    publicUrl: settings.PUBLIC_URL,
    channels: createChannelProviders(settings),
  };
  const database = new Database(
    services,
    features.flatMap(feature => feature.reactions ?? []),
  );
  const handlers = features.flatMap(feature => feature.commands ?? []);

  return {
    database,
    commands: handlers.map(handler => handler.command),
    runCommand: createRouter(database, handlers),
    http: createHttpApp({database, features}),
    jobs: new JobRunner(
      database,
      features.flatMap(feature => feature.jobs ?? []),
    ),
  };
}
