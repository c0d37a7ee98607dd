import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/quotes/commands';
import {usualTaxSettings} from '@domain/quotes/records';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {react} from '@server/core/store/Unit';
import {quotePageRoutes} from './answerPage';
import {answerQuote} from './answerQuote';
import {releaseHoldWithDeal} from './quoteHolds';
import {sendingCommands} from './sending';
import {writeQuote} from './writeQuote';

const saveQuote = handle(commands.saveQuote, async (unit, details) => {
  const {id, dealId} = await writeQuote(unit, details);
  return {quoteId: id, dealId};
});

const recordQuoteAnswer = handle(commands.recordQuoteAnswer, async (unit, {quoteId, answer}) => {
  const state = await answerQuote(unit, quoteId, answer);
  if (state !== answer) {
    throw new Refusal(`quote-${state}`);
  }
});

const saveTaxSettings = handle(commands.saveTaxSettings, async ({store}, details) => {
  const {id} = usualTaxSettings;
  store.taxSettings.put(await store.taxSettings.get(id), {...details, id});
});

const removeWithDeal = react('deals', async ({before, after}, {store}) => {
  if (before?.quoteId && !after) {
    (await store.quotes.find({where: {dealId: before.id}})).forEach(quote =>
      store.quotes.remove(quote),
    );
  }
});

export const quotesFeature: Feature = {
  name: 'quotes',
  commands: [saveQuote, recordQuoteAnswer, saveTaxSettings, ...sendingCommands],
  reactions: [removeWithDeal, releaseHoldWithDeal],
  routes: quotePageRoutes,
};
