import type {Variant} from '@domain/catalogue/records';
import {longestSku, skuKeyOf} from '@domain/catalogue/skus';
import {isPresent} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {longestLineName, mostLines, mostPerLine} from '@domain/quotes/lines';
import * as commands from '@domain/selling/commands';
import {clausesOf, productWords, quantityIn, tokensOf} from '@domain/selling/orderText';
import {transcribeFile} from '@server/core/ai/askModel';
import {requirePermission} from '@server/core/commands/admit';
import {handleInSteps} from '@server/core/commands/handle';
import type {Scope, Unit} from '@server/core/store/Unit';
import {variantsWithSkus} from '@server/features/catalogue/findVariants';
import {extractLines, type WantedLine} from './extractLines';
import {offeringOf, searchCatalogue} from './searchCatalogue';

const alternativesShown = 4;
const messagesSearched = 20;
/** A shorter number is a quantity, even if some SKU is that number too. */
const quantityLike = /^\d{1,4}$/;

async function readMessage({store}: Unit, conversationId: string, messageId?: string) {
  const messages = messageId
    ? [await store.messages.require(messageId)]
    : await store.messages.find({
        where: {conversationId},
        orderBy: '-createdAt',
        limit: messagesSearched,
      });
  const message = messages.find(
    each => each.direction === 'in' && each.conversationId === conversationId,
  );
  if (!message) {
    throw new Refusal('no-products');
  }
  return message;
}

async function activeBySku(unit: Unit, skus: string[]) {
  const variants = await variantsWithSkus(
    unit,
    skus.filter(sku => sku.length <= longestSku),
  );
  return new Map(variants.filter(({active}) => active).map(variant => [variant.skuKey, variant]));
}

/** Clauses that are a SKU and a quantity need no model. Without one, the rest are kept for the agent. */
async function wantedIn(
  scope: Scope,
  text: string,
  bySku: Map<string, Variant>,
): Promise<WantedLine[]> {
  const clauses = clausesOf(text).flatMap(said => {
    const tokens = tokensOf(said);
    const sku = tokens.find(token => bySku.has(skuKeyOf(token)));
    const rest = tokens.filter(token => token !== sku).join(' ');
    const words = productWords(rest);
    const product = [sku, ...words].filter(isPresent).join(' ');
    return product ? {said, sku, product, qty: quantityIn(rest), isExact: words.length === 0} : [];
  });
  const hasLooseNumber = clausesOf(text).some(
    said => /\d/.test(said) && !clauses.some(clause => clause.said === said),
  );
  if (clauses.every(({isExact}) => isExact) && !hasLooseNumber) {
    return clauses;
  }
  const lines = await extractLines(scope, text).catch((error: unknown) =>
    error instanceof Refusal && bySku.size > 0 ? clauses : Promise.reject(error),
  );
  const listed = lines.flatMap(({said, product}) => tokensOf(`${said} ${product}`)).map(skuKeyOf);
  return [...lines, ...clauses.filter(({sku}) => sku && !listed.includes(skuKeyOf(sku)))];
}

async function draftLine(
  unit: Unit,
  {said, product, qty}: WantedLine,
  exact: Variant | undefined,
): Promise<commands.DraftedLine> {
  const {offerings, isCertain} = exact
    ? {offerings: [offeringOf(exact)], isCertain: true}
    : await searchCatalogue(unit, product, alternativesShown);
  const usable = Math.min(mostPerLine, Math.max(1, Math.round(qty ?? 1)));
  return {
    said: said.slice(0, longestLineName),
    qty: usable,
    match: offerings[0] ?? null,
    doubt: isCertain ? (usable === qty ? null : 'quantity') : 'product',
    alternatives: isCertain ? [] : offerings,
  };
}

export const draftQuote = handleInSteps(
  commands.draftQuote,
  async (steps, {conversationId, messageId}) => {
    requirePermission(steps.actor, 'inbox.view');
    const [{contactId, contactName}, {order = [], attachments, text: typed}] = await steps.batch(
      unit =>
        Promise.all([
          unit.store.conversations.require(conversationId),
          readMessage(unit, conversationId, messageId),
        ]),
    );
    const voice = attachments?.find(({kind}) => kind === 'audio');
    if (voice && !voice.fileId) {
      throw new Refusal('voice-unavailable');
    }
    const text = voice?.fileId ? await transcribeFile(steps, voice.fileId) : typed;

    const [bySku, deals] = await steps.batch(unit =>
      Promise.all([
        activeBySku(unit, [
          ...order.map(({sku}) => sku),
          ...clausesOf(text)
            .flatMap(tokensOf)
            .filter(token => !quantityLike.test(token)),
        ]),
        unit.store.deals.find({where: {contactId}, orderBy: '-movedAt', limit: 5}),
      ]),
    );
    const wanted = [
      ...order.map(({sku, qty}) => ({said: sku, product: sku, qty})),
      ...(await wantedIn(steps, text, bySku)),
    ];
    if (wanted.length === 0) {
      throw new Refusal('no-products');
    }
    if (wanted.length > mostLines) {
      throw new Refusal('order-too-long', {values: {limit: mostLines}});
    }
    const lines = await steps.batch(unit =>
      Promise.all(wanted.map(line => draftLine(unit, line, bySku.get(skuKeyOf(line.product))))),
    );
    return {
      contactName,
      text,
      lines,
      dealId: deals.find(({status, items}) => status === 'open' && items.length === 0)?.id ?? null,
    };
  },
);
