/** Builds what `firebase deploy` uploads: the functions, with the portal that they serve. */
import {rmSync} from 'node:fs';
import {build} from 'esbuild';
import {prepareFunctions} from './functionsBuild';
import {buildPortal} from './portalBuild';

const folder = 'functions/dist';

async function main() {
  rmSync(folder, {recursive: true, force: true});
  await build(prepareFunctions('functions/src/index.ts', folder));
  await buildPortal('web', `${folder}/portal`);
}

void main();
