import {request} from 'node:http';
import express, {Router} from 'express';
import {html} from 'hono/html';
import type {Network} from '@server/core/http/publicHttps';
import {devPage} from '../devPage';

interface Received {
  path: string;
  headers: object;
  body: string;
}

/**
 * Takes the workspace's outgoing webhooks, whatever host they name. A path that ends in a status,
 * such as `/orders/500`, is answered with it.
 */
export function receiverStandIn(): Router {
  const received: Received[] = [];
  return Router()
    .get('/', async (_request, response) => {
      const sections = received
        .slice(-50)
        .reverse()
        .map(
          ({path, body}) =>
            html`<section>
              <h2>${path}</h2>
              <div class="bubble">${body}</div>
            </section>`,
        );
      response.send(
        await devPage(
          'Webhooks',
          html`<p>Here, every webhook address leads to this page.</p>
            ${sections}`,
        ),
      );
    })
    .get('/*path', ({path}, response) => response.json(received.filter(each => each.path === path)))
    .post('/{*path}', express.text({type: '*/*'}), ({path, headers, body}, response) => {
      received.push({path, headers, body});
      response
        .location('/receiver/redirected')
        .sendStatus(Number(/\/([2-5]\d\d)$/.exec(path)?.[1] ?? 204));
    });
}

/** Every name counts as public, and every request goes to the stand-in: no address is dialled. */
export const standInNetwork = (standInsUrl: string): Network => ({
  resolve: async () => [{address: '1.2.3.4', family: 4}],
  request: ({pathname}, {lookup, ...options}, onAnswer) =>
    request(`${standInsUrl}/receiver${pathname}`, options, onAnswer),
});
