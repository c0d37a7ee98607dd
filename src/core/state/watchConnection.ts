import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {AppState} from 'react-native';
import {seconds} from '@domain/time/durations';
import type {AppDependencies} from '../runtime/AppDependencies';
import {connection, type ClientStore} from './slices';

const probeInterval = seconds(3);
/** Long enough for a function's cold start on a slow network. */
const probeTimeout = seconds(20);

async function isReachable(publicUrl: string): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), probeTimeout);
  const response = await fetch(`${publicUrl}/health`, {signal: abort.signal}).catch(() => null);
  clearTimeout(timer);
  return response?.ok ?? false;
}

/** Keeps `isOnline` true to whether our server answers, and reconnects listeners when it returns. */
export function watchConnection(
  {publicUrl, device, firestore}: AppDependencies,
  store: ClientStore,
): () => void {
  const isOnline = () => store.getState().connection.isOnline;
  let latestProbe = 0;

  async function probe() {
    const thisProbe = ++latestProbe;
    const reachable = await isReachable(publicUrl);
    if (reachable && !isOnline()) {
      // Left alone, Firestore may back off for up to a minute before it tries again.
      void disableNetwork(firestore).then(() => enableNetwork(firestore));
    }
    if (reachable || thisProbe === latestProbe) {
      store.dispatch(connection.actions.changed(reachable));
    }
  }

  void probe();
  const timer = setInterval(() => isOnline() || probe(), probeInterval);
  const stopListening = device.onNetworkChange(probe);
  const foreground = AppState.addEventListener('change', state => state === 'active' && probe());
  return () => {
    clearInterval(timer);
    stopListening();
    foreground.remove();
  };
}
