import {contactLabel} from '@domain/contacts/records';
import type {DealDetails} from '@domain/deals/commands';
import type {Deal, DealStatus, DealStep, Stage} from '@domain/deals/records';
import {Refusal} from '@domain/kernel/Refusal';
import {taxingOf} from '@domain/quotes/records';
import type {Unit} from '@server/core/store/Unit';
import {requireMemberWho} from '@server/core/team/members';
import {readTaxSettings, resolveLines, variantsOfLines, worthOf, worthOfTyped} from './pricing';
import {firstStage} from './stages';

const stepsKept = 100;

/** The fields of a deal that has just come to this stage and status. */
export const stepTo = (
  {actor, now}: Unit,
  history: readonly DealStep[],
  stage: Pick<Stage, 'id' | 'name'>,
  status: DealStatus = 'open',
) => ({
  stageId: stage.id,
  status,
  movedAt: now,
  closedAt: status === 'open' ? null : now,
  stageHistory: [
    ...history,
    {stageId: stage.id, stageName: stage.name, status, uid: actor.uid, at: now},
  ].slice(-stepsKept),
});

export async function requireOpenDeal({store}: Unit, dealId: string): Promise<Deal> {
  const deal = await store.deals.require(dealId);
  if (deal.status !== 'open') {
    throw new Refusal('deal-closed');
  }
  return deal;
}

async function itemsAndWorth(unit: Unit, {lines, value}: DealDetails, earlier: Deal['items']) {
  const [settings, items] = await Promise.all([
    readTaxSettings(unit),
    resolveLines(unit, lines, earlier),
  ]);
  return {
    items,
    ...(items.length > 0
      ? worthOf({...taxingOf(settings), lines: items})
      : worthOfTyped(value, settings)),
  };
}

const requireOwner = (unit: Unit, uid: string) =>
  uid === unit.actor.uid || requireMemberWho(unit, uid, 'deals.edit', 'ownerUid');

/** `dealDetails.parse({contactId})` gives the least that this needs. */
export async function createDeal(unit: Unit, details: DealDetails): Promise<Deal> {
  const {store, actor, now} = unit;
  const {contactId, conversationId, title, stageId, partnerId, ownerUid = actor.uid} = details;
  const [contact, stage, worth, conversation] = await Promise.all([
    store.contacts.require(contactId, 'contactId'),
    stageId ? store.stages.require(stageId, 'stageId') : firstStage(unit),
    itemsAndWorth(unit, details, []),
    conversationId ? store.conversations.get(conversationId) : null,
    partnerId && store.partners.require(partnerId, 'partnerId'),
    requireOwner(unit, ownerUid),
  ]);
  return store.deals.create({
    ...worth,
    ...stepTo(unit, [], stage),
    title,
    contactId,
    ownerUid,
    partnerId,
    contactName: contactLabel(contact),
    leadScore: contact.leadScore,
    source: contact.source,
    conversationId: conversation?.contactId === contactId ? conversationId : null,
    quoteId: null,
    lostReason: '',
    soldLots: [],
    createdAt: now,
  });
}

/** Its contact and stage stay as they are. */
export async function editDeal(unit: Unit, dealId: string, details: DealDetails): Promise<Deal> {
  const {store} = unit;
  const {title, partnerId} = details;
  const [deal] = await Promise.all([
    requireOpenDeal(unit, dealId),
    partnerId && store.partners.require(partnerId, 'partnerId'),
    readTaxSettings(unit),
    variantsOfLines(unit, details.lines),
  ]);
  const ownerUid = details.ownerUid ?? deal.ownerUid;
  if (ownerUid !== deal.ownerUid) {
    await requireOwner(unit, ownerUid);
  }
  return store.deals.update(deal, {
    title,
    partnerId,
    ownerUid,
    ...(!deal.quoteId && (await itemsAndWorth(unit, details, deal.items))),
  });
}

export async function moveDeal(
  unit: Unit,
  {dealId, stageId}: {dealId: string; stageId: string},
): Promise<void> {
  const [deal, stage] = await Promise.all([
    requireOpenDeal(unit, dealId),
    unit.store.stages.require(stageId),
  ]);
  if (deal.stageId !== stageId) {
    unit.store.deals.update(deal, stepTo(unit, deal.stageHistory, stage));
  }
}

/** Does nothing if the deal is closed or already at or past the quote stage, or there is none. */
export async function advanceToQuoteStage(unit: Unit, dealId: string): Promise<void> {
  const {store} = unit;
  const [deal, stages] = await Promise.all([
    store.deals.require(dealId),
    store.stages.find({orderBy: 'order'}),
  ]);
  const laterStages = stages.slice(stages.findIndex(({id}) => id === deal.stageId) + 1);
  const quoteStage = laterStages.find(({isQuoteStage}) => isQuoteStage);
  if (deal.status === 'open' && quoteStage) {
    store.deals.update(deal, stepTo(unit, deal.stageHistory, quoteStage));
  }
}
