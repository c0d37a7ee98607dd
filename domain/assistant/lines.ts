/** Messages as a model is shown them. */
import {previewOf, type Message} from '../inbox/message';
import {longestLine, type Line} from './commands';

function textOf(message: Message): string {
  const {text, attachments = [], order = []} = message;
  const {kind} = previewOf(message);
  const transcripts = attachments.flatMap(({transcript}) => transcript ?? []);
  return [
    kind !== 'text' && transcripts.length === 0 && `[${kind}]`,
    text,
    ...transcripts,
    ...order.map(({qty, sku}) => `${qty} × ${sku}`),
  ]
    .filter(Boolean)
    .join('\n')
    .slice(0, longestLine);
}

export const linesOf = (messages: readonly Message[]): Line[] =>
  messages
    .filter(({deletedAt, status}) => !deletedAt && status !== 'failed')
    .map(message => ({
      from: message.direction === 'in' ? 'customer' : 'business',
      text: textOf(message),
    }));

export const customerTexts = (lines: readonly Line[]) =>
  lines.filter(({from}) => from === 'customer').map(({text}) => text);
