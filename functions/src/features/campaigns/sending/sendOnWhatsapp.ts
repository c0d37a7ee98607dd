import type {Recipient} from '@domain/campaigns/records';
import type {Contact} from '@domain/contacts/records';
import {continuesAt, type Conversation} from '@domain/inbox/conversation';
import {textTooLong} from '@domain/inbox/sendingRules';
import {chunked} from '@domain/kernel/lists';
import {mostValuesPerFilter} from '@domain/kernel/query';
import {Refusal} from '@domain/kernel/Refusal';
import type {Template} from '@domain/templates/records';
import {whatsappContent} from '@domain/templates/wording';
import {latestConversation, startConversation} from '@server/core/messaging/conversations';
import {dispatch} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import type {Unit} from '@server/core/store/Unit';
import {claim, sendsAtOnce, type SendToAll} from './claim';

type FindLatest = (
  unit: Unit,
  contactId: string,
  channelId: string,
) => Promise<Conversation | null>;

interface Sending {
  template: Template;
  channelId: string;
  findLatest: FindLatest;
}

async function queueFor(
  unit: Unit,
  recipient: Recipient,
  contact: Contact,
  {template, channelId, findLatest}: Sending,
) {
  const {store, workspace, now} = unit;
  const {id, campaignId, attempts} = await store.campaignRecipients.require(recipient.id);
  const [earlier, latest, channel] = await Promise.all([
    // A claim and its message commit together, so the first claim has none to find.
    attempts > 1 ? store.messages.get(id) : null,
    findLatest(unit, contact.id, channelId),
    store.channels.require(channelId),
  ]);
  const content = whatsappContent(template, {workspace, contact});
  if (textTooLong('whatsapp', content.text)) {
    store.campaignRecipients.update(recipient, {status: 'failed', reason: 'template-problem'});
  } else if (earlier) {
    // It was refused when the campaign paused itself, so it is known not to have gone.
    await dispatch(
      unit,
      store.messages.update(earlier, {
        ...content,
        status: 'pending',
        failure: null,
        sendingSince: null,
        sendAttempts: 0,
      }),
    );
  } else {
    const conversation =
      latest && continuesAt(latest, now)
        ? latest
        : startConversation(unit, contact, channel, latest);
    await queueMessage(unit, conversation, {
      id,
      content,
      purpose: 'marketing',
      origin: {kind: 'campaign', id: campaignId},
    });
  }
}

async function sendTo(unit: Unit, recipient: Recipient, sending: Sending) {
  const contact = await claim(unit, recipient);
  try {
    await (contact && queueFor(unit, recipient, contact, sending));
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    unit.store.campaignRecipients.update(
      recipient,
      error.code === 'channel-unavailable'
        ? {status: 'waiting'}
        : {status: 'failed', reason: 'unreachable'},
    );
  }
}

/** One query finds the conversations of many recipients. */
async function lookUpTogether(
  {store}: Unit,
  channelId: string,
  recipients: Recipient[],
): Promise<FindLatest> {
  const found = await store.conversations.find({
    where: {contactId: {in: recipients.map(({contactId}) => contactId)}, channelId},
    orderBy: '-createdAt',
  });
  return async (unit, contactId) => {
    const latest = found.find(conversation => conversation.contactId === contactId);
    return latest ? unit.store.conversations.get(latest.id) : null;
  };
}

/** Each commit's messages leave one after another, and several commits work side by side. */
export const sendOnWhatsapp: SendToAll = async (scope, campaign, template, recipients) => {
  const channelId = campaign.channelId ?? '';
  for (const wave of chunked(recipients, mostValuesPerFilter)) {
    const lookedUp = await scope.batch(unit => lookUpTogether(unit, channelId, wave));
    const lanes = chunked(wave, Math.ceil(wave.length / sendsAtOnce)).map(lane => {
      let attempts = 0;
      return scope.batch(unit => {
        // A conflict may mean that a customer has just started a conversation that the lookup lacks.
        const findLatest = attempts++ === 0 ? lookedUp : latestConversation;
        return Promise.all(
          lane.map(recipient => sendTo(unit, recipient, {template, channelId, findLatest})),
        );
      });
    });
    await Promise.all(lanes);
  }
};
