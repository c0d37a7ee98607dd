import {useLiveList} from '@core/live/useLiveList';
import {mostCustomFields} from '@domain/contacts/limits';

/** All of the workspace's custom fields. Callers share one listener. */
export const useCustomFields = () =>
  useLiveList('contactFields', {orderBy: 'name', pageSize: mostCustomFields + 1});
