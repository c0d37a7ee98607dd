import {useMemo, useSyncExternalStore} from 'react';
import {useIsOnline} from '../state/slices';
import {withoutRows, type LiveSource, type LiveState} from './LiveSource';

const nothing = withoutRows('ready');
const noSource = {subscribe: () => () => {}, getState: () => nothing, retry: () => {}};

/** The state of a listener, whose rows the caller knows the type of. Null reads nothing. */
export function useSource<Row>(source: LiveSource | null): LiveState<Row> & {retry(): void} {
  const {subscribe, getState, retry} = source ?? noSource;
  const state = useSyncExternalStore(subscribe, getState) as LiveState<Row>;
  const isOnline = useIsOnline();
  const status = state.status === 'loading' && !isOnline ? 'offline' : state.status;
  return useMemo(() => ({...state, status, retry}), [state, status, retry]);
}
