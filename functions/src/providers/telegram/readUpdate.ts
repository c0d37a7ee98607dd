import {z} from 'zod';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {
  epochSeconds,
  ifReadable,
  providerId,
  readableItems,
  textOrEmpty,
} from '../http/readableItems';
import {content, fullName, readContent} from './readContent';

/** Groups and channels fail this, so whatever happens in them is left out. */
const chat = z.object({
  id: z.number(),
  type: z.literal('private'),
  first_name: textOrEmpty,
  last_name: textOrEmpty,
});
const inChat = z.object({chat, message_id: z.number()});

const message = content.extend({
  ...inChat.shape,
  from: ifReadable(chat.omit({type: true})),
  date: epochSeconds,
  edit_date: ifReadable(epochSeconds),
  reply_to_message: ifReadable(z.object({message_id: z.number()})),
});

const keyboard = z.object({
  inline_keyboard: z.array(readableItems(z.object({text: z.string(), callback_data: z.string()}))),
});

const update = z.object({
  message: ifReadable(message),
  edited_message: ifReadable(message),
  callback_query: ifReadable(
    z.object({
      id: providerId,
      data: z.string(),
      message: inChat.extend({reply_markup: ifReadable(keyboard)}),
    }),
  ),
  message_reaction: ifReadable(
    inChat.extend({date: epochSeconds, new_reaction: readableItems(z.object({emoji: z.string()}))}),
  ),
  my_chat_member: ifReadable(
    z.object({chat, date: epochSeconds, new_chat_member: z.object({status: z.string()})}),
  ),
});

export const updateKinds = Object.keys(update.shape);

export function readUpdate(body: unknown, channelId: string): ChannelEvent[] {
  const {
    message: sent,
    edited_message: edited,
    callback_query: tap,
    message_reaction: reaction,
    my_chat_member: membership,
  } = update.safeParse(body).data ?? {};
  // A message's id is unique only within its chat.
  const subjectOf = ({chat: {id}, message_id: number}: z.infer<typeof inChat>, name?: string) => ({
    channelId,
    customer: {handle: String(id), name},
    providerId: `${id}:${number}`,
  });

  const said = sent ?? edited;
  if (said) {
    const subject = subjectOf(said, fullName(said.from ?? said.chat));
    const quotes =
      said.reply_to_message && subjectOf({...said, ...said.reply_to_message}).providerId;
    const added = {
      ...subject,
      kind: 'message',
      at: said.date,
      content: readContent(said),
      quotes,
    } as const;
    // An edit carries the whole message, so it also stands in for one that never arrived.
    return edited
      ? [
          added,
          {
            ...subject,
            kind: 'revision',
            revision: {
              action: 'edit',
              text: added.content.text,
              place: added.content.place,
              at: said.edit_date ?? said.date,
            },
          },
        ]
      : [added];
  }
  if (tap) {
    const button = tap.message.reply_markup?.inline_keyboard
      .flat()
      .find(each => each.callback_data === tap.data);
    // A tap has no time of its own; one in the future counts as now.
    return [
      {
        ...subjectOf(tap.message, fullName(tap.message.chat)),
        kind: 'message',
        providerId: `tap:${tap.id}`,
        at: Infinity,
        content: {text: button?.text ?? tap.data, choiceId: tap.data},
      },
    ];
  }
  if (reaction) {
    return [
      {
        ...subjectOf(reaction),
        kind: 'revision',
        revision: {
          action: 'react',
          emoji: reaction.new_reaction.map(({emoji}) => emoji).join(''),
          at: reaction.date,
        },
      },
    ];
  }
  return membership
    ? [
        {
          kind: 'block',
          channelId,
          customer: {handle: String(membership.chat.id)},
          isOn: membership.new_chat_member.status === 'kicked',
          at: membership.date,
        },
      ]
    : [];
}

const tapUpdate = z.object({callback_query: z.object({id: providerId})});

/** A tapped button spins until it is answered, and Telegram takes that call as the webhook's reply. */
export function answerTo(body: unknown) {
  const {data} = tapUpdate.safeParse(body);
  return data && {method: 'answerCallbackQuery', callback_query_id: data.callback_query.id};
}
