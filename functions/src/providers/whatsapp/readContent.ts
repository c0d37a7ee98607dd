import {z} from 'zod';
import type {MessageContent} from '@domain/inbox/message';

const tapped = z
  .object({id: z.string(), title: z.string()})
  .transform(({id, title}) => ({text: title, choiceId: id}));

/** By message type; each reads the object that is named after the type. */
const readers = new Map<string, z.ZodType<MessageContent>>([
  ['text', z.object({body: z.string()}).transform(({body}) => ({text: body}))],
  [
    'button',
    z
      .object({text: z.string(), payload: z.string().optional()})
      .transform(({text, payload}) => ({text, choiceId: payload})),
  ],
  [
    'interactive',
    z.union([
      z.object({button_reply: tapped}).transform(tap => tap.button_reply),
      z.object({list_reply: tapped}).transform(tap => tap.list_reply),
    ]),
  ],
]);

export const readContent = (message: {type: string} & Record<string, unknown>): MessageContent =>
  readers.get(message.type)?.safeParse(message[message.type]).data ?? {text: '', unsupported: true};
