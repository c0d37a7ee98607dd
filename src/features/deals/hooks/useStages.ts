import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {boardTotalsId, mostStages} from '@domain/deals/records';

export const useStages = () => useLiveList('stages', {orderBy: 'order', pageSize: mostStages});

/** The number and value of a stage's open deals. All stages share one document. */
export const useStageTotals = (stageId: string) =>
  useLiveRecord('boardTotals', boardTotalsId).record?.stages[stageId] ?? {count: 0, hundredths: 0};
