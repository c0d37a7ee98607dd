/** A campaign advances in short turns. Each is a job that does a little and arranges the next. */
import {dealtWith} from '@domain/campaigns/figures';
import {timeToFinish, timeToSend} from '@domain/campaigns/pacing';
import type {Campaign, PauseReason, Recipient} from '@domain/campaigns/records';
import {Refusal} from '@domain/kernel/Refusal';
import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {minutes} from '@domain/time/durations';
import {defineJob} from '@server/core/jobs/defineJob';
import type {Scope, Unit} from '@server/core/store/Unit';
import {listRecipients} from '../audience';
import {dailyLimitOf, reserve} from '../dailyLimits';
import {halt, requireSendable, takeTurnAt, takeTurnNow, turnJob, type Turn} from '../lifecycle';
import {copyFigures} from '../results';
import {sendByEmail} from './sendByEmail';
import {sendOnWhatsapp} from './sendOnWhatsapp';

const recipientsPerTurn = 120;
const skippedPerTurn = 500;
/** How soon to ask again once the daily limit is used up. Meta may raise it at any time. */
const heldFor = minutes(30);

const senders = {whatsapp: sendOnWhatsapp, email: sendByEmail};

const pauseReasons: Record<string, PauseReason> = {
  'template-not-approved': 'template-unavailable',
  'fallback-needed': 'template-unavailable',
  'channel-unavailable': 'channel-unavailable',
  'mail-not-set-up': 'mail-unavailable',
};

const firstWith = (
  {store}: Unit,
  campaignId: string,
  status: Recipient['status'],
  limit = recipientsPerTurn,
) => store.campaignRecipients.find({where: {campaignId, status}, orderBy: 'dueAt', limit});

/** Runs `work` only if the campaign is still sending under the same `run`. */
const finishTurn = (
  scope: Scope,
  {id, run}: Campaign,
  work: (unit: Unit, current: Campaign) => unknown,
) =>
  scope.batch(async unit => {
    const current = await unit.store.campaigns.get(id);
    if (current?.status === 'sending' && current.run === run) {
      await work(unit, current);
    } else if (current?.status === 'cancelled') {
      // This turn may have queued recipients after the cancellation's own turn drained the queue.
      takeTurnNow(unit, current);
    }
  });

/** Nobody is left to write to: waits for the sends that are under way, then closes the campaign. */
async function conclude(unit: Unit, campaign: Campaign) {
  const {store, now} = unit;
  const underWay = await firstWith(unit, campaign.id, 'sending');
  if (underWay.length > 0) {
    // A WhatsApp message has a timer of its own, which settles it.
    const abandoned =
      campaign.channel === 'email' ? underWay.filter(({dueAt}) => dueAt <= now) : [];
    abandoned.forEach(recipient =>
      store.campaignRecipients.update(recipient, {status: 'failed', reason: 'outcome-unknown'}),
    );
    takeTurnAt(unit, campaign, abandoned.length > 0 ? now : now + minutes(1));
    return;
  }
  const figures = await copyFigures(unit, campaign);
  if (dealtWith(figures) < figures.total) {
    // Another worker has put someone back in the queue since this one looked.
    takeTurnAt(unit, campaign, now + minutes(1));
  } else {
    store.campaigns.update(campaign, {
      status: figures.sent > 0 ? 'sent' : 'failed',
      finishedAt: now,
      estimatedFinishAt: null,
      isHeld: false,
    });
  }
}

async function sendSome(scope: Scope, meta: WhatsappBusiness, campaign: Campaign) {
  const {id, channel} = campaign;
  const startedAt = scope.services.clock();
  const [[template, waiting], perDay] = await Promise.all([
    scope.batch(unit =>
      Promise.all([requireSendable(unit, campaign), firstWith(unit, id, 'waiting')]),
    ),
    dailyLimitOf(scope, meta, campaign),
  ]);
  const due = waiting.filter(({dueAt}) => dueAt <= startedAt);
  const {granted, room} = await scope.transact(unit => reserve(unit, campaign, perDay, due.length));
  await senders[channel](scope, campaign, template, due.slice(0, granted));

  await finishTurn(scope, campaign, async (unit, current) => {
    const {store, now} = unit;
    const [next] = await firstWith(unit, id, 'waiting', 1);
    if (!next) {
      return conclude(unit, current);
    }
    const figures = await copyFigures(unit, current);
    const isHeld = granted < due.length;
    const timeLeft = timeToFinish(channel, figures.total - dealtWith(figures), {perDay, room});
    store.campaigns.update(current, {
      isHeld,
      estimatedFinishAt: Math.max(now, next.dueAt) + timeLeft,
    });
    return isHeld || next.dueAt > now
      ? takeTurnAt(unit, current, isHeld ? now + heldFor : next.dueAt)
      : takeTurnNow(unit, current, Math.max(0, startedAt + timeToSend(channel, granted) - now));
  });
}

async function skipTheRest(unit: Unit, campaign: Campaign) {
  const waiting = await firstWith(unit, campaign.id, 'waiting', skippedPerTurn);
  waiting.forEach(recipient =>
    unit.store.campaignRecipients.update(recipient, {status: 'skipped', reason: 'cancelled'}),
  );
  if (waiting.length > 0) {
    takeTurnNow(unit, campaign);
  } else {
    await copyFigures(unit, campaign);
  }
}

async function start(unit: Unit, {id, run}: Campaign) {
  const {store, now} = unit;
  const campaign = await store.campaigns.get(id);
  if (campaign?.status === 'scheduled' && campaign.run === run) {
    takeTurnNow(unit, store.campaigns.update(campaign, {status: 'sending', startedAt: now}));
  }
}

async function advance(scope: Scope, meta: WhatsappBusiness, campaign: Campaign) {
  if (campaign.status === 'scheduled') {
    await scope.batch(unit => start(unit, campaign));
  } else if (campaign.status === 'cancelled') {
    await scope.batch(unit => skipTheRest(unit, campaign));
  } else if (campaign.status === 'sending' && campaign.isListed) {
    await sendSome(scope, meta, campaign);
  } else if (campaign.status === 'sending') {
    await listRecipients(scope, campaign);
    await finishTurn(scope, campaign, (unit, current) =>
      takeTurnNow(unit, unit.store.campaigns.update(current, {isListed: true})),
    );
  }
}

export const takeTurnJob = (meta: WhatsappBusiness) =>
  defineJob<Turn>({
    kind: turnJob.kind,
    async run(scope, {campaignId, run}) {
      const campaign = await scope.batch(({store}) => store.campaigns.get(campaignId));
      if (campaign?.run !== run) {
        return;
      }
      try {
        await advance(scope, meta, campaign);
      } catch (error) {
        const reason = error instanceof Refusal ? pauseReasons[error.code] : undefined;
        if (error instanceof Refusal || scope.isLastAttempt) {
          await finishTurn(scope, campaign, (unit, current) =>
            halt(unit, current, reason ?? 'interrupted'),
          );
        }
        if (!reason) {
          throw error;
        }
      }
    },
  });
