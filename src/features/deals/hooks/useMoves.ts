import {useState} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import {moveDeal} from '@domain/deals/commands';
import type {Deal} from '@domain/deals/records';
import {sum} from '@domain/kernel/lists';
import {fromHundredths, toHundredths} from '@domain/money/decimal';
import {seconds} from '@domain/time/durations';
import {useCommandAction} from '@shared/hooks';
import {useStageTotals} from './useStages';

export interface Move {
  deal: Deal;
  stageId: string;
}

/** The server's answer can come before its listeners have heard of the move. */
const settlingTime = seconds(2);

/** Moves that show at once, and are taken back if the server refuses. */
export function useMoves() {
  const {run} = useCommandAction(moveDeal);
  const [moves, setMoves] = useState<readonly Move[]>([]);

  async function move(deal: Deal, stageId: string) {
    const made = {deal, stageId};
    const forget = () => setMoves(all => all.filter(each => each !== made));
    setMoves(all => [made, ...all.filter(each => each.deal.id !== deal.id)]);
    if (await run({dealId: deal.id, stageId})) {
      setTimeout(forget, settlingTime);
    } else {
      forget();
    }
  }

  return {moves, move};
}

/** One stage's deals and totals, as they will be once the moves have gone through. */
export function useColumn(stageId: string, pageSize: number, moves: readonly Move[]) {
  const list = useLiveList('deals', {
    where: {stageId, status: 'open'},
    orderBy: '-movedAt',
    pageSize,
  });
  const {count, hundredths} = useStageTotals(stageId);
  const arriving = moves
    .filter(move => move.stageId === stageId && !list.rows.some(({id}) => id === move.deal.id))
    .map(({deal}) => ({...deal, stageId}));
  const leaving = list.rows.filter(({id}) =>
    moves.some(move => move.deal.id === id && move.stageId !== stageId),
  );
  const worth = (deals: readonly Deal[]) => sum(deals.map(({value}) => toHundredths(value)));
  return {
    ...list,
    rows: [...arriving, ...list.rows.filter(deal => !leaving.includes(deal))],
    count: count + arriving.length - leaving.length,
    value: fromHundredths(hundredths + worth(arriving) - worth(leaving)),
  };
}
