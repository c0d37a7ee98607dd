import {useEffect, useMemo, useState} from 'react';
import {useLiveList, type ListQuery, type LiveList} from '@core/live/useLiveList';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {collectionPath, type CollectionName, type RowOf} from '@domain/collections';
import {matchesWhere} from '@domain/kernel/query';
import {getTermKeys, matchesTerms, searchTermsOf} from '@domain/search/searchKeys';

export type SearchableName = {
  [Name in CollectionName]: RowOf<Name> extends {searchKeys: string[]} ? Name : never;
}[CollectionName];

/** In milliseconds. */
const typingPause = 200;

export function useDebounced<Value>(value: Value, delay = typingPause): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}

/**
 * A live list filtered by `searchText`. It queries by the longest term and filters by the others on
 * the client, showing matches among cached rows until the query returns. It needs an index on
 * `[]searchKeys` and `query.orderBy`.
 */
export function useSearch<Name extends SearchableName>(
  name: Name,
  searchText: string,
  query: ListQuery<RowOf<Name>>,
): LiveList<RowOf<Name>> {
  const {live} = useRuntime();
  const path = collectionPath(name, useMembership().workspace.id);
  const terms = useMemo(() => searchTermsOf(searchText), [searchText]);
  const debouncedKey = useDebounced(terms[0]);
  const key = terms[0] && debouncedKey;
  const list = useLiveList(name, {
    ...query,
    where: Object.assign({}, query.where, key && {searchKeys: {containsAny: getTermKeys(key)}}),
  });

  const hasServerResult = key === terms[0] && list.status === 'ready' && !list.isCached;
  const getCachedRows = () =>
    (live.cachedRows(path) as RowOf<Name>[]).filter(row => matchesWhere(row, query.where));
  const rows =
    terms.length === 0
      ? list.rows
      : (hasServerResult ? list.rows : getCachedRows()).filter(row => matchesTerms(row, terms));

  // The other words may have ruled out this whole page, while a later one holds a match.
  const needsNextPage = terms.length > 1 && hasServerResult && rows.length === 0 && list.hasMore;
  useEffect(() => (needsNextPage ? list.loadMore() : undefined), [needsNextPage, list]);

  if (terms.length === 0) {
    return list;
  }
  const isPending = needsNextPage || key !== terms[0];
  return {
    ...list,
    rows,
    hasMore: hasServerResult && list.hasMore,
    status: rows.length > 0 ? 'ready' : isPending ? 'loading' : list.status,
  };
}
