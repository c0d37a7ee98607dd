import {groupBy, unique} from '@domain/kernel/lists';
import type {Evidence} from '../evidence';

/** Names each acknowledged text that is not among the stored ones exactly once. */
export function notExactlyOnce(acknowledged: Iterable<string>, stored: string[]) {
  const copies = groupBy(stored, text => text);
  return [...acknowledged].flatMap(text => {
    const count = copies.get(text)?.length ?? 0;
    return count === 1 ? [] : `"${text}" is stored ${count} times`;
  });
}

export function storedOnce({acknowledged, stored: {messages}}: Evidence) {
  const incoming = messages.filter(({direction}) => direction === 'in');
  const split = [...groupBy(incoming, ({text}) => acknowledged.messages.get(text))].filter(
    ([, theirs]) => unique(theirs.map(({conversationId}) => conversationId)).length > 1,
  );
  return [
    ...notExactlyOnce(
      [...acknowledged.messages.keys(), ...acknowledged.replies],
      messages.map(({text}) => text),
    ),
    ...split.map(([customer]) => `${customer?.name} has more than one conversation`),
  ];
}

/** Every text in the mix is unique to its recipient, but for the assistant's, which may repeat itself. */
export function nothingTwice({acknowledged, arrivals, stored: {messages}}: Evidence) {
  const customerIn = new Map(
    messages
      .filter(({direction}) => direction === 'in')
      .map(({conversationId, text}) => [conversationId, acknowledged.messages.get(text)?.name]),
  );
  const byAssistant = groupBy(
    messages.filter(({author}) => author === 'ai'),
    ({conversationId, text}) => `${customerIn.get(conversationId)} got "${text}"`,
  );
  return [...groupBy(arrivals, ({to, text}) => `${to} got "${text}"`)]
    .filter(([arrival, copies]) => copies.length > (byAssistant.get(arrival)?.length ?? 1))
    .map(([arrival, copies]) => `${arrival} ${copies.length} times`);
}

export function nothingPending({stored}: Evidence) {
  const unfinished = (
    ['messages', 'outgoingMail', 'campaignRecipients', 'campaigns'] as const
  ).flatMap(name =>
    stored[name]
      .filter(({status}) => !['sent', 'delivered', 'failed', 'skipped'].includes(status))
      .map(({id, status}) => `${name}/${id} is still ${status}`),
  );
  const unanswered = stored.conversations.filter(({aiQueue}) => aiQueue?.length);
  return [
    ...unfinished,
    ...unanswered.map(({id}) => `conversations/${id} still waits for the assistant`),
  ];
}

/** Only a reply that says its outcome is unknown may have gone either way. */
export function statusesAreTrue({arrivals, stored: {messages}}: Evidence) {
  const arrived = new Set(arrivals.map(({text}) => text));
  return messages
    .filter(({author, failure}) => author === 'agent' && failure?.reason !== 'outcome-unknown')
    .filter(({status, text}) => (status === 'failed') === arrived.has(text))
    .map(
      ({status, text}) =>
        `"${text}" is marked ${status}, but ${arrived.has(text) ? 'arrived' : 'never arrived'}`,
    );
}
