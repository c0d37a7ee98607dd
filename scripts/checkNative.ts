/** Runs the two steps of a native build that need no SDK: autolinking and codegen. */
import {execFileSync} from 'node:child_process';

interface Autolinking {
  project: Record<'ios' | 'android', object | null>;
  dependencies: Record<string, {platforms: Record<'ios' | 'android', object | null>}>;
}

const reactNative = (...args: string[]) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {encoding: 'utf8'});

const {project, dependencies}: Autolinking = JSON.parse(reactNative('config'));
const unlinked = Object.entries({...dependencies, 'the app': {platforms: project}})
  .filter(([, {platforms}]) => !platforms.ios || !platforms.android)
  .map(([name]) => name);
if (unlinked.length > 0) {
  throw new Error(`Not linked on both platforms: ${unlinked.join(', ')}`);
}
reactNative('codegen', '--platform', 'all', '--outputPath', 'build/codegen');
console.log(`${Object.keys(dependencies).length} native libraries link, and codegen passes.`);
