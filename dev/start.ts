/** `npm run dev`. With `--reset`, it starts again from the sample business. */
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseEnv} from 'node:util';
import {seedOnce} from './sample';
import {sampleLogins, samplePassword} from './sample/logins';
import {runningStackFile} from './stack/runningStack';
import {startStack} from './stack/startStack';

const dataFolder = resolve('.dev/data');
const settingsFile = '.env.dev';
const stopSignals = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** The emulators announce every call; only what our functions log is worth showing. */
function showFunctionOutput(line: string) {
  if (line.startsWith('>') && !line.includes('Callable request verification')) {
    console.log(line);
  }
}

async function main() {
  if (process.argv.includes('--reset')) {
    rmSync(dataFolder, {recursive: true, force: true});
  }
  console.log('Starting the emulators, the stand-ins and the portal…');
  const starting = startStack({
    isLive: true,
    dataFolder,
    ownSettings: existsSync(settingsFile) ? parseEnv(readFileSync(settingsFile, 'utf8')) : {},
    prepare: seedOnce,
    onLine: showFunctionOutput,
  });
  const interrupted = new Promise(done => stopSignals.forEach(signal => process.on(signal, done)));

  const {addresses, portalUrl, stop} = await starting;
  writeFileSync(runningStackFile, JSON.stringify({addresses, portalUrl}));
  console.log(`
Hilanda is running.

  The app               ${portalUrl}
  Write as a customer   ${addresses.standInsUrl}
  Webhooks and pages    ${addresses.publicUrl}

Test logins, all with the password ${samplePassword}:

${Object.values(sampleLogins)
  .map(({email, roleId}) => `  ${email.padEnd(28)}${roleId}`)
  .join('\n')}

Ctrl-C stops everything and keeps the data.`);

  await interrupted;
  console.log('\nSaving the data…');
  rmSync(runningStackFile);
  await stop();
  process.exit();
}

void main();
