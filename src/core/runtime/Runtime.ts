import AsyncStorage from '@react-native-async-storage/async-storage';
import {createCommandClient} from '../commands/commandClient';
import {FilePasses} from '../files/FilePasses';
import {LiveCache} from '../live/LiveCache';
import {OfflineCopy} from '../live/OfflineCopy';
import {restoreStore} from '../state/restoreStore';
import {sendQueuedReplies} from '../state/sendQueuedReplies';
import {watchConnection} from '../state/watchConnection';
import type {AppDependencies} from './AppDependencies';
import {requiredContext} from './requiredContext';

/** Reads what the last run left on the device, and starts everything that outlives a screen. */
export async function startRuntime(dependencies: AppDependencies) {
  const {auth, firestore, functions} = dependencies;
  const [stored] = await Promise.all([
    AsyncStorage.getAllKeys().then(keys => AsyncStorage.getMany(keys)),
    auth.authStateReady(),
  ]);
  const store = restoreStore(stored);
  const callCommand = createCommandClient(functions, store);
  const live = new LiveCache(firestore, new OfflineCopy(stored));
  const stops = [watchConnection(dependencies, store), sendQueuedReplies(store, auth, callCommand)];
  return {
    ...dependencies,
    store,
    live,
    callCommand,
    filePasses: new FilePasses(callCommand),
    stop: () => stops.forEach(stop => stop()),
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>('Runtime');

export const useDevice = () => useRuntime().device;
