import {z} from 'zod';
import {channelIdOf, type Channel} from '@domain/channels/records';
import type {DeliveryReport} from '@domain/inbox/deliveryState';
import {recordId} from '@domain/kernel/fields';
import {seconds} from '@domain/time/durations';
import type {ChannelEvent} from '@server/core/channels/ChannelProvider';
import {readableItems} from '../http/readableItems';
import {reasonOfCode} from './errors';
import {readContent} from './readContent';

const ifReadable = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

const providerId = z.string().min(1).max(512);
const timestamp = z.coerce.number().int().positive().transform(seconds);
const phoneDigits = ifReadable(z.string().regex(/^\d{5,15}$/));
const userId = ifReadable(z.string().min(1).max(160));

const profile = z.object({
  wa_id: phoneDigits,
  user_id: userId,
  profile: ifReadable(
    z.object({
      name: ifReadable(z.string().trim().max(256)),
      username: ifReadable(z.string().max(256)),
    }),
  ),
});

const message = z.looseObject({
  id: providerId,
  timestamp,
  type: z.string().catch('unknown'),
  from: phoneDigits,
  from_user_id: userId,
});

const status = z.object({
  id: providerId,
  timestamp,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: ifReadable(recordId),
  errors: readableItems(z.object({code: z.number()})),
});

const messagesValue = z.object({
  metadata: z.object({phone_number_id: recordId}),
  contacts: readableItems(profile),
  messages: readableItems(message),
  statuses: readableItems(status),
});

const webhook = z
  .object({
    entry: readableItems(
      z.object({changes: readableItems(z.object({field: z.string(), value: z.unknown()}))}),
    ),
  })
  .catch({entry: []});

const noticeTopics = new Set([
  'message_template_status_update',
  'template_category_update',
  'user_preferences',
]);
const silentTypes = new Set(['request_welcome', 'reaction', 'system']);

export function readEvents(body: unknown, channel: Channel): ChannelEvent[] {
  return webhook
    .parse(body)
    .entry.flatMap(entry => entry.changes)
    .flatMap(({field, value}): ChannelEvent[] => {
      if (noticeTopics.has(field)) {
        return [{kind: 'notice', channelId: channel.id, topic: field, payload: value}];
      }
      const {data} = messagesValue.safeParse(value);
      return field === 'messages' && data ? eventsOf(data) : [];
    });
}

function eventsOf({
  metadata,
  contacts,
  messages,
  statuses,
}: z.infer<typeof messagesValue>): ChannelEvent[] {
  const channelId = channelIdOf('whatsapp', metadata.phone_number_id);
  const profiles = new Map(
    contacts.flatMap(each =>
      [each.user_id, each.wa_id].flatMap(id => (id ? [[id, each] as const] : [])),
    ),
  );

  const incoming = messages.flatMap((each): ChannelEvent[] => {
    const known = profiles.get(each.from_user_id ?? '') ?? profiles.get(each.from ?? '');
    const handle = each.from_user_id ?? known?.user_id;
    const digits = each.from ?? known?.wa_id;
    if (silentTypes.has(each.type) || !(handle || digits)) {
      return [];
    }
    const sender = {
      handle,
      phone: digits && `+${digits}`,
      name: known?.profile?.name || known?.profile?.username,
    };
    return [
      {
        kind: 'message',
        channelId,
        providerId: each.id,
        at: each.timestamp,
        sender,
        content: readContent(each),
      },
    ];
  });
  const reports = statuses.map((each): ChannelEvent => ({
    kind: 'status',
    channelId,
    providerId: each.id,
    messageId: each.biz_opaque_callback_data,
    report: reportOf(each),
  }));
  return [...incoming, ...reports];
}

function reportOf({
  status: state,
  timestamp: at,
  errors: [error],
}: z.infer<typeof status>): DeliveryReport {
  if (state === 'failed') {
    return {
      status: 'failed',
      failure: error
        ? {reason: reasonOfCode(error.code), code: error.code}
        : {reason: 'provider-rejected', code: null},
    };
  }
  return {status: state === 'played' ? 'read' : state, at};
}
