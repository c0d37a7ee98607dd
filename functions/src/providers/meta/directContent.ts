import {z} from 'zod';
import type {Attachment, MessageContent, Publication} from '@domain/inbox/message';
import {recordId} from '@domain/kernel/fields';
import {
  ifReadable,
  providerId,
  readableItems,
  textOrEmpty,
  webAddress,
} from '../http/readableItems';
import type {WebhookEntry} from './WebhookEntry';

const linked = {url: webAddress.catch(''), title: textOrEmpty};

const attachment = z
  .object({
    ...linked,
    type: textOrEmpty,
    payload: ifReadable(
      z.object({
        ...linked,
        sticker_id: z.unknown().optional(),
        coordinates: ifReadable(z.object({lat: z.number(), long: z.number()})),
      }),
    ),
  })
  .transform(({type, url, title, payload}) => ({
    type: payload?.sticker_id ? 'sticker' : type,
    url: payload?.url || url,
    title: payload?.title || title,
    coordinates: payload?.coordinates,
  }));
type Attached = z.infer<typeof attachment>;

const flag = z.boolean().catch(false);

export const directMessage = z.object({
  mid: providerId,
  text: textOrEmpty,
  attachments: readableItems(attachment),
  quick_reply: ifReadable(z.object({payload: z.string()})),
  reply_to: ifReadable(
    z.object({
      mid: ifReadable(providerId),
      story: ifReadable(z.object({id: textOrEmpty, url: linked.url})),
    }),
  ),
  metadata: ifReadable(recordId),
  is_echo: flag,
  is_deleted: flag,
  is_unsupported: flag,
});

const fileKinds = new Map<string, Attachment['kind']>([
  ['image', 'image'],
  ['sticker', 'sticker'],
  ['audio', 'audio'],
  ['video', 'video'],
  ['file', 'document'],
]);

const publicationOf = ({type, title, url}: Attached): Publication => ({
  kind: type === 'story_mention' ? 'mention' : 'link',
  id: '',
  text: title,
  url,
});

export function contentOf(
  message: z.infer<typeof directMessage>,
  {attachmentAt}: WebhookEntry,
): MessageContent {
  // A sticker is listed once as an image and once as itself.
  const attached = [...new Map(message.attachments.map(each => [each.url || each, each])).values()];
  const files = attached.flatMap(({type, url}) => {
    const kind = fileKinds.get(type);
    return kind && url ? attachmentAt(kind, url) : [];
  });
  const pin = attached.find(({coordinates}) => coordinates);
  const shared = attached
    .filter(each => each !== pin && !fileKinds.has(each.type) && (each.url || each.title))
    .map(publicationOf);
  const story = message.reply_to?.story;
  const [about, ...moreLinks] = story
    ? [{...story, kind: 'story', text: ''} as const, ...shared]
    : shared;
  const shownCount = files.length + shared.length + (pin ? 1 : 0);
  const isUnsupported =
    message.is_unsupported ||
    shownCount < attached.length ||
    !(message.text || about || shownCount);
  return {
    text: [message.text, ...moreLinks.flatMap(({text, url}) => [text, url])]
      .filter(Boolean)
      .join('\n'),
    attachments: files.length > 0 ? files : undefined,
    place: pin?.coordinates && {
      lat: pin.coordinates.lat,
      lng: pin.coordinates.long,
      name: pin.title,
      address: '',
    },
    about,
    choiceId: message.quick_reply?.payload,
    unsupported: isUnsupported || undefined,
  };
}
