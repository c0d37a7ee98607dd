import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {
  mostResults,
  resultsPerStep,
  searchNearby,
  type NearbyBusiness,
} from '@domain/prospects/commands';
import type {Point} from '@domain/prospects/records';
import {useCommandResult, useDebounced} from '@shared/hooks';

/** The businesses around a point, as a list that reaches further as it is scrolled. */
export function useNearby(centre: Point, radiusKm: number, typed: string) {
  const search = {centre, radiusKm, keyword: useDebounced(typed)};
  const key = JSON.stringify(search);
  const [extended, setExtended] = useState<{key: string; most: number; shown: NearbyBusiness[]}>();
  const {most = resultsPerStep, shown = []} = extended?.key === key ? extended : {};
  // Asked again on coming back, when prospects may have been imported or a lead edited.
  const {record, status, retry} = useCommandResult(
    searchNearby,
    useIsFocused() ? {...search, most} : null,
  );
  const rows = record?.found ?? shown;
  const hasMore = record ? record.hasMore && most < mostResults : status === 'loading';
  const loadMore = () => {
    if (record && hasMore) {
      setExtended({key, most: Math.min(mostResults, most * 2), shown: rows});
    }
  };
  // The keyword's other words may have ruled out all of the nearest.
  if (rows.length === 0) {
    loadMore();
  }
  const waiting = status === 'ready' ? 'loading' : status;
  return {
    rows,
    hasMore,
    loadMore,
    retry,
    isCached: false,
    status: record || rows.length > 0 ? 'ready' : waiting,
  } as const;
}
