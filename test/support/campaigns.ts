import {reviewAsMeta} from '@dev/providers/actAsProviders';
import {saveCampaign} from '@domain/campaigns/commands';
import {blankContact} from '@domain/contacts/records';
import {chunked} from '@domain/kernel/lists';
import {saveSegment} from '@domain/segments/commands';
import {saveTemplate, submitTemplate} from '@domain/templates/commands';

export const offer = {
  name: 'Offer',
  subject: 'For {{name}}',
  body: 'Hi {{first_name}}, the sale is on.',
  variables: [{name: 'first_name', fallback: 'there'}],
};

export async function approve({backend, business, whatsapp}, templateId) {
  await business.run(submitTemplate, {templateId, channelId: whatsapp.channel.id});
  await reviewAsMeta(backend, whatsapp, await business.get('templates', templateId), 'APPROVED');
}

export async function readyTemplate(shop, channel) {
  const {templateId} = await shop.business.run(saveTemplate, {...offer, channel});
  if (channel === 'whatsapp') {
    await approve(shop, templateId);
  }
  return templateId;
}

export const people = count =>
  Array.from({length: count}, (_, index) => ({
    names: `Person ${index}`,
    phones: [`+${51987100000 + index}`],
    emails: [`person${index}@example.com`],
  }));

/** Makes the segment "Members", with these contacts in it. */
export async function segmentOf({backend, business}, members) {
  const {segmentId} = await business.run(saveSegment, {
    name: 'Members',
    rules: [{field: 'tags', op: 'eq', value: 'member'}],
  });
  await backend.settle();
  for (const some of chunked(members, 500)) {
    await business.write(({store, now}) =>
      some.forEach(member =>
        store.contacts.create({...blankContact('manual', now), tags: ['member'], ...member}),
      ),
    );
  }
  return segmentId;
}

export async function draftCampaign(shop, channel, members, more = {}) {
  const [templateId, segmentId] = [
    await readyTemplate(shop, channel),
    await segmentOf(shop, members),
  ];
  return shop.business.run(saveCampaign, {
    name: 'Sale',
    channel,
    channelId: shop.whatsapp?.channel.id,
    templateId,
    segmentId,
    ...more,
  });
}
