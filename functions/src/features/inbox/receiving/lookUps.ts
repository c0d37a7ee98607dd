/** What a webhook leaves out and the provider can be asked for. The message stands without it. */
import {accessTo} from '@server/core/channels/channelAccess';
import {defineJob} from '@server/core/jobs/defineJob';

export const lookUpSenderJob = defineJob<{channelId: string; contactId: string; handle: string}>({
  kind: 'inbox.lookUpSender',
  async run({batch}, {channelId, contactId, handle}) {
    const access = await batch(unit => accessTo(unit, channelId));
    const names = await access?.provider.lookUpName?.(handle, access.credentials);
    await batch(async ({store}) => {
      const contact = await store.contacts.get(contactId);
      if (names && contact && !contact.names) {
        store.contacts.update(contact, {names});
      }
    });
  },
});

export const lookUpPostJob = defineJob<{messageId: string}>({
  kind: 'inbox.lookUpPost',
  async run({batch}, {messageId}) {
    const {about, channelId} = (await batch(({store}) => store.messages.get(messageId))) ?? {};
    if (!about || !channelId) {
      return;
    }
    const access = await batch(unit => accessTo(unit, channelId));
    const post = await access?.provider.lookUpPost?.(about.id, access.credentials);
    await batch(async ({store}) => {
      const message = await store.messages.get(messageId);
      if (message?.about) {
        store.messages.update(message, {about: {...about, ...post}});
      }
    });
  },
});
