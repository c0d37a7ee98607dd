import {useMemo} from 'react';
import {collectionPath, type CollectionName, type RowOf} from '@domain/collections';
import type {Query} from '@domain/kernel/query';
import {useRuntime} from '../runtime/Runtime';
import {useMembership} from '../session/Membership';
import type {LiveState} from './LiveSource';
import {useSource} from './useSource';

export interface LiveList<Row> extends LiveState<Row> {
  loadMore(): void;
  retry(): void;
}

export interface ListQuery<Row> extends Query<Row> {
  pageSize?: number;
}

const usualPageSize = 25;

/** A live, paged list from the open workspace. A null query reads nothing and has no rows. */
export function useLiveList<Name extends CollectionName>(
  name: Name,
  query: ListQuery<RowOf<Name>> | null = {},
): LiveList<RowOf<Name>> {
  const {live} = useRuntime();
  const {member, workspace} = useMembership();
  const source =
    query &&
    live.list(member.uid, {
      pageSize: usualPageSize,
      ...query,
      path: collectionPath(name, workspace.id),
    });
  const state = useSource<RowOf<Name>>(source);
  return useMemo(() => ({...state, loadMore: () => source?.loadMore()}), [state, source]);
}
