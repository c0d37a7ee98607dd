/** Follows what becomes of each recipient, and keeps the campaign's figures. */
import {changeInFigures, pauseReasonOf, resultOf, totalOf} from '@domain/campaigns/figures';
import {activeStatuses, tallyShards, type Campaign} from '@domain/campaigns/records';
import {days} from '@domain/time/durations';
import type {CustomerMessage} from '@server/core/Feature';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {setConsent} from '../contacts/consent';
import {halt} from './lifecycle';

/** A message later than this is taken to be about something else. */
const replyPeriod = days(7);

export async function copyFigures({store}: Unit, campaign: Campaign): Promise<Campaign> {
  return store.campaigns.update(
    campaign,
    totalOf(await store.campaignTallies.find({where: {campaignId: campaign.id}})),
  );
}

export const copyFiguresJob = defineJob<{campaignId: string}>({
  kind: 'campaigns.copyFigures',
  run: (scope, {campaignId}) =>
    scope.batch(async unit => copyFigures(unit, await unit.store.campaigns.require(campaignId))),
});

const keepTallies = react('campaignRecipients', ({before, after}, unit) => {
  const {store, now} = unit;
  const campaignId = (after ?? before)?.campaignId;
  const change = changeInFigures(before, after);
  if (campaignId && Object.values(change).some(Boolean)) {
    const shard = `${campaignId}-${now % tallyShards}`;
    store.campaignTallies.increment(shard, {...change}, {campaignId});
    // A timer, so that a whole minute's receipts are copied once.
    schedule(unit, copyFiguresJob, {campaignId}, {key: shard, at: now});
  }
});

const followMessages = react('messages', async ({before, after}, unit) => {
  if (
    !before ||
    after?.origin?.kind !== 'campaign' ||
    (before.status === after.status && before.readAt === after.readAt)
  ) {
    return;
  }
  const {store} = unit;
  const pauseReason = pauseReasonOf(after);
  const [recipient, campaign, contact] = await Promise.all([
    store.campaignRecipients.get(after.id),
    pauseReason && store.campaigns.get(after.origin.id),
    after.failure?.reason === 'opted-out' ? store.contacts.get(after.contactId) : null,
  ]);
  if (!recipient) {
    return;
  }
  store.campaignRecipients.update(recipient, resultOf(after));
  if (contact) {
    setConsent(unit, contact, 'whatsapp', false);
    store.campaignRecipients.update(recipient, {status: 'skipped'});
  }
  if (pauseReason && campaign && activeStatuses.includes(campaign.status)) {
    store.campaignRecipients.update(recipient, {status: 'waiting', reason: null, dueAt: 0});
    await halt(unit, campaign, pauseReason);
  }
});

/** Two contacts that are merged during a campaign are one person, who gets one message. */
const followMerges = react('campaignRecipients', async ({before, after}, {store}) => {
  if (!before || !after || before.contactId === after.contactId || after.status === 'skipped') {
    return;
  }
  const others = await store.campaignRecipients.find({where: {contactId: after.contactId}});
  const twin = others.find(
    ({id, campaignId, status}) =>
      campaignId === after.campaignId && id !== after.id && status !== 'skipped',
  );
  const spare = twin && [after, twin].find(({status}) => status === 'waiting');
  if (spare) {
    store.campaignRecipients.update(spare, {status: 'skipped', reason: 'duplicate'});
  }
});

export const resultReactions = [keepTallies, followMessages, followMerges];

/** A reply is the customer's next message after the campaign's. Other messages cost no read. */
export async function countReply(
  {store}: Unit,
  {conversation: {id, preview, channelType, lastMessageAt}, at}: CustomerMessage,
) {
  if (
    channelType !== 'whatsapp' ||
    preview?.author !== 'system' ||
    at - lastMessageAt > replyPeriod
  ) {
    return;
  }
  const last = await store.messages.first({where: {conversationId: id}, orderBy: '-createdAt'});
  const recipient =
    last?.origin?.kind === 'campaign' ? await store.campaignRecipients.get(last.id) : null;
  if (recipient?.status === 'sent' || recipient?.status === 'sending') {
    store.campaignRecipients.update(recipient, {hasReplied: true});
  }
}
