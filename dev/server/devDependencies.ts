import type {App} from 'firebase-admin/app';
import type {Dependencies} from '@server/server';
import {readSettings} from '@server/settings';
import type {Addresses} from '../addresses';

export type ServerAddresses = Pick<Addresses, 'publicUrl' | 'standInsUrl' | 'smtpPort'>;

export const devSettings = ({publicUrl, standInsUrl}: ServerAddresses) => ({
  PUBLIC_URL: publicUrl,
  DEPLOYMENT_KEY: 'a key for local development and nothing else',
  META_GRAPH_URL: `${standInsUrl}/meta`,
});

/** The real server, with every outside service pointed at its stand-in. */
export const devDependencies = (firebase: App, addresses: ServerAddresses): Dependencies => ({
  firebase,
  settings: readSettings(devSettings(addresses)),
  clock: Date.now,
  log: console,
});
