import type {App} from 'firebase-admin/app';
import type {Dependencies} from '@server/server';
import {readSettings} from '@server/settings';
import type {Addresses} from '../addresses';
import {appleSettings} from '../standIns/apple';
import {standInResolver} from '../standIns/dns';
import {standInNetwork} from '../standIns/receiver';

export type ServerAddresses = Pick<Addresses, 'publicUrl' | 'standInsUrl' | 'smtpPort'> &
  Partial<Addresses>;

export const devSettings = ({publicUrl, standInsUrl, smtpPort}: ServerAddresses) => ({
  PUBLIC_URL: publicUrl,
  DEPLOYMENT_KEY: 'a key for local development and nothing else',
  META_GRAPH_URL: `${standInsUrl}/meta`,
  INSTAGRAM_GRAPH_URL: `${standInsUrl}/instagram/v25.0`,
  TELEGRAM_URL: `${standInsUrl}/telegram`,
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'hello@hilanda.test',
  MAIL_SPF_MECHANISM: 'include:mail.hilanda.test',
  AI_URL: `${standInsUrl}/model`,
  AI_CHAT_MODEL: 'stand-in',
  AI_TRANSCRIPTION_MODEL: 'stand-in',
  GOOGLE_CLIENT_ID: 'local-client',
  GOOGLE_CLIENT_SECRET: 'local-client-secret',
  GOOGLE_CONSENT_URL: `${standInsUrl}/google/consent`,
  GOOGLE_OAUTH_URL: `${standInsUrl}/google`,
  GOOGLE_API_URL: standInsUrl,
  APPLE_URL: `${standInsUrl}/apple`,
  ...appleSettings,
});

/** The real server, with every outside service pointed at its stand-in. */
export const devDependencies = (
  firebase: App,
  addresses: ServerAddresses,
  ownSettings: object = {},
): Dependencies => ({
  firebase,
  settings: readSettings({...devSettings(addresses), ...ownSettings}),
  clock: Date.now,
  log: console,
  network: standInNetwork(addresses.standInsUrl),
  // The dev portal has a server of its own.
  portal: ({url}, response, next) =>
    addresses.portalUrl ? response.redirect(addresses.portalUrl + url) : next(),
  resolveTxt: standInResolver(addresses.standInsUrl),
});
