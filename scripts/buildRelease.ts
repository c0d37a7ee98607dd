import {readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';
import {prepareFunctions} from './functionsBuild';
import {buildPortal} from './portalBuild';
import {requireShippable} from './requireShippable';

/** Builds what `firebase deploy` uploads: the functions, with the portal that they serve. */
export async function buildRelease(folder: string): Promise<void> {
  rmSync(folder, {recursive: true, force: true});
  const {metafile} = await build({
    ...prepareFunctions('functions/src/index.ts', folder),
    metafile: true,
  });
  requireShippable(
    'The functions bundle',
    Object.keys(metafile.inputs),
    readFileSync(join(folder, 'index.js'), 'utf8'),
  );

  const chunks = await buildPortal('web', join(folder, 'portal'));
  requireShippable(
    'The portal',
    chunks.flatMap(({moduleIds}) => moduleIds),
    chunks.map(({code}) => code).join(''),
  );
}
