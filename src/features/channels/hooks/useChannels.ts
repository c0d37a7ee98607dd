import {useLiveList} from '@core/live/useLiveList';
import {mostChannels} from '@domain/channels/records';

/** All of the workspace's channels. Callers share one listener. */
export const useChannels = () =>
  useLiveList('channels', {orderBy: 'createdAt', pageSize: mostChannels + 1});
