import {request, type RequestListener} from 'node:http';

/** Passes every request on to an address that has a path, such as an emulated function's. */
export const proxyTo =
  (target: string): RequestListener =>
  (incoming, outgoing) => {
    const {method, headers} = incoming;
    const forwarded = request(
      `${target}${incoming.url}`,
      {method, headers, agent: false},
      answer => {
        answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers));
      },
    );
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  };
