import {useState} from 'react';
import {
  mostResults,
  resultsPerStep,
  searchNearby,
  type NearbyBusiness,
} from '@domain/prospects/commands';
import type {Point} from '@domain/prospects/records';
import {useCommandResult, useDebounced} from '@shared/hooks';

interface Paging {
  /** The search that this state belongs to. */
  searchKey: string;
  limit: number;
  /** Shown while the larger result loads. */
  previousRows: NearbyBusiness[];
}

/** The businesses around `centre`, as a list whose `loadMore` doubles the result limit. */
export function useNearby(centre: Point, radiusKm: number, keyword: string) {
  const search = {centre, radiusKm, keyword: useDebounced(keyword)};
  const searchKey = JSON.stringify(search);
  const [paging, setPaging] = useState<Paging>();
  const {limit = resultsPerStep, previousRows = []} = paging?.searchKey === searchKey ? paging : {};
  const {record, status, retry} = useCommandResult(
    searchNearby,
    {...search, most: limit},
    {refetchOnFocus: true},
  );
  const rows = record?.found ?? previousRows;
  const hasMore = record ? record.hasMore && limit < mostResults : status === 'loading';

  function loadMore() {
    if (record && hasMore) {
      setPaging({searchKey, limit: Math.min(mostResults, limit * 2), previousRows: rows});
    }
  }

  // The server filters by the keyword's other words after the limit, which can leave a page empty.
  if (rows.length === 0) {
    loadMore();
  }
  return {
    rows,
    hasMore,
    loadMore,
    retry,
    isCached: false,
    status: rows.length > 0 ? 'ready' : status,
  } as const;
}
