import {z} from 'zod';
import {filePurposes, megabytes} from '@domain/files/records';
import type {Attachment, MessageContent} from '@domain/inbox/message';
import {ifReadable, readableItems, textOrEmpty} from '../http/readableItems';

const file = z.object({
  file_id: z.string(),
  file_name: textOrEmpty,
  mime_type: textOrEmpty,
  file_size: z.number().catch(0),
});
const point = z.object({latitude: z.number(), longitude: z.number()});

export const content = z.object({
  text: textOrEmpty,
  caption: textOrEmpty,
  photo: readableItems(file.extend({width: z.number().catch(0)})),
  sticker: ifReadable(
    file.extend({
      emoji: textOrEmpty,
      is_animated: z.boolean().catch(false),
      is_video: z.boolean().catch(false),
      thumbnail: ifReadable(file),
    }),
  ),
  voice: ifReadable(file),
  audio: ifReadable(file),
  video: ifReadable(file),
  video_note: ifReadable(file),
  animation: ifReadable(file),
  document: ifReadable(file),
  location: ifReadable(point),
  venue: ifReadable(z.object({location: point, title: textOrEmpty, address: textOrEmpty})),
  contact: ifReadable(
    z.object({phone_number: z.string(), first_name: textOrEmpty, last_name: textOrEmpty}),
  ),
});
type Content = z.infer<typeof content>;

export const fullName = (person: {first_name: string; last_name: string}) =>
  `${person.first_name} ${person.last_name}`.trim();

function attachmentsOf({
  photo,
  sticker,
  voice,
  audio,
  video,
  video_note: note,
  animation,
  document,
}: Content): Attachment[] {
  const candidates: [z.infer<typeof file> | undefined, Attachment['kind'], usualType: string][] = [
    // The sizes of one picture.
    [photo.toSorted((a, b) => a.width - b.width).at(-1), 'image', 'image/jpeg'],
    [
      ((sticker?.is_animated || sticker?.is_video) && sticker.thumbnail) || sticker,
      'sticker',
      'image/webp',
    ],
    [voice, 'audio', 'audio/ogg'],
    [audio, 'audio', 'audio/mpeg'],
    // An animation is also listed as a document.
    [video ?? note ?? animation, 'video', 'video/mp4'],
    [document, 'document', ''],
  ];
  return candidates
    .flatMap(([found, kind, usualType]): Attachment | [] =>
      found
        ? {
            kind,
            fileId: null,
            source: found.file_id,
            name: found.file_name,
            mimeType: found.mime_type || usualType,
            problem:
              found.file_size > megabytes(filePurposes.received.mostMegabytes)
                ? 'too-large'
                : undefined,
          }
        : [],
    )
    .slice(0, 1);
}

export function readContent(message: Content): MessageContent {
  const {venue, contact} = message;
  const text = message.text || message.caption;
  const attachments = attachmentsOf(message);
  const location = venue?.location ?? message.location;
  if (attachments.length > 0) {
    return {text, attachments};
  }
  if (location) {
    return {
      text,
      place: {
        lat: location.latitude,
        lng: location.longitude,
        name: venue?.title ?? '',
        address: venue?.address ?? '',
      },
    };
  }
  if (contact) {
    return {text, contactCards: [{name: fullName(contact), phones: [contact.phone_number]}]};
  }
  return message.text ? {text} : {text, unsupported: true};
}
