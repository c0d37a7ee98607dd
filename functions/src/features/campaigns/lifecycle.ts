import type {Campaign, PauseReason} from '@domain/campaigns/records';
import {Refusal} from '@domain/kernel/Refusal';
import {canSendOn, type Template} from '@domain/templates/records';
import {lackingFallback} from '@domain/templates/wording';
import {enqueue, schedule, type JobName} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';

export interface Turn {
  campaignId: string;
  run: number;
}

export const turnJob: JobName<Turn> = {kind: 'campaigns.takeTurn'};

export const takeTurnNow = (unit: Unit, {id, run}: Campaign, delay = 0) =>
  enqueue(unit, turnJob, {campaignId: id, run}, {delay});

export const takeTurnAt = (unit: Unit, {id, run}: Campaign, at: number) =>
  schedule(unit, turnJob, {campaignId: id, run}, {key: id, at});

/** The campaign's template, when everything that it needs to be sent is in order. */
export async function requireSendable(
  {store, services}: Unit,
  {templateId, channelId}: Campaign,
): Promise<Template> {
  const [template, channel] = await Promise.all([
    store.templates.get(templateId),
    channelId ? store.channels.get(channelId) : null,
  ]);
  if (!template || !canSendOn(template, channelId)) {
    throw new Refusal('template-not-approved');
  }
  const lacking = lackingFallback(template);
  if (lacking) {
    throw new Refusal('fallback-needed', {values: {name: lacking.name}});
  }
  if (channelId && channel?.status !== 'connected') {
    throw new Refusal('channel-unavailable');
  }
  if (!channelId && !services.mailer) {
    throw new Refusal('mail-not-set-up');
  }
  return template;
}

/** Stops a campaign that cannot go on by itself, and tells those who can mend the cause. */
export async function halt(
  unit: Unit,
  campaign: Campaign,
  pauseReason: PauseReason,
): Promise<void> {
  if (campaign.status !== 'sending') {
    return;
  }
  unit.store.campaigns.update(campaign, {status: 'paused', pauseReason, estimatedFinishAt: null});
  const news = {
    topic: 'admin',
    kind: 'campaignPaused',
    values: {name: campaign.name},
    link: `/campaigns/${campaign.id}`,
  } as const;
  await notifyAllWho(unit, 'campaigns.send', news);
  await notifyAllWho(unit, 'admin.channels', news);
}
