import type {ReactNode} from 'react';
import type {LiveRecord} from '@core/live/useLiveRecord';
import {useOnceFresh} from '../../hooks/useOnceFresh';
import {NotReady} from '../feedback/NotReady';
import {Screen} from './Screen';

interface Props<Row> {
  /** Shown until the record is there. */
  title: string;
  live: Omit<LiveRecord<Row>, 'isCached'> & {isCached?: boolean};
  /** Waits for the server's copy, for a form that starts from the record. */
  forEditing?: boolean;
  children(record: Row): ReactNode;
}

/** For a screen whose header or form needs its record: `children` renders the whole screen. */
export function ScreenOfRecord<Row>({title, live, forEditing, children}: Props<Row>) {
  const {record, status, retry, isCached = false} = live;
  const isFresh = useOnceFresh([{status, isCached}]);
  if (record && (isFresh || !forEditing)) {
    return children(record);
  }
  const whenReady = record ? 'loading' : 'missing';
  return (
    <Screen title={title}>
      <NotReady status={status === 'ready' ? whenReady : status} retry={retry} />
    </Screen>
  );
}
