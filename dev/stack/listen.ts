import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import getPort from 'get-port';

export const loopback = '127.0.0.1';

/** The preferred port if it is free, or else any. */
export const freePort = (preferred?: number) => getPort({host: loopback, port: preferred});

export interface Listening {
  url: string;
  stop(): Promise<void>;
}

export async function listen(handler: RequestListener, port = 0): Promise<Listening> {
  // Idle connections stay open, or a client could reuse one just as the server drops it.
  const server = createServer({keepAliveTimeout: 0}, handler).listen(port, loopback);
  await once(server, 'listening');
  return {
    url: `http://${loopback}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
