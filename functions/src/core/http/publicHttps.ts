/** Calls to addresses that users typed: over HTTPS, to public hosts only, following no redirect. */
import type {LookupAddress} from 'node:dns';
import type {ClientRequest, IncomingMessage} from 'node:http';
import type {RequestOptions} from 'node:https';
import {isIP} from 'node:net';
import ipaddr from 'ipaddr.js';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';

export interface Network {
  resolve(hostname: string): Promise<LookupAddress[]>;
  request(
    url: URL,
    options: RequestOptions,
    onAnswer: (answer: IncomingMessage) => void,
  ): ClientRequest;
}

const timeout = seconds(8);

/** Refuses unless the address is HTTPS and every one of its host's IP addresses is public. */
export async function resolvePublic(network: Network, address: string) {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol !== 'https:') {
    throw new Refusal('not-https', {field: 'url'});
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const [first, ...others] = isIP(host)
    ? [{address: host, family: isIP(host)}]
    : await network.resolve(host).catch(() => []);
  if (!first) {
    throw new Refusal('host-not-found', {field: 'url'});
  }
  if ([first, ...others].some(each => ipaddr.process(each.address).range() !== 'unicast')) {
    throw new Refusal('private-address', {field: 'url'});
  }
  return {url, first, all: [first, ...others]};
}

/** The answer's status. Its body is never read. */
export async function postToPublic(
  network: Network,
  address: string,
  headers: Record<string, string>,
  body: string,
): Promise<number> {
  const {url, first, all} = await resolvePublic(network, address);
  const options: RequestOptions = {
    method: 'POST',
    headers,
    signal: AbortSignal.timeout(timeout),
    // The connection goes to what was checked; a second look-up could answer differently.
    lookup: (_host, wanted, done) =>
      wanted.all ? done(null, all) : done(null, first.address, first.family),
  };
  return new Promise((resolve, reject) => {
    network
      .request(url, options, answer => resolve(answer.destroy().statusCode ?? 0))
      .on('error', () => reject(new Refusal('no-answer')))
      .end(body);
  });
}
