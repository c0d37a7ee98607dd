import isEqual from 'fast-deep-equal';
import {blurbOf} from '@domain/catalogue/productCard';
import {dealDetails} from '@domain/deals/commands';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import {type saveQuote} from '@domain/quotes/commands';
import type {Quote} from '@domain/quotes/records';
import {addDays, toLocalDate} from '@domain/time/zonedTime';
import {requirePermission} from '@server/core/commands/admit';
import type {Unit} from '@server/core/store/Unit';
import {createDeal, requireOpenDeal} from '@server/features/deals/editing';
import {
  readTaxSettings,
  resolveLines,
  variantsOfLines,
  worthOf,
} from '@server/features/deals/pricing';

type Details = ParsedInputOf<typeof saveQuote>;

const counterId = 'last';

const maxTitleLength = 50;

/** The first line's name and the number of further lines, such as "Polo +2". */
function buildDealTitle([first, ...rest]: Details['lines']) {
  const name = blurbOf(first?.name ?? '', maxTitleLength);
  return name && rest.length > 0 ? `${name} +${rest.length}` : name;
}

async function getOrCreateDeal(unit: Unit, {for: subject, lines}: Details) {
  if ('dealId' in subject) {
    return requireOpenDeal(unit, subject.dealId);
  }
  requirePermission(unit.actor, 'deals.edit');
  const {contactId} = await unit.store.conversations.require(subject.conversationId);
  return createDeal(unit, dealDetails.parse({...subject, contactId, title: buildDealTitle(lines)}));
}

export async function writeQuote(unit: Unit, details: Details): Promise<Quote> {
  const {store, workspace, actor, now} = unit;
  const [deal, settings, counter] = await Promise.all([
    getOrCreateDeal(unit, details),
    readTaxSettings(unit),
    store.quoteNumbers.get(counterId),
    variantsOfLines(unit, details.lines),
  ]);
  const current = deal.quoteId ? await store.quotes.require(deal.quoteId) : null;
  const today = toLocalDate(now, workspace.timeZone);
  const content = {
    lines: await resolveLines(unit, details.lines, deal.items),
    currency: workspace.currency,
    taxRate: details.taxRate ?? settings.defaultRate,
    pricesIncludeTax: (current ?? settings).pricesIncludeTax,
    validUntil: details.validUntil ?? addDays(today, settings.validForDays),
    terms: details.terms ?? settings.terms,
  };
  if (content.validUntil < today) {
    throw new Refusal('validity-past', {field: 'validUntil'});
  }
  const worth = worthOf(content);

  function createRevision() {
    const sequence = current?.sequence ?? (counter?.count ?? 0) + 1;
    const next = store.quotes.create({
      ...content,
      sequence,
      revision: (current?.revision ?? 0) + 1,
      dealId: deal.id,
      contactId: deal.contactId,
      contactName: deal.contactName,
      total: worth.value,
      status: 'draft',
      replacedById: null,
      parties: null,
      answerUrl: '',
      pdfUrl: '',
      createdByUid: actor.uid,
      createdAt: now,
      sentAt: null,
      decidedAt: null,
    });
    if (current) {
      store.quotes.update(current, {replacedById: next.id});
    } else {
      store.quoteNumbers.put(counter, {id: counterId, count: sequence});
    }
    return next;
  }

  // A declined quote that is saved again, even unchanged, is a new offer.
  const isSameOffer = current?.status !== 'rejected' && isEqual({...current, ...content}, current);
  const quote =
    current && (current.status === 'draft' || isSameOffer)
      ? store.quotes.update(current, {...content, total: worth.value})
      : createRevision();
  store.deals.update(deal, {...worth, items: content.lines, quoteId: quote.id});
  return quote;
}
