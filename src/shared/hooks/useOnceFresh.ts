import {useState} from 'react';
import type {LiveStatus} from '@core/live/LiveSource';
import {useIsOnline} from '@core/state/slices';

/**
 * True from the moment that the server has confirmed these reads, so that a form does not start
 * from an old copy and save it back. Offline, the copy is all there is.
 */
export function useOnceFresh(reads: readonly {status: LiveStatus; isCached: boolean}[]): boolean {
  const isOnline = useIsOnline();
  const [wasFresh, setWasFresh] = useState(false);
  const isFresh = reads.every(
    ({status, isCached}) => status === 'ready' && (!isCached || !isOnline),
  );
  if (isFresh && !wasFresh) {
    setWasFresh(true);
  }
  return wasFresh;
}
