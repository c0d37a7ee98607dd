import {photo, voiceMessage, type Line} from '@dev/customers/Line';
import {rosa} from '@test/support/customers';
import {recordedWebhooks} from '@test/support/recordedWebhooks';

const onMessenger = line => [
  line.event(rosa.id, {message_edit: {mid: 'm_1', text: 'Edited', num_edit: 1}}),
  line.event(rosa.id, {reaction: {mid: 'm_1', action: 'react', emoji: '👍'}}),
  line.event(rosa.id, {postback: {title: 'Start', payload: 'start'}}),
  line.event(rosa.id, {read: {watermark: 1_800_000_000_000}}),
];

/** Kinds of event that no recorded case has. */
const rarer = {
  whatsapp: line => [
    line.contentFrom(rosa, {
      type: 'edit',
      edit: {original_message_id: 'wamid.1', message: {type: 'text', text: {body: 'Edited'}}},
    }),
    line.contentFrom(rosa, {type: 'system', system: {wa_id: '51987000999', user_id: 'PE.999'}}),
    line.contentFrom(rosa, {
      type: 'text',
      text: {body: 'Hi'},
      referral: {source_id: '1', headline: 'Sale', source_url: 'https://example.com/ad'},
    }),
    line.change(
      {
        user_preferences: [
          {wa_id: rosa.id, user_id: `PE.${rosa.id}`, category: 'marketing_messages', value: 'stop'},
        ],
      },
      'user_preferences',
    ),
    line.change(
      {event: 'REJECTED', reason: 'INVALID_FORMAT', message_template_id: '77'},
      'message_template_status_update',
    ),
  ],
  messenger: onMessenger,
  instagram: onMessenger,
  telegram: line => [
    line.update(rosa, {
      venue: {location: {latitude: -12.1, longitude: -77}, title: 'Shop', address: 'Lima'},
    }),
    line.update(rosa, {contact: {phone_number: '+51987000999', first_name: 'Ana'}}),
  ],
};

/** Valid webhooks of every kind that the line's channel gets. */
export const webhookSamples = (line: Line): object[] => [
  line.messageFrom(rosa, 'Hello'),
  line.messageFrom(rosa, {id: 'survey:5', label: 'Excellent'}),
  line.messageFrom(rosa, {id: 'booking:confirm:abc:1', label: 'Confirm'}),
  line.fileFrom(rosa, photo),
  line.fileFrom(rosa, voiceMessage),
  ...(rarer[line.channel.type]?.(line) ?? []),
  ...recordedWebhooks
    .filter(({channel}) => channel === line.channel.type)
    .flatMap(({deliveries}) => deliveries),
];

let renamings = 0;

/** The same webhook about other messages, so that it is not skipped as a repeat. */
export function withNewIds(body: object): object {
  renamings += 1;
  return JSON.parse(JSON.stringify(body), function (key, value) {
    const namesMessage =
      /^(mid|comment_id|(original_)?message_id)$/.test(key) ||
      (key === 'id' && ['timestamp', 'text', 'data'].some(other => other in this));
    if (!namesMessage) {
      return value;
    }
    return typeof value === 'number' ? value + renamings * 1e10 : `${value}${renamings}`;
  });
}
