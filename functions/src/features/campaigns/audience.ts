import {audienceSieve} from '@domain/campaigns/audience';
import type {Campaign} from '@domain/campaigns/records';
import {contactLabel} from '@domain/contacts/records';
import {stableId} from '@server/core/store/stableId';
import type {Scope} from '@server/core/store/Unit';
import {membersOf} from '../segments/membersOf';

type Audience = Pick<Campaign, 'channel' | 'segmentId'>;

/** Nearly always, one of the first few can be written to. */
const glanceSize = 40;

/** Yields the audience in pages, each contact with the reason for its exclusion, if any. */
async function* readAudiencePages(scope: Scope, {channel, segmentId}: Audience, pageSize?: number) {
  const getExclusion = audienceSieve(channel);
  const segment = segmentId
    ? await scope.batch(({store}) => store.segments.require(segmentId, 'segmentId'))
    : null;
  // An unsettled segment is filtered from a full scan, where small pages only add round trips.
  const needsFullScan = segment !== null && !segment.isSettled;
  for await (const contacts of membersOf(scope, segment, needsFullScan ? undefined : pageSize)) {
    yield contacts.map(contact => ({contact, exclusion: getExclusion(contact)}));
  }
}

export async function countAudience(scope: Scope, audience: Audience) {
  const counts = {recipients: 0, 'no-address': 0, 'opted-out': 0, duplicate: 0};
  for await (const page of readAudiencePages(scope, audience)) {
    page.forEach(({exclusion}) => (counts[exclusion ?? 'recipients'] += 1));
  }
  const {recipients, ...leftOut} = counts;
  return {recipients, leftOut};
}

export async function reachesAnyone(scope: Scope, audience: Audience): Promise<boolean> {
  for await (const page of readAudiencePages(scope, audience, glanceSize)) {
    if (page.some(({exclusion}) => !exclusion)) {
      return true;
    }
  }
  return false;
}

/** Writes down everyone in the segment, those left out too. A second run adds only what is missing. */
export async function listRecipients(scope: Scope, campaign: Campaign): Promise<void> {
  for await (const page of readAudiencePages(scope, campaign)) {
    let attempts = 0;
    await scope.batch(({store: {campaignRecipients}}) => {
      // They are looked for only after a conflict has shown that some are there.
      const mayBeListed = attempts++ > 0;
      return Promise.all(
        page.map(async ({contact, exclusion}) => {
          const id = stableId(campaign.id, contact.id);
          if (!(mayBeListed && (await campaignRecipients.get(id)))) {
            campaignRecipients.create({
              id,
              campaignId: campaign.id,
              contactId: contact.id,
              contactName: contactLabel(contact),
              status: exclusion ? 'skipped' : 'waiting',
              reason: exclusion,
              isDelivered: false,
              isOpened: false,
              hasReplied: false,
              attempts: 0,
              dueAt: 0,
            });
          }
        }),
      );
    });
  }
}
