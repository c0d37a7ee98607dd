import * as commands from '@domain/campaigns/commands';
import {totalOf} from '@domain/campaigns/figures';
import {activeStatuses, type Campaign, type CampaignStatus} from '@domain/campaigns/records';
import {Refusal} from '@domain/kernel/Refusal';
import {whatsappContent} from '@domain/templates/wording';
import {toInstant} from '@domain/time/zonedTime';
import {handle, handleInSteps} from '@server/core/commands/handle';
import {queueMail} from '@server/core/mail/queueMail';
import {conversationWith} from '@server/core/messaging/conversations';
import {queueMessage} from '@server/core/messaging/queueMessage';
import type {Unit} from '@server/core/store/Unit';
import {reachesAnyone} from './audience';
import {requireSendable, takeTurnAt, takeTurnNow} from './lifecycle';
import {campaignMail} from './sending/sendByEmail';

async function requireCampaign(
  {store}: Unit,
  campaignId: string,
  ...allowed: CampaignStatus[]
): Promise<Campaign> {
  const campaign = await store.campaigns.require(campaignId);
  if (!allowed.includes(campaign.status)) {
    throw new Refusal('campaign-moved-on');
  }
  return campaign;
}

const blankCampaign = (createdAt: number) =>
  ({
    ...totalOf([]),
    status: 'draft',
    pauseReason: null,
    run: 0,
    isListed: false,
    isHeld: false,
    estimatedFinishAt: null,
    launchedByUid: null,
    startedAt: null,
    finishedAt: null,
    createdAt,
  }) as const;

function requireAhead({now}: Unit, scheduledAt: number | null) {
  if (scheduledAt !== null && scheduledAt <= now) {
    throw new Refusal('campaign-time-passed', {field: 'sendAt'});
  }
}

const save = handle(
  commands.saveCampaign,
  async (unit, {campaignId, sendAt, channelId, ...details}) => {
    const {store, workspace, now} = unit;
    const isWhatsapp = details.channel === 'whatsapp';
    const [existing, template, number] = await Promise.all([
      campaignId ? requireCampaign(unit, campaignId, 'draft') : null,
      store.templates.require(details.templateId, 'templateId'),
      isWhatsapp && channelId ? store.channels.get(channelId) : null,
      details.segmentId && store.segments.require(details.segmentId, 'segmentId'),
    ]);
    if (isWhatsapp && number?.type !== 'whatsapp') {
      throw new Refusal('whatsapp-not-connected', {field: 'channelId'});
    }
    if (template.channel !== details.channel || template.use) {
      throw new Refusal('invalid-value', {field: 'templateId'});
    }
    const scheduledAt = sendAt ? toInstant(sendAt, workspace.timeZone) : null;
    requireAhead(unit, scheduledAt);
    const {id} = store.campaigns.put(existing, {
      ...(existing ?? blankCampaign(now)),
      ...details,
      scheduledAt,
      channelId: number?.id ?? null,
    });
    return {campaignId: id};
  },
);

const launch = handleInSteps(commands.launchCampaign, async (steps, {campaignId}) => {
  const hasAudience = await reachesAnyone(
    steps,
    await steps.batch(({store}) => store.campaigns.require(campaignId)),
  );
  await steps.commit(async unit => {
    const {store, actor, now} = unit;
    const draft = await requireCampaign(unit, campaignId, 'draft');
    await requireSendable(unit, draft);
    requireAhead(unit, draft.scheduledAt);
    if (!hasAudience) {
      throw new Refusal('audience-empty');
    }
    const launched = {run: draft.run + 1, launchedByUid: actor.uid};
    if (draft.scheduledAt) {
      takeTurnAt(
        unit,
        store.campaigns.update(draft, {...launched, status: 'scheduled'}),
        draft.scheduledAt,
      );
    } else {
      takeTurnNow(
        unit,
        store.campaigns.update(draft, {...launched, status: 'sending', startedAt: now}),
      );
    }
  });
});

const pause = handle(commands.pauseCampaign, async (unit, {campaignId}) => {
  const campaign = await requireCampaign(unit, campaignId, ...activeStatuses);
  unit.store.campaigns.update(campaign, {
    status: campaign.status === 'scheduled' ? 'draft' : 'paused',
    estimatedFinishAt: null,
  });
});

const resume = handle(commands.resumeCampaign, async (unit, {campaignId}) => {
  const campaign = await requireCampaign(unit, campaignId, 'paused');
  await requireSendable(unit, campaign);
  takeTurnNow(
    unit,
    unit.store.campaigns.update(campaign, {
      status: 'sending',
      pauseReason: null,
      run: campaign.run + 1,
    }),
  );
});

const cancel = handle(commands.cancelCampaign, async (unit, {campaignId}) => {
  const campaign = await requireCampaign(unit, campaignId, ...activeStatuses);
  takeTurnNow(
    unit,
    unit.store.campaigns.update(campaign, {
      status: 'cancelled',
      pauseReason: null,
      isHeld: false,
      estimatedFinishAt: null,
      finishedAt: unit.now,
      run: campaign.run + 1,
    }),
  );
});

const remove = handle(commands.deleteCampaign, async (unit, {campaignId}) =>
  unit.store.campaigns.remove(await requireCampaign(unit, campaignId, 'draft')),
);

const sendTest = handleInSteps(commands.sendTest, ({commit, caller}, {campaignId, contactId}) =>
  commit(async unit => {
    const {store, workspace} = unit;
    const [campaign, contact] = await Promise.all([
      store.campaigns.require(campaignId),
      store.contacts.require(contactId),
    ]);
    const template = await requireSendable(unit, campaign);
    if (campaign.channelId) {
      const conversation = await conversationWith(
        unit,
        contact,
        await store.channels.require(campaign.channelId),
      );
      await queueMessage(unit, conversation, {
        content: whatsappContent(template, {workspace, contact}),
        purpose: 'marketing',
      });
    } else {
      queueMail(unit, campaignMail(unit, template, contact, caller.email));
    }
  }),
);

export const campaignCommands = [save, launch, pause, resume, cancel, remove, sendTest];
