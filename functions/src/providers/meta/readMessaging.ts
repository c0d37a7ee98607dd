/** The events of Messenger and Instagram Direct, which share one format. */
import {z} from 'zod';
import {channelIdOf} from '@domain/channels/records';
import type {Revision} from '@domain/inbox/revisions';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {ifReadable, providerId, readableItems, textOrEmpty} from '../http/readableItems';
import {contentOf, directMessage} from './directContent';
import type {WebhookEntry} from './WebhookEntry';

const party = z.object({id: z.string().min(1).max(64)});
const receipt = ifReadable(
  z.object({watermark: ifReadable(z.number()), mid: ifReadable(providerId)}),
);

const event = z.object({
  sender: party,
  recipient: party,
  timestamp: ifReadable(z.coerce.number().int().positive()),
  message: ifReadable(directMessage),
  message_edit: ifReadable(
    z.object({mid: providerId, text: z.string(), num_edit: z.coerce.number().catch(0)}),
  ),
  reaction: ifReadable(
    z.object({mid: providerId, action: z.string(), emoji: z.string().catch('❤️')}),
  ),
  postback: ifReadable(
    z.object({mid: ifReadable(providerId), title: textOrEmpty, payload: textOrEmpty}),
  ),
  delivery: receipt,
  read: receipt,
});
const events = readableItems(event);

export const readMessaging = (items: unknown[], entry: WebhookEntry): ChannelEvent[] =>
  events.parse(items).flatMap(item => readEvent(item, entry) ?? []);

function readEvent(
  {
    sender,
    recipient,
    timestamp,
    message,
    message_edit: edit,
    reaction,
    postback,
    delivery,
    read,
  }: z.infer<typeof event>,
  entry: WebhookEntry,
): ChannelEvent | null {
  const at = timestamp ?? entry.time;
  const isOurs = message?.is_echo || sender.id === entry.accountId;
  const channelId = channelIdOf(
    entry.network === 'facebook' ? 'messenger' : 'instagram',
    entry.accountId,
  );
  const about = {channelId, customer: {handle: isOurs ? recipient.id : sender.id}};
  const revised = (mid: string, revision: Revision): ChannelEvent => ({
    ...about,
    kind: 'revision',
    providerId: mid,
    revision,
  });

  if (message) {
    const said = {
      ...about,
      at,
      providerId: message.mid,
      quotes: message.reply_to?.mid,
      content: contentOf(message, entry),
    };
    if (message.is_deleted) {
      return revised(message.mid, {action: 'unsend', at});
    }
    return isOurs
      ? {...said, kind: 'echo', messageId: message.metadata}
      : {...said, kind: 'message'};
  }
  if (edit) {
    // The count orders edits that carry one timestamp.
    return revised(edit.mid, {action: 'edit', text: edit.text, at: at + edit.num_edit});
  }
  if (isOurs) {
    return null;
  }
  if (reaction) {
    return revised(reaction.mid, {
      action: 'react',
      emoji: reaction.action === 'react' ? reaction.emoji : '',
      at,
    });
  }
  if (postback) {
    return {
      ...about,
      kind: 'message',
      at,
      providerId: postback.mid ?? `postback:${sender.id}:${at}`,
      content: {text: postback.title || postback.payload, choiceId: postback.payload},
    };
  }
  if (read?.mid) {
    return {kind: 'status', channelId, providerId: read.mid, report: {status: 'read', at}};
  }
  const upTo = (read ?? delivery)?.watermark;
  return upTo ? {...about, kind: 'watermark', status: read ? 'read' : 'delivered', upTo} : null;
}
