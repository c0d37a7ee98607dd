import {mkdirSync, mkdtempSync} from 'node:fs';
import {resolve} from 'node:path';

/**
 * Creates a directory inside the project, so that functions built there resolve `node_modules`.
 * It is not under `.dev`, because the Functions emulator's file watcher ignores hidden directories.
 */
export function createTempDirectory(): string {
  mkdirSync('build', {recursive: true});
  return mkdtempSync(resolve('build/stack-'));
}
