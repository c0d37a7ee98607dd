import type {FailureReason} from '@domain/inbox/message';
import type {SendOutcome} from '@server/core/channels/ChannelProvider';
import type {GraphAnswer, GraphError} from './GraphApi';

/** `answer` holds the sent message's id. Each product has its own reading of the error codes. */
export function sendOutcomeOf(
  answer: GraphAnswer<string>,
  reasonOf: (error: GraphError) => FailureReason,
): SendOutcome {
  switch (answer.kind) {
    case 'ok':
      return {result: 'accepted', providerId: answer.data};
    case 'unreachable':
      return {result: 'busy', code: null};
    case 'lost':
      return {result: 'failed', failure: {reason: 'outcome-unknown', code: null}};
    case 'error': {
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
  }
}
