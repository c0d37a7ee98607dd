import * as deals from '@domain/deals/commands';
import {deletePartner, exportStatement, readStatement, savePartner} from '@domain/deals/partners';
import * as quotes from '@domain/quotes/commands';
import {draftQuote} from '@domain/selling/commands';
import {namedRanges} from '@domain/time/dateRanges';
import {addDays, toLocalDate} from '@domain/time/zonedTime';
import {addProduct} from '../catalogue';
import {consulting} from '../sales';
import type {Tour} from './Tour';

const today = () => toLocalDate(Date.now(), 'America/Lima');

async function quoting(tour: Tour, dealId: string, conversationId: string, lines) {
  const {business} = tour.sample;
  await tour.run(quotes.saveTaxSettings, {
    legalName: 'Casa Alpaca S.A.C.',
    taxId: '20600000017',
    defaultRate: '18',
    pricesIncludeTax: true,
    validForDays: 10,
    terms: 'Half on acceptance.',
  });
  await tour.run(draftQuote, {conversationId});
  const details = {
    for: {dealId},
    lines,
    taxRate: '18',
    validUntil: addDays(today(), 7),
    terms: 'Paid on delivery.',
  };
  const first = await tour.run(quotes.saveQuote, details);
  await tour.run(quotes.makeQuotePdf, {quoteId: first.quoteId});
  await tour.run(quotes.sendQuote, {quoteId: first.quoteId, conversationId});
  const {answerUrl, pdfUrl} = await business.get('quotes', first.quoteId);
  await tour.page('quote: page', answerUrl);
  await tour.page('quote: PDF', pdfUrl);
  await tour.page('quote: answer', answerUrl, {
    method: 'POST',
    body: new URLSearchParams({answer: 'rejected'}),
  });

  const {quoteId} = await tour.run(quotes.saveQuote, details);
  await tour.run(quotes.shareQuote, {quoteId});
  await tour.run(quotes.recordQuoteAnswer, {quoteId, answer: 'accepted'});
}

export async function tourSales(tour: Tour) {
  const {business, agent} = tour.sample;
  const {variantId, warehouseId} = await addProduct(business, {
    name: 'Woven belt',
    sku: 'WB-1',
    stock: 20,
  });
  const {conversationId, contactId} = await tour.chat('2 woven belts and 3 cardigans, please');
  const {partnerId} = await tour.run(savePartner, {name: 'Ruta Inca', commissionPct: '6'});
  const lines = [{variantId, qty: 2, unitPrice: '100'}, consulting];
  const {dealId} = await tour.run(deals.saveDeal, {
    contactId,
    conversationId,
    title: 'Belts',
    value: '',
    lines,
    ownerUid: agent.uid,
    partnerId,
  });

  const {stageId} = await tour.run(deals.saveStage, {name: 'Sampling'});
  await tour.run(deals.reorderStages, {stageIds: [stageId]});
  await tour.run(deals.moveDeal, {dealId, stageId});
  await quoting(tour, dealId, conversationId, lines);
  await tour.run(deals.winDeal, {dealId, warehouseId});

  const period = {partnerId, ...namedRanges.last12Months(today())};
  await tour.run(readStatement, period);
  await tour.run(exportStatement, period);
  await tour.run(deals.reopenDeal, {dealId});
  await tour.run(deals.loseDeal, {dealId, reason: 'Bought elsewhere'});
  await tour.run(deals.deleteDeal, {dealId});
  await tour.run(deals.deleteStage, {stageId});
  await tour.run(deletePartner, {partnerId});
}
