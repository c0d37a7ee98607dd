import {mkdirSync, mkdtempSync} from 'node:fs';
import {resolve} from 'node:path';

/** Inside the project, so that the functions built there find its `node_modules`. */
export function scratchFolder(): string {
  mkdirSync('.dev', {recursive: true});
  return mkdtempSync(resolve('.dev/run-'));
}
