import isEqual from 'fast-deep-equal';
import type {Deal} from '@domain/deals/records';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {askForJson} from '@server/core/ai/askModel';
import type {Feature} from '@server/core/Feature';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {spend} from '@server/core/store/allowances';
import {automatic, react, type Unit} from '@server/core/store/Unit';
import {scoringTurns, verdict} from './prompt';

const quietTime = minutes(1);
/** The rest of the daily cap is kept for answering customers. */
const shareOfCap = 0.5;

const scoreLeadJob = defineJob<{contactId: string}>({
  kind: 'leadScore.score',
  async run(scope, {contactId}) {
    const most = Math.floor((scope.services.model?.dailyCap ?? 0) * shareOfCap);
    const turns = await scope.batch(async unit => {
      const contact = await unit.store.contacts.get(contactId);
      return contact && (await spend(unit, {key: 'lead-score', most}))
        ? scoringTurns(unit, contact)
        : null;
    });
    const answer =
      turns &&
      (await askForJson(scope, 'lead_score', verdict, turns).catch((error: unknown) =>
        error instanceof Refusal ? null : Promise.reject(error),
      ));
    if (answer) {
      await scope.as(automatic('assistant')).batch(async ({store}) => {
        const contact = await store.contacts.get(contactId);
        if (contact) {
          store.contacts.update(contact, {leadScore: answer.score, leadReasons: answer.reasons});
        }
      });
    }
  },
});

/** Each change replaces the contact's one timer, so a burst is scored once. */
function scoreSoon(unit: Unit, contactId: string) {
  if (unit.services.model) {
    schedule(unit, scoreLeadJob, {contactId}, {key: contactId, at: unit.now + quietTime});
  }
}

/** Reminders, campaigns and delivery receipts say nothing new about a lead. */
const afterMessage = react('messages', ({before, after}, unit) => {
  if (after && after.author !== 'system' && after.text !== before?.text) {
    scoreSoon(unit, after.contactId);
  }
});

const standingOf = (deal: Deal | null) =>
  deal && [deal.contactId, deal.title, deal.stageId, deal.status, deal.value];

const afterDeal = react('deals', ({before, after}, unit) => {
  const deal = after ?? before;
  if (deal && !isEqual(standingOf(before), standingOf(after))) {
    scoreSoon(unit, deal.contactId);
  }
});

export const leadScoreFeature: Feature = {
  name: 'leadScore',
  jobs: [scoreLeadJob],
  reactions: [afterMessage, afterDeal],
};
