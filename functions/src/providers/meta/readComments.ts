import {z} from 'zod';
import {channelIdOf} from '@domain/channels/records';
import type {MessageContent} from '@domain/inbox/message';
import {seconds} from '@domain/time/durations';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {
  epochSeconds,
  ifReadable,
  providerId,
  readableItems,
  textOrEmpty,
  webAddress,
} from '../http/readableItems';
import type {WebhookEntry} from './WebhookEntry';

const author = ifReadable(z.object({id: providerId, name: textOrEmpty, username: textOrEmpty}));

const facebookComment = z.object({
  item: z.literal('comment'),
  verb: z.enum(['add', 'edited', 'remove']),
  comment_id: providerId,
  post_id: providerId,
  parent_id: ifReadable(providerId),
  message: textOrEmpty,
  from: author,
  created_time: ifReadable(epochSeconds),
  photo: ifReadable(webAddress),
  video: ifReadable(webAddress),
});
type CommentChange = Omit<z.infer<typeof facebookComment>, 'item'>;

const instagramComment = z
  .object({
    id: providerId,
    text: textOrEmpty,
    parent_id: ifReadable(providerId),
    media: z.object({id: providerId}),
    from: author,
  })
  .transform(({id, text, media, ...rest}): CommentChange => ({
    ...rest,
    verb: 'add',
    comment_id: id,
    post_id: media.id,
    message: text,
  }));

const changes = readableItems(
  z.union([
    z.object({field: z.literal('feed'), value: facebookComment}),
    z.object({field: z.enum(['comments', 'live_comments']), value: instagramComment}),
  ]),
);

export const readComments = (items: unknown[], entry: WebhookEntry): ChannelEvent[] =>
  changes.parse(items).flatMap(({value}) => eventsOf(value, entry));

function contentOf(
  {message: text, photo, video}: CommentChange,
  {attachmentAt}: WebhookEntry,
): MessageContent {
  const url = video ?? photo;
  return url
    ? {text, attachments: [attachmentAt(video ? 'video' : 'image', url)]}
    : {text, unsupported: !text || undefined};
}

function eventsOf(change: CommentChange, entry: WebhookEntry): ChannelEvent[] {
  const {verb, comment_id: id, post_id: postId, parent_id: parentId = postId, from} = change;
  const changedAt = seconds(entry.time);
  const subject = {
    channelId: channelIdOf('social_comments', entry.accountId),
    providerId: id,
    // Facebook withholds some authors; their comment still needs an answer.
    customer: {handle: from?.id ?? id, name: from?.name || from?.username},
  };
  if (verb === 'remove') {
    return [{...subject, kind: 'revision', revision: {action: 'unsend', at: changedAt}}];
  }
  const isOurs = from?.id === entry.accountId;
  const isTopLevel = parentId === postId;
  if (isOurs && isTopLevel) {
    return [];
  }
  const content = contentOf(change, entry);
  const said = {
    ...subject,
    at: change.created_time ?? changedAt,
    comment: {id, threadId: isTopLevel ? id : parentId, network: entry.network},
  };
  const added: ChannelEvent = isOurs
    ? {...said, kind: 'echo', content}
    : {
        ...said,
        kind: 'message',
        content: {...content, about: {kind: 'post', id: postId, text: '', url: ''}},
      };
  // An edit carries the whole comment, so it also stands in for one that never arrived.
  return verb === 'add'
    ? [added]
    : [
        added,
        {
          ...subject,
          kind: 'revision',
          revision: {action: 'edit', text: content.text, at: changedAt},
        },
      ];
}
