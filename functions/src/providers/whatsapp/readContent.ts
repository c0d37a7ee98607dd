import {z} from 'zod';
import type {Attachment, MessageContent} from '@domain/inbox/message';
import {
  ifReadable,
  placeholder,
  providerId,
  readableItems,
  textOrEmpty,
} from '../http/readableItems';

const tapped = z
  .object({id: z.string(), title: z.string()})
  .transform(({id, title}) => ({text: title, choiceId: id}));

const media = (kind: Attachment['kind']) =>
  z
    .object({id: providerId, mime_type: textOrEmpty, caption: textOrEmpty, filename: textOrEmpty})
    .transform(file => ({
      text: file.caption,
      attachments: [
        {kind, fileId: null, source: file.id, name: file.filename, mimeType: file.mime_type},
      ],
    }));

const card = z
  .object({
    name: ifReadable(z.object({formatted_name: textOrEmpty, first_name: textOrEmpty})),
    phones: readableItems(z.object({phone: z.string()})),
  })
  .transform(({name, phones}) => ({
    name: name?.formatted_name || name?.first_name || '',
    phones: phones.map(({phone}) => phone),
  }));

const orderLine = z
  .object({product_retailer_id: z.string(), quantity: z.coerce.number()})
  .transform(item => ({sku: item.product_retailer_id, qty: item.quantity}));

/** By message type; each reads the object that is named after the type. */
const readers = new Map(
  Object.entries<z.ZodType<MessageContent>>({
    text: z.object({body: z.string()}).transform(({body}) => ({text: body})),
    image: media('image'),
    audio: media('audio'),
    video: media('video'),
    document: media('document'),
    sticker: media('sticker'),
    location: z
      .object({
        latitude: z.coerce.number(),
        longitude: z.coerce.number(),
        name: textOrEmpty,
        address: textOrEmpty,
      })
      .transform(({latitude: lat, longitude: lng, ...named}) => ({
        text: '',
        place: {lat, lng, ...named},
      })),
    contacts: readableItems(card).transform(contactCards =>
      contactCards.length > 0 ? {text: '', contactCards} : placeholder,
    ),
    order: z
      .object({text: textOrEmpty, product_items: readableItems(orderLine)})
      .transform(({text, product_items: order}) => ({text, order})),
    button: z
      .object({text: z.string(), payload: z.string().optional()})
      .transform(({text, payload}) => ({text, choiceId: payload})),
    interactive: z.union([
      z.object({button_reply: tapped}).transform(tap => tap.button_reply),
      z.object({list_reply: tapped}).transform(tap => tap.list_reply),
      z
        .object({nfm_reply: z.object({body: textOrEmpty, response_json: z.string()})})
        .transform(({nfm_reply: form}) => ({text: `${form.body}\n${form.response_json}`.trim()})),
    ]),
  }),
);

export const readContent = (message: {type: string} & Record<string, unknown>): MessageContent =>
  readers.get(message.type)?.safeParse(message[message.type]).data ?? placeholder;
