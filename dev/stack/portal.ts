import {join} from 'node:path';
import express from 'express';
import {buildPortal, portalConfig} from '../../scripts/portalBuild';
import type {Addresses} from '../addresses';
import {freePort, listen, type Listening} from './listen';

const root = 'dev/app';

interface PortalOptions {
  addresses: Addresses;
  folder: string;
  port: number;
  /** Serves the source with hot reloading, instead of a production build of the dev entry. */
  isLive: boolean;
}

export async function startPortal({
  addresses,
  folder,
  port,
  isLive,
}: PortalOptions): Promise<Listening> {
  const app = express().get('/addresses.json', (_request, response) => response.json(addresses));
  if (!isLive) {
    const built = join(folder, 'portal');
    await buildPortal(root, built);
    app.use(express.static(built), (_request, response) =>
      response.sendFile('index.html', {root: built}),
    );
    return listen(app, port);
  }
  const {createServer} = await import('vite');
  const vite = await createServer({
    ...(await portalConfig(root, 'development')),
    server: {middlewareMode: true, hmr: {port: await freePort()}},
  });
  const {url, stop} = await listen(app.use(vite.middlewares), port);
  return {url, stop: () => vite.close().then(stop)};
}
