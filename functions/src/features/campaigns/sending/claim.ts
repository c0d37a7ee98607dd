import {exclusionOf} from '@domain/campaigns/audience';
import type {Campaign, Recipient} from '@domain/campaigns/records';
import type {Contact} from '@domain/contacts/records';
import type {Template} from '@domain/templates/records';
import {minutes} from '@domain/time/durations';
import type {Scope, Unit} from '@server/core/store/Unit';

/** No call to a provider lasts this long. */
const longestSend = minutes(3);

export const sendsAtOnce = 6;

export type SendToAll = (
  scope: Scope,
  campaign: Campaign,
  template: Template,
  recipients: Recipient[],
) => Promise<void>;

/**
 * Marks a recipient as being sent to, and gives their contact as it is now. Null when someone else
 * has, or when they may no longer be written to. Of two workers that try, one commit conflicts.
 */
export async function claim(
  {store, now}: Unit,
  {id, campaignId, contactId}: Recipient,
): Promise<Contact | null> {
  const [campaign, recipient] = await Promise.all([
    store.campaigns.get(campaignId),
    store.campaignRecipients.get(id),
    store.contacts.get(contactId),
  ]);
  if (campaign?.status !== 'sending' || recipient?.status !== 'waiting' || recipient.dueAt > now) {
    return null;
  }
  const contact = await store.contacts.get(recipient.contactId);
  const reason = exclusionOf(campaign.channel, contact);
  store.campaignRecipients.update(
    recipient,
    reason
      ? {status: 'skipped', reason}
      : {status: 'sending', attempts: recipient.attempts + 1, dueAt: now + longestSend},
  );
  return reason ? null : contact;
}
