import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {readSettings} from '@server/settings';
import {functionUrl, hostsOf, projectId, usualPorts, type Addresses} from '../addresses';
import {Backend} from '../backend/Backend';
import {endpointOf} from '../backend/endpointOf';
import {customerPage} from '../customers/customerPage';
import {providerPage} from '../providers/providerPage';
import {devSettings} from '../server/devDependencies';
import {startStandIns} from '../standIns';
import {createFunctionsBundler} from './createFunctionsBundler';
import {createTempDirectory} from './createTempDirectory';
import {aimAdminSdkAt, chooseEmulatorPorts, startEmulators} from './emulators';
import {freePort, listen, loopback} from './listen';
import {startPortal} from './portal';
import {proxyTo} from './proxy';
import {startTicker} from './ticker';

export interface StackOptions {
  /** For a developer: the usual ports, and code that reloads as it changes. */
  isLive?: boolean;
  functionsEntry?: string;
  /** Server settings that replace the stand-ins', in the emulated functions and the ticker. */
  ownSettings?: object;
  dataFolder?: string;
  onLine?(line: string): void;
  /** Runs in process, before the ticker starts. */
  prepare?(backend: Backend): Promise<void>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** A whole deployment on loopback: the three emulators, the stand-ins and the portal. */
export async function startStack({
  isLive = false,
  functionsEntry = 'dev/server/index.ts',
  ownSettings,
  dataFolder,
  onLine,
  prepare,
}: StackOptions = {}) {
  const folder = createTempDirectory();
  const port = (name: keyof typeof usualPorts) => freePort(isLive ? usualPorts[name] : undefined);
  const config = await chooseEmulatorPorts(isLive);
  const hosts = hostsOf(config);
  const standIns = await startStandIns(await port('standIns'));
  const emulatedEndpoint = proxyTo(functionUrl(hosts.functions, 'http'));
  let endpoint = emulatedEndpoint;
  const publicProxy = await listen(
    (request, response) => endpoint(request, response),
    await port('public'),
  );
  const portalPort = await port('portal');
  const addresses: Addresses = {
    ...hosts,
    publicUrl: publicProxy.url,
    portalUrl: `http://${loopback}:${portalPort}`,
    standInsUrl: standIns.url,
    smtpPort: standIns.smtpPort,
  };

  const bundler = await createFunctionsBundler(functionsEntry, join(folder, 'functions'));
  writeFileSync(join(folder, 'functions/local.json'), JSON.stringify({addresses, ownSettings}));
  await bundler.rebuild();
  const [emulators, portal] = await Promise.all([
    startEmulators({folder, config, dataFolder, onLine}),
    startPortal({addresses, folder, port: portalPort, isLive}),
    isLive && bundler.watch(),
  ]);

  aimAdminSdkAt(hosts);
  const backend = new Backend(projectId, addresses);
  standIns.app.use(customerPage(backend), providerPage(backend));

  /** Meanwhile, webhooks and jobs go to this process's backend alone, so its clock rules. */
  async function inProcess<Result>(work: (backend: Backend) => Promise<Result>) {
    await emulators.setTriggers(false);
    endpoint = endpointOf(backend.server);
    const result = await work(backend);
    endpoint = emulatedEndpoint;
    await emulators.setTriggers(true);
    return result;
  }

  if (prepare) {
    await inProcess(prepare);
  }
  const ticker = startTicker(
    new Backend(projectId, addresses, {
      settings: readSettings({...devSettings(addresses), ...ownSettings}),
    }),
  );

  return {
    addresses,
    portalUrl: portal.url,
    backend,
    ticker,
    inProcess,
    folder,
    async stop() {
      await ticker.stop();
      await backend.stop();
      await Promise.all([
        emulators.stop(),
        portal.stop(),
        publicProxy.stop(),
        standIns.stop(),
        bundler.dispose(),
      ]);
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
