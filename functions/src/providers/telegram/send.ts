import {z} from 'zod';
import {seconds} from '@domain/time/durations';
import type {Outgoing, OutgoingFile, PartOutcome} from '@server/core/channels/ChannelProvider';
import {outcomeWithoutError, sendInParts} from '../http/sendInParts';
import {chooseLabel} from '../http/wording';
import {isBadToken, type BotAnswer, type BotApi} from './BotApi';

const captionLength = 1024;

const fileCall = ({kind, url}: OutgoingFile, more = {}) =>
  kind === 'image'
    ? {method: 'sendPhoto', body: {photo: url, ...more}}
    : {method: 'sendDocument', body: {document: url, ...more}};

/** No `parse_mode` is given, so that what an agent typed stays text. */
function callsOf({
  message: {text, choices = []},
  files,
  language,
}: Outgoing): {method: string; body: object}[] {
  const buttons = choices.length > 0 && {
    reply_markup: {
      inline_keyboard: choices.map(({id, label}) => [{text: label, callback_data: id}]),
    },
  };
  const captioned = text.length <= captionLength ? files.at(-1) : undefined;
  return [
    ...files.filter(file => file !== captioned).map(file => fileCall(file)),
    captioned
      ? fileCall(captioned, {caption: text, ...buttons})
      : {method: 'sendMessage', body: {text: text || chooseLabel[language], ...buttons}},
  ];
}

function outcomeOf(answer: BotAnswer<string>): PartOutcome {
  if (answer.kind !== 'error') {
    return outcomeWithoutError(answer);
  }
  const {error_code: code, description, parameters} = answer.error;
  if (code === 429) {
    return {
      result: 'busy',
      code,
      retryAfter: parameters?.retry_after && seconds(parameters.retry_after),
    };
  }
  return isBadToken(code)
    ? {
        result: 'failed',
        failure: {reason: 'channel-unavailable', code},
        channelError: `${description} (${code})`,
      }
    : {
        result: 'failed',
        failure: {reason: code === 403 ? 'blocked-by-customer' : 'provider-rejected', code},
      };
}

export function send(api: BotApi, outgoing: Outgoing, token: string) {
  const chatId = outgoing.conversation.recipient.handle;
  const expect = z
    .object({message_id: z.number()})
    .transform(sent => `${chatId}:${sent.message_id}`);
  return sendInParts(outgoing, callsOf(outgoing), async ({method, body}) =>
    outcomeOf(await api.call({token, method, body: {chat_id: chatId, ...body}, expect})),
  );
}
