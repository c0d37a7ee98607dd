import {useEffect, useMemo, useReducer} from 'react';
import {useSlot} from '@core/features/AppFeature';
import type {LiveList} from '@core/live/useLiveList';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {useIsOnline} from '@core/state/slices';
import {collectionPath} from '@domain/collections';
import {mergeTimeline, type TimelineEntry} from '../services/mergeTimeline';

/** Everything that has happened with one customer, on every channel, that this member may see. */
export function useTimeline(contactId: string): LiveList<TimelineEntry> {
  const {live} = useRuntime();
  const {uid, workspaceId} = useMembership().member;
  const sources = useSlot('timeline');
  const isOnline = useIsOnline();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  const lists = useMemo(
    () =>
      sources.map(source => ({
        source,
        list: live.list(uid, {
          path: collectionPath(source.collection, workspaceId),
          where: {contactId},
          orderBy: `-${source.timeField}`,
          pageSize: source.pageSize,
        }),
      })),
    [sources, live, uid, workspaceId, contactId],
  );
  useEffect(() => {
    const stops = lists.map(({list}) => list.subscribe(renderAgain));
    return () => stops.forEach(stop => stop());
  }, [lists]);

  const strands = lists.map(each => ({...each, state: each.list.getState()}));
  const {rows, shortest} = mergeTimeline(strands);
  const waiting =
    rows.length > 0 ? undefined : strands.find(({state}) => state.status !== 'ready')?.state.status;
  return {
    rows,
    status: waiting === 'loading' && !isOnline ? 'offline' : (waiting ?? 'ready'),
    isCached: strands.some(({state}) => state.isCached),
    hasMore: shortest !== undefined,
    loadMore: () => shortest?.list.loadMore(),
    retry: () => lists.forEach(({list}) => list.retry()),
  };
}
