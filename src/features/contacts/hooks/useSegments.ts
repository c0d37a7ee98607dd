import {useLiveList} from '@core/live/useLiveList';
import {mostSegments} from '@domain/segments/records';

/** All of the workspace's segments. Callers share one listener. */
export const useSegments = () =>
  useLiveList('segments', {orderBy: 'name', pageSize: mostSegments + 1});
