import {z} from 'zod';
import {channelIdOf, type Channel} from '@domain/channels/records';
import {phoneKey} from '@domain/contacts/phones';
import type {DeliveryReport} from '@domain/inbox/deliveryState';
import {recordId} from '@domain/kernel/fields';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {
  epochSeconds,
  ifReadable,
  providerId,
  readableItems,
  textOrEmpty,
} from '../http/readableItems';
import {cut} from '../http/wording';
import {reasonOfCode} from './errors';
import {message, phoneDigits, readMessage, senderOf, userId} from './readMessage';

const maxErrorTitleLength = 300;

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

const status = z.object({
  id: providerId,
  timestamp: epochSeconds,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: ifReadable(recordId),
  errors: readableItems(z.object({code: z.number(), title: textOrEmpty})),
});

const messagesValue = z.object({
  metadata: z.object({phone_number_id: recordId}),
  contacts: readableItems(profile),
  messages: readableItems(message),
  message_echoes: readableItems(message),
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
const messageFields = new Set(['messages', 'smb_message_echoes']);

export function readEvents(body: unknown, channel: Channel): ChannelEvent[] {
  return webhook
    .parse(body)
    .entry.flatMap(entry => entry.changes)
    .flatMap(({field, value}): ChannelEvent[] => {
      if (noticeTopics.has(field)) {
        return [{kind: 'notice', channelId: channel.id, topic: field, payload: value}];
      }
      const {data} = messagesValue.safeParse(value);
      return messageFields.has(field) && data ? readMessageEvents(data) : [];
    });
}

/** `wa_id` and `from` may hold different forms of one number. */
const toPhoneKey = (digits: string | undefined) => (digits ? phoneKey(`+${digits}`) : '');

function readMessageEvents({
  metadata,
  contacts,
  messages,
  message_echoes: typedInApp,
  statuses,
}: z.infer<typeof messagesValue>): ChannelEvent[] {
  const channelId = channelIdOf('whatsapp', metadata.phone_number_id);
  const profiles = new Map(
    contacts.flatMap(each =>
      [each.user_id, toPhoneKey(each.wa_id)].flatMap(id => (id ? [[id, each] as const] : [])),
    ),
  );

  const incoming = messages.flatMap(each => {
    const known = profiles.get(each.from_user_id ?? '') ?? profiles.get(toPhoneKey(each.from));
    const sender = senderOf(each.from_user_id ?? known?.user_id, each.from ?? known?.wa_id);
    return readMessage('message', each, channelId, {
      ...sender,
      name: known?.profile?.name || known?.profile?.username,
    });
  });
  const echoes = typedInApp.flatMap(each =>
    readMessage('echo', each, channelId, senderOf(each.to_user_id, each.to)),
  );
  const reports = statuses.map((each): ChannelEvent => ({
    kind: 'status',
    channelId,
    providerId: each.id,
    messageId: each.biz_opaque_callback_data,
    report: readDeliveryReport(each),
    channelError: getChannelError(each),
  }));
  return [...incoming, ...echoes, ...reports];
}

function readDeliveryReport({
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

function getChannelError({errors: [error]}: z.infer<typeof status>): string | undefined {
  return error && reasonOfCode(error.code) === 'channel-unavailable'
    ? `${cut(error.title, maxErrorTitleLength)} (${error.code})`
    : undefined;
}
