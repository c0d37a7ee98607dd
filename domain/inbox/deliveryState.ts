import type {Instant} from '../kernel/fields';
import type {Message, SendFailure} from './message';

export type DeliveryReport =
  {status: 'sent' | 'delivered' | 'read'; at: Instant} | {status: 'failed'; failure: SendFailure};

type DeliveryState = Pick<Message, 'status' | 'readAt' | 'failure'>;

/** Reports come twice and out of order, so a message's state only ever moves forward. */
export function afterReport(
  {status, readAt, failure}: DeliveryState,
  report: DeliveryReport,
): DeliveryState {
  const unchanged = {status, readAt, failure};
  switch (report.status) {
    case 'read':
      return {status: 'delivered', readAt: readAt ?? report.at, failure: null};
    case 'delivered':
      return {status: 'delivered', readAt, failure: null};
    case 'failed':
      return status === 'delivered'
        ? unchanged
        : {status: 'failed', readAt, failure: report.failure};
    case 'sent':
      // The provider's word settles an outcome that we did not know, but clears no real failure.
      return status === 'pending' || failure?.reason === 'outcome-unknown'
        ? {status: 'sent', readAt, failure: null}
        : unchanged;
  }
}
