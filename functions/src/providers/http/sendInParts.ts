import type {Outgoing, PartOutcome, SendOutcome} from '@server/core/channels/ChannelProvider';

/** Sends a message's parts in order. Another try starts after those that were already accepted. */
export async function sendInParts<Part>(
  {message}: Outgoing,
  parts: readonly Part[],
  sendPart: (part: Part) => Promise<PartOutcome>,
): Promise<SendOutcome> {
  const earlierPartIds = [...(message.earlierPartIds ?? [])];
  let outcome: PartOutcome = {result: 'failed', failure: {reason: 'provider-rejected', code: null}};
  for (const part of parts.slice(earlierPartIds.length)) {
    if (outcome.result === 'accepted') {
      earlierPartIds.push(outcome.providerId);
    }
    outcome = await sendPart(part);
    if (outcome.result !== 'accepted') {
      break;
    }
  }
  return earlierPartIds.length > 0 ? {...outcome, earlierPartIds} : outcome;
}

/** What became of a send that the provider did not refuse. `data` is the sent message's id. */
export function outcomeWithoutError(
  answer: {kind: 'ok'; data: string} | {kind: 'unreachable' | 'lost'},
): PartOutcome {
  switch (answer.kind) {
    case 'ok':
      return {result: 'accepted', providerId: answer.data};
    case 'unreachable':
      return {result: 'busy', code: null};
    case 'lost':
      return {result: 'failed', failure: {reason: 'outcome-unknown', code: null}};
  }
}
