import type {LiveState} from '@core/live/LiveSource';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import type {Instant} from '@domain/kernel/fields';
import type {TimelineSource} from '../timelineSource';

export interface TimelineEntry {
  id: string;
  at: Instant;
  record: StoredRecord;
  source: TimelineSource;
}

export interface Strand {
  source: TimelineSource;
  state: LiveState<StoredRecord>;
}

/**
 * Interleaves separately paged lists, newest first. It stops at the oldest row of the `shortest`
 * strand that has more, since anything older could have unloaded rows before it.
 */
export function mergeTimeline<Of extends Strand>(strands: readonly Of[]) {
  let horizon = -Infinity;
  let shortest: Of | undefined;
  const entries = strands.flatMap(strand => {
    const {source, state} = strand;
    const own = state.rows.map((record): TimelineEntry => ({
      id: `${source.collection}/${record.id}`,
      at: Number(Reflect.get(record, source.timeField)),
      record,
      source,
    }));
    const oldest = own.at(-1)?.at ?? -Infinity;
    if (state.hasMore && oldest > horizon) {
      [horizon, shortest] = [oldest, strand];
    }
    return own;
  });
  // At the same instant, a record shows after the message that caused it.
  return {
    rows: entries
      .filter(({at}) => at >= horizon)
      .sort((a, b) => b.at - a.at || strandOrder(strands, b) - strandOrder(strands, a)),
    shortest,
  };
}

const strandOrder = (strands: readonly Strand[], entry: TimelineEntry) =>
  strands.findIndex(({source}) => source === entry.source);
