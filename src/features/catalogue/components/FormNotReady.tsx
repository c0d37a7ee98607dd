import type {LiveStatus} from '@core/live/LiveSource';
import {NotReady, Screen} from '@shared/components';

interface Props {
  title: string;
  reads: readonly {status: LiveStatus; retry(): void}[];
  /** Everything was read, and the record to change is not there. */
  isMissing: boolean;
}

/** Stands in for a form until what it starts from has been read. */
export function FormNotReady({title, reads, isMissing}: Props) {
  const {status = 'ready', retry} = reads.find(read => read.status !== 'ready') ?? {};
  const waiting = isMissing ? 'missing' : 'loading';
  return (
    <Screen title={title}>
      <NotReady status={status === 'ready' ? waiting : status} retry={retry} />
    </Screen>
  );
}
