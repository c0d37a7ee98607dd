import {campaignShareOf, lowestTier, spendFromTier} from '@domain/campaigns/pacing';
import type {Campaign} from '@domain/campaigns/records';
import type {WhatsappCredentials} from '@domain/channels/commands';
import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {credentialsId} from '@server/core/channels/channelAccess';
import {spendMailAllowance} from '@server/core/mail/queueMail';
import {readSecret} from '@server/core/secrets/storedSecrets';
import {spend} from '@server/core/store/allowances';
import type {Scope, Unit} from '@server/core/store/Unit';

/** How many messages campaigns may send in a day on this channel. */
export async function dailyLimitOf(
  scope: Scope,
  meta: WhatsappBusiness,
  {channel, channelId}: Pick<Campaign, 'channel' | 'channelId'>,
): Promise<number> {
  if (channel === 'email') {
    return campaignShareOf(scope.services.mailer?.dailyCap ?? 0);
  }
  const credentials = channelId
    ? await scope.batch(unit => readSecret<WhatsappCredentials>(unit, credentialsId(channelId)))
    : null;
  return campaignShareOf((credentials && (await meta.dailyTier(credentials))) ?? lowestTier);
}

/** Takes up to `wanted` from the daily limit. `room` is what is left, where that is known. */
export async function reserve(
  unit: Unit,
  {channel}: Campaign,
  perDay: number,
  wanted: number,
): Promise<{granted: number; room?: number}> {
  if (channel === 'email') {
    const granted = await spendMailAllowance(
      unit,
      await spend(unit, {key: 'campaign-mail', most: perDay}, wanted),
    );
    return {granted, room: granted < wanted ? 0 : undefined};
  }
  const {tierUses} = unit.store;
  const use = await tierUses.get(channel);
  const {spent, ...grant} = spendFromTier(use?.spent ?? [], perDay, wanted, unit.now);
  tierUses.put(use, {id: channel, spent});
  return grant;
}
