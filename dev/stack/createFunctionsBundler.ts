import {writeFileSync} from 'node:fs';
import {context, type Plugin} from 'esbuild';
import {prepareFunctions} from '../../scripts/functionsBuild';

/**
 * esbuild deletes its own output after a failed rebuild, and the Functions emulator reloads only
 * when a file changes, not when it is recreated. This keeps the last successful output instead.
 */
const writeOnSuccess: Plugin = {
  name: 'write-on-success',
  setup(build) {
    build.onEnd(({outputFiles = []}) => {
      outputFiles.forEach(file => writeFileSync(file.path, file.contents));
    });
  },
};

export const createFunctionsBundler = (entry: string, outputDirectory: string) =>
  context({...prepareFunctions(entry, outputDirectory), write: false, plugins: [writeOnSuccess]});
