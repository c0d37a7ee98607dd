import {isPlanned} from '@domain/agenda/appointment';
import {readOfferChoice} from '@domain/selling/slots';
import {minutes} from '@domain/time/durations';
import {toLocalDateTime} from '@domain/time/zonedTime';
import type {CustomerMessage} from '@server/core/Feature';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import type {Unit} from '@server/core/store/Unit';
import {rebook} from '@server/features/agenda/booking';
import {canMoveTo, whenOf} from './earlierSlots';
import {sellingWording} from './wording';

async function settleAcceptance(unit: Unit, waitId: string): Promise<void> {
  const {store, workspace} = unit;
  const wait = await store.waits.get(waitId);
  if (!wait?.acceptance) {
    return;
  }
  const {start, conversationId} = wait.acceptance;
  const [appointment, conversation] = await Promise.all([
    store.appointments.get(wait.subjectId),
    store.conversations.get(conversationId),
  ]);
  const planned = appointment && isPlanned(appointment) ? appointment : null;
  const isWon = planned && wait.offers.includes(start) && (await canMoveTo(unit, planned, start));
  if (isWon) {
    await rebook(unit, planned, {start: toLocalDateTime(start, workspace.timeZone)});
  }
  store.waits.update(wait, {
    acceptance: null,
    ...(isWon
      ? {status: 'moved', offers: []}
      : {offers: wait.offers.filter(other => other !== start)}),
  });

  const isConfirmedByAgenda =
    isWon && conversation?.channelType === 'whatsapp' && planned.reminders.includes('whatsapp');
  if (
    conversation &&
    !isConfirmedByAgenda &&
    !(await obstacleTo(unit, conversation, {purpose: 'notice'}))
  ) {
    const outcome = isWon || planned?.start === start ? 'moved' : 'taken';
    await queueMessage(unit, conversation, {
      purpose: 'notice',
      origin: {kind: 'wait', id: waitId},
      content: {text: sellingWording[workspace.language][outcome](whenOf(unit, start))},
    });
  }
}

export const settleAcceptanceJob = defineJob<{waitId: string}>({
  kind: 'selling.settleAcceptance',
  run: (scope, {waitId}) => scope.transact(unit => settleAcceptance(unit, waitId)),
});

/**
 * Incoming messages take no locks, and moving an appointment needs them. So the tap is noted here
 * and settled straight after, in order of arrival, with a job as the fallback.
 */
export async function claimAcceptance(
  unit: Unit,
  {contact, conversation, content}: CustomerMessage,
): Promise<boolean> {
  const tapped = readOfferChoice(content.choiceId);
  const wait = tapped && (await unit.store.waits.get(tapped.waitId));
  if (!tapped || wait?.contactId !== contact.id) {
    return false;
  }
  const {waitId, start} = tapped;
  unit.store.waits.update(wait, {acceptance: {start, conversationId: conversation.id}});
  schedule(unit, settleAcceptanceJob, {waitId}, {key: waitId, at: unit.now + minutes(1)});
  unit.afterCommit(({transact}) => transact(later => settleAcceptance(later, waitId)));
  return true;
}
