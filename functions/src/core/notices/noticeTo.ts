import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import {continuesAt} from '@domain/inbox/conversation';
import type {FailureReason, Message, MessageContent} from '@domain/inbox/message';
import {conversationWith} from '../messaging/conversations';
import {obstacleTo} from '../messaging/deliver';
import {queueMessage} from '../messaging/queueMessage';
import type {Unit} from '../store/Unit';

interface Notice {
  content: MessageContent;
  origin: Message['origin'];
  /** `marketing` also needs the customer not to have opted out. */
  purpose?: 'notice' | 'marketing';
  /** Otherwise any private channel that the customer has written on will do. */
  onlyWhatsapp?: boolean;
  /** The approved template that says the same, for when no reply window is open. */
  whenShut(channel: Channel): Promise<MessageContent | null>;
}

export type NoticeResult =
  {message: Message; reason?: never} | {message?: never; reason: FailureReason};

const conversationsTried = 5;

/** Tells a customer something that they did not just ask about, or says why it cannot be done. */
export async function noticeTo(
  unit: Unit,
  contact: Contact,
  {content, origin, purpose = 'notice', onlyWhatsapp, whenShut}: Notice,
): Promise<NoticeResult> {
  const {store, now} = unit;
  const recent = await store.conversations.find({
    where: {contactId: contact.id},
    orderBy: '-lastMessageAt',
    limit: conversationsTried,
  });
  for (const conversation of recent.filter(
    ({channelType}) => !onlyWhatsapp || channelType === 'whatsapp',
  )) {
    if (!(await obstacleTo(unit, conversation, {purpose}))) {
      const current = continuesAt(conversation, now)
        ? conversation
        : await conversationWith(
            unit,
            contact,
            await store.channels.require(conversation.channelId),
          );
      return {message: await queueMessage(unit, current, {content, origin, purpose})};
    }
  }

  if (contact.phones.length === 0 && !contact.handles.whatsapp) {
    return {reason: 'unreachable'};
  }
  if (purpose === 'marketing' && contact.optOuts.includes('whatsapp')) {
    return {reason: 'opted-out'};
  }
  const numbers = (await store.channels.find({where: {type: 'whatsapp'}})).filter(
    ({status}) => status === 'connected',
  );
  const channel =
    numbers.find(({id}) => recent.some(({channelId}) => channelId === id)) ?? numbers[0];
  const templated = channel && (await whenShut(channel));
  if (!templated) {
    return {reason: channel ? 'window-shut' : 'channel-unavailable'};
  }
  const conversation = await conversationWith(unit, contact, channel);
  const reason = await obstacleTo(unit, conversation, {purpose, template: templated.template});
  return reason
    ? {reason}
    : {
        message: await queueMessage(unit, conversation, {
          content: {...templated, choices: content.choices},
          origin,
          purpose,
        }),
      };
}
