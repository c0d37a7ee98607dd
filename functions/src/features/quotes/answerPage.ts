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
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4px 0;
    font-weight: inherit;
    text-align: left;
    vertical-align: top;
  }
  td {
    padding-left: 12px;
    text-align: right;
    white-space: nowrap;
  }
  tbody tr {
    border-bottom: 1px solid var(--divider);
  }
  tbody tr > * {
    padding-block: 10px;
  }
  tfoot tr:first-child > * {
    padding-top: 12px;
  }
  small {
    display: block;
  }
  .total {
    font-size: 20px;
    font-weight: 700;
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

function bodyOf({workspace}: Scope, quote: Quote, state: QuoteState) {
  const words = quoteWording[workspace.language];
  const formats = formatsOf({...workspace, currency: quote.currency});
  const lines = quote.lines.map(
    line =>
      html`<tr>
        <th scope="row">${line.name}<small class="quiet">${lineSum(line, formats)}</small></th>
        <td>${formats.money(toMoney(lineAmount(line)))}</td>
      </tr>`,
  );
  const totals = totalRows(quote, workspace.language).map(
    ({label, amount, isTotal}) =>
      html`<tr class="${isTotal ? 'total' : 'quiet'}">
        <th scope="row">${label}</th>
        <td>${formats.money(amount)}</td>
      </tr>`,
  );
  const isOpen = state === 'sent' || state === 'draft';
  const buttons = html`<form method="post" class="actions">
    <button name="answer" value="accepted">${words.accept}</button
    ><button name="answer" value="rejected" class="outline">${words.decline}</button>
  </form>`;

  return html`<h1>${words.quote} ${quote.number}</h1>
    <p class="quiet">
      ${words.validUntil} ${formats.date(quote.validUntil)} ·
      <a href="${quote.pdfUrl}">${words.openPdf}</a>
    </p>
    ${isOpen ? '' : html`<p role="status" class="card outcome ${state}">${words.outcomes[state]}</p>`}
    <div class="card">
      <table>
        <tbody>
          ${lines}
        </tbody>
        <tfoot>
          ${totals}
        </tfoot>
      </table>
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
      body: bodyOf(scope, quote, stateNow(scope, quote)),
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
