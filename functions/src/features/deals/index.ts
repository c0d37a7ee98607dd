import isEqual from 'fast-deep-equal';
import * as commands from '@domain/deals/commands';
import {boardTotalsId, type Deal} from '@domain/deals/records';
import {toHundredths} from '@domain/money/decimal';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {react} from '@server/core/store/Unit';
import {loseDeal, reopenDeal, winDeal} from './closing';
import {createDeal, editDeal, moveDeal} from './editing';
import {addStarterStages, stageCommands} from './stages';

const saveDeal = handle(commands.saveDeal, async (unit, {dealId, ...details}) => {
  const {id} = await (dealId ? editDeal(unit, dealId, details) : createDeal(unit, details));
  return {dealId: id};
});

const deleteDeal = handle(commands.deleteDeal, async ({store}, {dealId}) =>
  store.deals.remove(await store.deals.require(dealId)),
);

const placeOnBoard = (deal: Deal | null) =>
  deal?.status === 'open' ? {stageId: deal.stageId, hundredths: toHundredths(deal.value)} : null;

const keepBoardTotals = react('deals', ({before, after}, {store}) => {
  const [from, to] = [placeOnBoard(before), placeOnBoard(after)];
  const add = (place: typeof from, count: number) =>
    place &&
    store.boardTotals.increment(boardTotalsId, {
      stages: {[place.stageId]: {count, hundredths: count * place.hundredths}},
    });
  if (!isEqual(from, to)) {
    add(from, -1);
    add(to, 1);
  }
});

/** A contact's older deals keep the score that they had. */
const dealsRescored = 50;

const copyLeadScore = react('contacts', async ({before, after}, {store}) => {
  if (before && after && before.leadScore !== after.leadScore) {
    const deals = await store.deals.find({
      where: {contactId: after.id},
      orderBy: '-movedAt',
      limit: dealsRescored,
    });
    deals.forEach(deal => store.deals.update(deal, {leadScore: after.leadScore}));
  }
});

const followMergedContact = react('deals', async ({before, after}, {store}) => {
  const contact =
    before &&
    after &&
    before.contactId !== after.contactId &&
    (await store.contacts.get(after.contactId));
  if (contact) {
    store.deals.update(after, {leadScore: contact.leadScore});
  }
});

export const dealsFeature: Feature = {
  name: 'deals',
  commands: [
    saveDeal,
    deleteDeal,
    handle(commands.moveDeal, moveDeal),
    handle(commands.winDeal, winDeal),
    handle(commands.loseDeal, loseDeal),
    handle(commands.reopenDeal, reopenDeal),
    ...stageCommands,
  ],
  reactions: [addStarterStages, keepBoardTotals, copyLeadScore, followMergedContact],
};
