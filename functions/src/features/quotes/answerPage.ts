import type {Router} from 'express';
import {html} from 'hono/html';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import {toMoney} from '@domain/money/decimal';
import {quoteAnswer} from '@domain/quotes/commands';
import type {QuoteState} from '@domain/quotes/quoteState';
import {lineAmount} from '@domain/quotes/quoteTotals';
import type {Quote} from '@domain/quotes/records';
import {lineSum, quoteWording, totalRows} from '@domain/quotes/wording';
import {formatsOf} from '@domain/workspace/formats';
import type {FeatureHost} from '@server/core/Feature';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound, sendPage} from '@server/core/http/publicPage';
import type {Scope} from '@server/core/store/Unit';
import {answerQuote, quoteLinks, stateNow} from './answerQuote';
import {renderQuote} from './renderQuote';

const head = html`<style>
  dl {
    margin: 0;
  }
  dl > div,
  .line dd {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 12px;
  }
  dd,
  .line span {
    margin-left: auto;
  }
  .line {
    display: block;
    margin-bottom: 10px;
    padding-bottom: 10px;
    border-bottom: 1px solid var(--divider);
  }
  .total {
    font-size: 20px;
    font-weight: 700;
  }
  form button {
    width: 100%;
  }
  summary {
    margin-top: 8px;
    padding: 10px;
    font-weight: 600;
    text-align: center;
    cursor: pointer;
  }
  .terms {
    white-space: pre-line;
  }
  .card.outcome {
    font-weight: 600;
    background: var(--warningTint);
  }
  .card.accepted {
    background: var(--successTint);
  }
</style>`;

function renderBody({workspace}: Scope, quote: Quote, state: QuoteState) {
  const words = quoteWording[workspace.language];
  const formats = formatsOf({...workspace, currency: quote.currency});
  const lines = quote.lines.map(
    line =>
      html`<div class="line">
        <dt>${line.name}</dt>
        <dd>
          <small class="quiet">${lineSum(line, formats)}</small>
          <span>${formats.money(toMoney(lineAmount(line)))}</span>
        </dd>
      </div>`,
  );
  const totals = totalRows(quote, workspace.language).map(
    ({label, amount, isTotal}) =>
      html`<div class="${isTotal ? 'total' : 'quiet'}">
        <dt>${label}</dt>
        <dd>${formats.money(amount)}</dd>
      </div>`,
  );
  const isOpen = state === 'sent' || state === 'draft';
  // The first answer is final, so declining takes a second tap.
  const buttons = html`<form method="post">
    <button name="answer" value="accepted">${words.accept}</button>
    <details>
      <summary class="quiet">${words.decline}</summary>
      <button name="answer" value="rejected" class="outline">${words.confirmDecline}</button>
    </details>
  </form>`;

  return html`<h1>${words.quote} ${quote.number}</h1>
    <p class="quiet">
      ${words.validUntil} ${formats.date(quote.validUntil)} ·
      <a href="${quote.pdfUrl}">${words.openPdf}</a>
    </p>
    ${isOpen ? '' : html`<p role="status" class="card outcome ${state}">${words.outcomes[state]}</p>`}
    <div class="card">
      <dl>${lines}${totals}</dl>
    </div>
    ${
      quote.terms &&
      html`<div class="card">
        <h2>${words.terms}</h2>
        <p class="terms">${quote.terms}</p>
      </div>`
    }
    ${isOpen ? buttons : ''}`;
}

export function quotePageRoutes(router: Router, {database}: FeatureHost): void {
  async function open(token: string) {
    const link = await quoteLinks.open(database, token);
    const quote = await link?.scope.batch(({store}) => store.quotes.get(link.subject));
    return link && quote ? {scope: link.scope, quote} : null;
  }

  router.use(quoteLinks.path, limitRate(60));

  router.get(quoteLinks.path, async ({params}, response) => {
    const found = await open(params.token);
    if (!found) {
      return sendNotFound(response);
    }
    const {scope, quote} = found;
    return sendPage(response, scope, {
      title: `${quoteWording[scope.workspace.language].quote} ${quote.number}`,
      head,
      body: renderBody(scope, quote, stateNow(scope, quote)),
    });
  });

  router.get(`${quoteLinks.path}/pdf`, async ({params}, response) => {
    const found = await open(params.token);
    if (!found) {
      return sendNotFound(response);
    }
    response
      .type('pdf')
      .set({
        'Content-Disposition': `inline; filename="${found.quote.number}.pdf"`,
        'Content-Security-Policy': "script-src 'none'",
        'Cache-Control': 'no-store',
        'X-Robots-Tag': 'noindex',
      })
      .send(await renderQuote(found.scope, found.quote));
  });

  router.post(quoteLinks.path, async ({params, body}, response) => {
    const found = await open(params.token);
    if (!found) {
      return sendNotFound(response);
    }
    const {answer} = parseOrRefuse(quoteAnswer, body);
    await found.scope.transact(unit => answerQuote(unit, found.quote.id, answer));
    // Relative, so that it returns to the address that the customer is on.
    response.redirect(303, params.token);
  });
}
