import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import {providerOf} from '@server/core/channels/channelAccess';
import type {Said} from '@server/core/channels/ChannelEvent';
import {enqueue} from '@server/core/jobs/defineJob';
import {latestConversation, startConversation} from '@server/core/messaging/conversations';
import type {Unit} from '@server/core/store/Unit';
import {createContact, learnFromSender} from './contactOfSender';
import {lookUpSenderJob} from './lookUps';

/** The contact and the latest conversation that a message belongs with, made if there are none. */
export async function threadOf(
  unit: Unit,
  channel: Channel,
  known: Contact | undefined,
  {customer, comment, content}: Said,
) {
  const postId = comment && content.about?.id;
  const contact = known
    ? learnFromSender(unit, known, channel.type, customer)
    : await createContact(unit, channel.type, customer);
  const latest = known && (await latestConversation(unit, contact.id, channel.id, postId));
  if (
    !latest &&
    !contact.names &&
    customer.handle &&
    providerOf(unit.services, channel.type).lookUpName
  ) {
    enqueue(unit, lookUpSenderJob, {
      channelId: channel.id,
      contactId: contact.id,
      handle: customer.handle,
    });
  }
  return {contact, latest: latest ?? startConversation(unit, contact, channel, null, postId)};
}
