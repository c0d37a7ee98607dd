import * as commands from '@domain/contacts/commands';
import {Refusal} from '@domain/kernel/Refusal';
import {handle} from '@server/core/commands/handle';
import {conversationWith, latestConversation} from '@server/core/messaging/conversations';
import {setConsent} from './consent';
import {deleteContact} from './deleteContact';
import {mergeContacts} from './mergeContacts';
import {saveContact} from './saveContact';

export const contactCommands = [
  handle(commands.saveContact, async (unit, input) => ({
    contactId: (await saveContact(unit, input)).id,
  })),

  handle(commands.deleteContact, (unit, {contactId}) => deleteContact(unit, contactId)),

  handle(commands.mergeContacts, mergeContacts),

  handle(commands.setMarketingConsent, async (unit, {contactId, channel, isAllowed}) =>
    setConsent(unit, await unit.store.contacts.require(contactId), channel, isAllowed),
  ),

  handle(commands.openConversation, async (unit, {contactId, channelId}) => {
    const {contacts, channels} = unit.store;
    const [contact, channel] = await Promise.all([
      contacts.require(contactId),
      channels.require(channelId),
    ]);
    const canWriteFirst =
      channel.type === 'whatsapp' && (contact.phones.length > 0 || contact.handles.whatsapp);
    const conversation = await (canWriteFirst
      ? conversationWith(unit, contact, channel)
      : latestConversation(unit, contactId, channelId));
    if (!conversation) {
      throw new Refusal('unreachable');
    }
    return {conversationId: conversation.id};
  }),
];
