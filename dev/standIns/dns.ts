import {Router} from 'express';
import type {ResolveTxt} from '@server/core/mail/Mailer';

/** A zone of TXT records. `PUT /dns/NAME` with `{records: [...]}` publishes them. */
export function dnsStandIn(): Router {
  const zone = new Map<string, string[]>();
  return Router()
    .put('/:name', ({params, body}, response) =>
      response.json(zone.set(params.name, body.records).size),
    )
    .get('/:name', ({params}, response) => response.json(zone.get(params.name) ?? []));
}

/** Answers as Node's resolver does: long records in pieces, and an error where there are none. */
export const standInResolver =
  (standInsUrl: string): ResolveTxt =>
  async hostname => {
    const records = (await (await fetch(`${standInsUrl}/dns/${hostname}`)).json()) as string[];
    if (records.length === 0) {
      throw Object.assign(new Error(`queryTxt ENOTFOUND ${hostname}`), {code: 'ENOTFOUND'});
    }
    return records.map(record => record.match(/.{1,255}/g) ?? []);
  };
