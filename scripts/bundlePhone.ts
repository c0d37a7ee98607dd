/** Makes the release bundle of each platform and compiles it to Hermes bytecode. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {requireShippable} from './requireShippable';

const folder = 'build/phone';
const compilerFolders: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  compilerFolders[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const megabytes = (path: string) => (statSync(path).size / 1e6).toFixed(2);

mkdirSync(folder, {recursive: true});
for (const platform of ['ios', 'android']) {
  const script = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  const options = {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
    'assets-dest': join(folder, platform),
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {
    stdio: 'inherit',
  });
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  requireShippable(`The ${platform} bundle`, sources, readFileSync(script, 'utf8'));
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script], {stdio: 'inherit'});
  console.log(
    `${platform}: ${megabytes(script)} MB of JavaScript, ${megabytes(bytecode)} MB of bytecode`,
  );
}
