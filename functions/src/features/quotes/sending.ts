import isEqual from 'fast-deep-equal';
import {spacedPhone} from '@domain/contacts/readPhone';
import type {StoredFile} from '@domain/files/records';
import {unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/quotes/commands';
import type {Quote} from '@domain/quotes/records';
import {quoteWording} from '@domain/quotes/wording';
import {days} from '@domain/time/durations';
import {startOfDay} from '@domain/time/zonedTime';
import {formatsOf} from '@domain/workspace/formats';
import {requirePermission} from '@server/core/commands/admit';
import {handleInSteps, type Steps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import {latestConversation} from '@server/core/messaging/conversations';
import {savePdf, sendPdf} from '@server/core/pdf/pdfFiles';
import type {Scope, Unit} from '@server/core/store/Unit';
import {advanceToQuoteStage} from '@server/features/deals/editing';
import {readTaxSettings} from '@server/features/deals/pricing';
import {quoteLinks, stateNow} from './answerQuote';
import {renderQuote} from './renderQuote';

/** After its last valid day, a quote's page still opens for this long, to say what became of it. */
const linkGrace = days(90);

/** A draft as it would go out now. A quote that has been sent is frozen. */
async function readForPrint(unit: Unit, quoteId: string): Promise<{stored: Quote; printed: Quote}> {
  const {store, workspace} = unit;
  const [stored, {legalName, taxId}] = await Promise.all([
    store.quotes.require(quoteId),
    readTaxSettings(unit),
  ]);
  if (stored.parties) {
    return {stored, printed: stored};
  }
  const {names, company, address, phones, emails} = await store.contacts.require(stored.contactId);
  const customer = unique([
    names,
    company,
    address,
    spacedPhone(phones[0] ?? ''),
    emails[0] ?? '',
  ]).filter(Boolean);
  return {
    stored,
    printed: {...stored, parties: {legalName: legalName || workspace.name, taxId, customer}},
  };
}

function asSent(scope: Scope, quote: Quote): Quote {
  const answerUrl = quoteLinks.urlFor(
    scope,
    quote.id,
    startOfDay(quote.validUntil, scope.workspace.timeZone) + linkGrace,
  );
  return quote.status === 'draft'
    ? {
        ...quote,
        status: 'sent',
        sentAt: scope.services.clock(),
        answerUrl,
        pdfUrl: `${answerUrl}/pdf`,
      }
    : quote;
}

const fileOf = async (scope: Scope, quote: Quote) =>
  savePdf(
    scope,
    'quote',
    `${quoteWording[scope.workspace.language].quote} ${quote.number}`,
    await renderQuote(scope, quote),
  );

/** The PDF is made first, and the commit checks that it still shows the quote as it is. */
async function issueQuote(
  steps: Steps,
  quoteId: string,
  deliver?: (unit: Unit, quote: Quote, file: StoredFile) => Promise<void>,
) {
  const {stored, printed} = await steps.batch(unit => readForPrint(unit, quoteId));
  const sent = asSent(steps, printed);
  const state = stateNow(steps, sent);
  if (state === 'expired' || state === 'replaced') {
    throw new Refusal(`quote-${state}`);
  }
  const file = await fileOf(steps, sent);
  return steps.commit(async unit => {
    if (!isEqual(await unit.store.quotes.require(quoteId), stored)) {
      throw new Refusal('quote-changed');
    }
    unit.store.quotes.update(stored, sent);
    if (stored.status === 'draft') {
      await advanceToQuoteStage(unit, stored.dealId);
    }
    await deliver?.(unit, sent, file);
    return linkToFile(unit, file);
  });
}

const makeQuotePdf = handleInSteps(commands.makeQuotePdf, async (steps, {quoteId}) => {
  const {printed} = await steps.batch(unit => readForPrint(unit, quoteId));
  return linkToFile(steps, await fileOf(steps, printed));
});

const shareQuote = handleInSteps(commands.shareQuote, (steps, {quoteId}) =>
  issueQuote(steps, quoteId),
);

async function conversationFor(unit: Unit, quoteId: string, conversationId: string) {
  const {quotes, conversations} = unit.store;
  const [{contactId}, named] = await Promise.all([
    quotes.require(quoteId),
    conversations.require(conversationId),
  ]);
  if (named.contactId !== contactId) {
    throw new Refusal('quote-for-another');
  }
  // A deal can outlast the conversation that it started from.
  return named.status === 'open'
    ? named
    : ((await latestConversation(unit, contactId, named.channelId)) ?? named);
}

const sendQuote = handleInSteps(commands.sendQuote, async (steps, {quoteId, conversationId}) => {
  requirePermission(steps.actor, 'inbox.reply');
  // Asked first too, so that no PDF is made for nothing.
  await steps.batch(unit => conversationFor(unit, quoteId, conversationId));
  await issueQuote(
    steps,
    quoteId,
    async (unit, {currency, number, total, validUntil, answerUrl}, file) => {
      const {workspace} = unit;
      const {money, date} = formatsOf({...workspace, currency});
      await sendPdf(unit, await conversationFor(unit, quoteId, conversationId), file, {
        text: quoteWording[workspace.language].message(
          number,
          money(total),
          date(validUntil),
          answerUrl,
        ),
        origin: {kind: 'quote', id: quoteId},
      });
    },
  );
});

export const sendingCommands = [makeQuotePdf, shareQuote, sendQuote];
