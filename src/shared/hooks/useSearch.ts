import {useEffect, useMemo, useState} from 'react';
import {useLiveList, type ListQuery, type LiveList} from '@core/live/useLiveList';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {collectionPath, type CollectionName, type RowOf} from '@domain/collections';
import {matchesWhere} from '@domain/kernel/query';
import {matchesTerms, searchTermsOf} from '@domain/search/searchKeys';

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
 * A list narrowed by typed text. The server is asked for the longest word and the other words are
 * matched here; until it answers, matches among cached records show. It needs an index on
 * `[]searchKeys` and the list's order.
 */
export function useSearch<Name extends SearchableName>(
  name: Name,
  typed: string,
  query: ListQuery<RowOf<Name>>,
): LiveList<RowOf<Name>> {
  const {live} = useRuntime();
  const path = collectionPath(name, useMembership().workspace.id);
  const terms = useMemo(() => searchTermsOf(typed), [typed]);
  const debouncedKey = useDebounced(terms[0]);
  const key = terms[0] && debouncedKey;
  const list = useLiveList(name, {
    ...query,
    where: Object.assign({}, query.where, key && {searchKeys: {contains: key}}),
  });

  const isAnswered = key === terms[0] && list.status === 'ready' && !list.isCached;
  const cached = () =>
    (live.cachedRows(path) as RowOf<Name>[]).filter(row => matchesWhere(row, query.where));
  const rows =
    terms.length === 0
      ? list.rows
      : (isAnswered ? list.rows : cached()).filter(row => matchesTerms(row, terms));

  // The other words may have ruled out this whole page, while a later one holds a match.
  const isDigging = terms.length > 1 && isAnswered && rows.length === 0 && list.hasMore;
  useEffect(() => (isDigging ? list.loadMore() : undefined), [isDigging, list]);

  if (terms.length === 0) {
    return list;
  }
  const isWaiting = isDigging || key !== terms[0];
  return {
    ...list,
    rows,
    hasMore: isAnswered && list.hasMore,
    status: rows.length > 0 ? 'ready' : isWaiting ? 'loading' : list.status,
  };
}
