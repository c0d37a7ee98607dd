/** Sending on Messenger and Instagram Direct, which share one format and one set of errors. */
import {z} from 'zod';
import type {MetaCredentials} from '@domain/channels/commands';
import type {FailureReason} from '@domain/inbox/message';
import type {Outgoing, SendOutcome} from '@server/core/channels/ChannelProvider';
import {sendInParts} from '../http/sendInParts';
import {chooseLabel, cut} from '../http/wording';
import {isLostAccess, isPassing, type GraphApi, type GraphError} from './GraphApi';
import {sendOutcomeOf} from './sendOutcome';

const mostQuickReplies = 13;
const quickReplyLength = 20;
const windowShutSubcodes = [2018278, 2534022];
const personUnavailableCode = 551;

const sendResponse = z.object({message_id: z.string()}).transform(sent => sent.message_id);

export function reasonOfError(error: GraphError): FailureReason {
  if (isPassing(error)) {
    return 'provider-busy';
  }
  if (windowShutSubcodes.includes(error.error_subcode ?? 0)) {
    return 'window-shut';
  }
  if (error.code === personUnavailableCode) {
    return 'unreachable';
  }
  return isLostAccess(error.code) ? 'channel-unavailable' : 'provider-rejected';
}

/** A file takes no caption, so files go first and the words, with any choices, last. */
function partsOf({message: {text, choices = []}, files, language}: Outgoing): object[] {
  const media = files.map(({kind, url}) => ({
    attachment: {type: kind === 'image' ? 'image' : 'file', payload: {url}},
  }));
  const quickReplies = choices.slice(0, mostQuickReplies).map(({id, label}) => ({
    content_type: 'text',
    title: cut(label, quickReplyLength),
    payload: id,
  }));
  if (quickReplies.length > 0) {
    return [...media, {text: text || chooseLabel[language], quick_replies: quickReplies}];
  }
  return text ? [...media, {text}] : media;
}

/** `frame` makes the request for one part, in the way that the product wants it addressed. */
export function sendDirect(
  graph: GraphApi,
  outgoing: Outgoing,
  {accessToken: token}: MetaCredentials,
  frame: (part: object, isLast: boolean) => object,
): Promise<SendOutcome> {
  const bodies = partsOf(outgoing).map((part, index, parts) =>
    frame(part, index === parts.length - 1),
  );
  return sendInParts(outgoing, bodies, async body =>
    sendOutcomeOf(
      await graph.call({
        path: `${outgoing.channel.externalId}/messages`,
        token,
        body,
        expect: sendResponse,
      }),
      reasonOfError,
    ),
  );
}
