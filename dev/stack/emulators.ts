import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, existsSync, mkdirSync, mkdtempSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import template from '../../firebase.dev.json';
import {securityRules} from '../../scripts/firestore/securityRules';
import {projectId} from '../addresses';
import {freePort, loopback} from './listen';

/** Keeps Google's libraries from looking for a metadata server or the network. */
const offlineEnvironment = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${loopback}:1`,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export type EmulatorConfig = typeof template;

/** `firebase.dev.json` with ports that are free: its own where `preferUsual` is set and they are. */
export async function chooseEmulatorPorts(preferUsual: boolean): Promise<EmulatorConfig> {
  const config = structuredClone(template);
  const choose = (usual: number) => freePort(preferUsual ? usual : undefined);
  for (const emulator of Object.values(config.emulators)) {
    if (typeof emulator === 'object' && 'port' in emulator) {
      emulator.port = await choose(emulator.port);
    }
  }
  const {firestore} = config.emulators;
  firestore.websocketPort = await choose(firestore.websocketPort);
  return config;
}

/** Points the Admin SDK of this process, and of the ones that it starts, at the emulators. */
export function aimAdminSdkAt({auth, firestore}: {auth: string; firestore: string}) {
  Object.assign(process.env, offlineEnvironment, {
    FIREBASE_AUTH_EMULATOR_HOST: auth,
    FIRESTORE_EMULATOR_HOST: firestore,
  });
}

interface EmulatorOptions {
  /** Holds the configuration, the logs and, if they are to run, the built `functions`. */
  folder: string;
  config: EmulatorConfig;
  /** Loaded at the start and saved at the end. */
  dataFolder?: string;
  onLine?(line: string): void;
}

export async function startEmulators({folder, config, dataFolder, onLine}: EmulatorOptions) {
  mkdirSync(folder, {recursive: true});
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
  writeFileSync(join(folder, 'firestore.rules'), securityRules());
  const only = existsSync(join(folder, 'functions'))
    ? 'auth,firestore,functions'
    : 'auth,firestore';
  const keeping = dataFolder
    ? [
        `--export-on-exit=${dataFolder}`,
        ...(existsSync(dataFolder) ? [`--import=${dataFolder}`] : []),
      ]
    : [];
  const firebase = spawn(
    'firebase',
    ['emulators:start', `--project=${projectId}`, `--only=${only}`, ...keeping],
    {
      cwd: folder,
      env: {
        ...process.env,
        ...offlineEnvironment,
        // The CLI finds its hub through a file here, and must not find another stack's.
        TMPDIR: mkdtempSync(join(tmpdir(), 'hilanda-')),
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      // In a group of its own, so that Ctrl-C reaches it once: a second SIGINT would orphan Java.
      detached: true,
    },
  );
  const interrupt = () => firebase.kill('SIGINT');
  process.once('exit', interrupt);

  const logPath = join(folder, 'emulators.log');
  const log = createWriteStream(logPath);
  await new Promise<void>((resolve, reject) => {
    for (const input of [firebase.stdout, firebase.stderr]) {
      createInterface({input}).on('line', line => {
        log.write(`${line}\n`);
        onLine?.(line);
        if (line.includes('All emulators ready')) {
          resolve();
        }
      });
    }
    firebase.once('error', () =>
      reject(new Error('The Firebase CLI is not on PATH: see the README.')),
    );
    firebase.once('exit', () => reject(new Error(`The emulators did not start: see ${logPath}`)));
  });

  return {
    async setTriggers(areOn: boolean) {
      const action = areOn ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
      await fetch(`http://${loopback}:${config.emulators.hub.port}/functions/${action}`, {
        method: 'PUT',
      });
    },
    async stop() {
      process.off('exit', interrupt);
      if (interrupt()) {
        await once(firebase, 'exit');
      }
    },
  };
}
