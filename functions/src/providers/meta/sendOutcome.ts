import type {FailureReason} from '@domain/inbox/message';
import type {SendOutcome} from '@server/core/channels/ChannelProvider';
import {outcomeWithoutError} from '../http/sendInParts';
import type {GraphAnswer, GraphError} from './GraphApi';

/** `answer` holds the sent message's id. Each product has its own reading of the error codes. */
export function sendOutcomeOf(
  answer: GraphAnswer<string>,
  reasonOf: (error: GraphError) => FailureReason,
): SendOutcome {
  if (answer.kind !== 'error') {
    return outcomeWithoutError(answer);
  }
  const {code, message} = answer.error;
  const reason = reasonOf(answer.error);
  if (reason === 'provider-busy') {
    return {result: 'busy', code};
  }
  return {
    result: 'failed',
    failure: {reason, code},
    channelError: reason === 'channel-unavailable' ? `${message} (${code})` : undefined,
  };
}
