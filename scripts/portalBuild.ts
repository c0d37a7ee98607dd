import {resolve} from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';
import {compilerOptions} from '../tsconfig.base.json';

// Libraries keep their browser versions in `.web.*` files. Our own code has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];

const folderAliases = Object.entries(compilerOptions.paths).map(([alias, [folder = '']]) => ({
  find: alias.replace('/*', ''),
  replacement: resolve(folder.replace('/*', '')),
}));

/** Reanimated needs its Babel plugin to learn what a worklet depends on. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(source, filename) {
    if (filename.includes('node_modules') || !source.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
};

/** The Vite configuration for the portal whose `index.html` is in `root`. */
export async function portalConfig(
  root: string,
  mode: 'development' | 'production',
): Promise<InlineConfig> {
  const {default: react} = await import('@vitejs/plugin-react');
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
  };
  return {
    configFile: false,
    root: resolve(root),
    mode,
    cacheDir: resolve('.dev/cache/node_modules/vite'),
    publicDir: resolve('web/public'),
    logLevel: 'warn',
    plugins: [react(), worklets],
    define,
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}, ...folderAliases],
    },
    optimizeDeps: {
      entries: ['index.html'],
      rolldownOptions: {resolve: {extensions}, transform: {define}},
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      assetsInlineLimit: 0,
    },
  };
}

/** Gives the script chunks that it wrote. */
export async function buildPortal(root: string, folder: string) {
  const {build, mergeConfig} = await import('vite');
  const built = await build(
    mergeConfig(await portalConfig(root, 'production'), {build: {outDir: resolve(folder)}}),
  );
  return 'output' in built ? built.output.filter(file => file.type === 'chunk') : [];
}
