import {existsSync, readFileSync} from 'node:fs';
import type {Addresses} from '../addresses';

export const runningStackFile = '.dev/running.json';

export interface StackAddresses {
  addresses: Addresses;
  portalUrl: string;
}

/** Where this checkout's `npm run dev` listens. */
export function runningStack(): StackAddresses {
  if (!existsSync(runningStackFile)) {
    throw new Error('`npm run dev` is not running.');
  }
  return JSON.parse(readFileSync(runningStackFile, 'utf8'));
}
