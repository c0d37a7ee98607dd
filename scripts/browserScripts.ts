import {join} from 'node:path';
import {buildSync} from 'esbuild';

/** Builds the scripts that public pages load into the functions' assets. */
export function buildBrowserScripts(folder: string): void {
  buildSync({
    entryPoints: ['web/widget/main.ts'],
    outfile: join(folder, 'widget.js'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
  });
}
