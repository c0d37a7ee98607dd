import type {Language} from '@domain/kernel/fields';
import {toMoney} from '@domain/money/decimal';
import type {QuoteLine} from '@domain/quotes/lines';
import {lineAmount} from '@domain/quotes/quoteTotals';
import type {Quote} from '@domain/quotes/records';
import {quoteWording, totalRows} from '@domain/quotes/wording';
import {formatsOf, type Formats} from '@domain/workspace/formats';
import {contentWidth, ink, margin, type Pages, type TextBox} from '@server/core/pdf/Pages';
import {renderPdf} from '@server/core/pdf/renderPdf';
import type {Scope} from '@server/core/store/Unit';

interface Print {
  pages: Pages;
  quote: Quote;
  words: (typeof quoteWording)[Language];
  formats: Formats;
}

// In points.
const padding = 10;
const right = (end: number, width: number) =>
  ({x: margin + end - width, width, align: 'right'}) as const;
const columns = {
  item: {x: margin + padding, width: 190},
  qty: right(246, 42),
  unitPrice: right(346, 96),
  discount: right(394, 44),
  amount: right(contentWidth - padding, 100),
};
const totalsWidth = 270;
const button = {width: 200, height: 32};

function drawParties({
  pages,
  quote: {parties, sentAt, createdAt, validUntil},
  words,
  formats,
}: Print) {
  function block(
    label: string,
    [first = '', ...rest]: string[],
    box: Required<Pick<TextBox, 'x' | 'y' | 'width'>> & TextBox,
  ) {
    let y = box.y + pages.write(label.toUpperCase(), 'label', box) + 4;
    y += pages.write(first, 'heading', {...box, y}) + 2;
    return y + pages.write(rest.join('\n'), 'quiet', {...box, y});
  }
  const {y} = pages;
  const dates = right(contentWidth, 100);
  const belowDate = block(words.date, [formats.date(sentAt ?? createdAt)], {...dates, y});
  const bottoms = [
    block(
      words.from,
      [parties?.legalName ?? '', parties?.taxId ? `${words.taxId} ${parties.taxId}` : ''],
      {x: margin, y, width: 180},
    ),
    block(words.customer, parties?.customer ?? [], {x: margin + 200, y, width: 190}),
    block(words.validUntil, [formats.date(validUntil)], {...dates, y: belowDate + 8}),
  ];
  pages.y = Math.max(...bottoms) + 22;
}

function drawTableHead({pages, words}: Print) {
  pages.document.roundedRect(margin, pages.y, contentWidth, 24, 6).fill(ink.page);
  for (const name of ['item', 'qty', 'unitPrice', 'discount', 'amount'] as const) {
    pages.write(words[name].toUpperCase(), 'label', {...columns[name], y: pages.y + 8});
  }
  pages.y += 24;
}

function drawLine(print: Print, line: QuoteLine) {
  const {pages, formats} = print;
  const nameHeight = pages.heightOf(line.name, 'strong', columns.item.width);
  const height = nameHeight + pages.heightOf(line.sku, 'note', columns.item.width) + 2 * padding;
  if (pages.makeRoom(height)) {
    drawTableHead(print);
  }
  const y = pages.y + padding;
  pages.write(line.name, 'strong', {...columns.item, y});
  pages.write(line.sku, 'note', {...columns.item, y: y + nameHeight + 1});
  pages.write(formats.number(line.qty), 'body', {...columns.qty, y});
  pages.write(formats.money(line.unitPrice), 'body', {...columns.unitPrice, y});
  pages.write(Number(line.discountPct) > 0 ? `${line.discountPct}%` : '', 'body', {
    ...columns.discount,
    y,
  });
  pages.write(formats.money(toMoney(lineAmount(line))), 'strong', {...columns.amount, y});
  pages.y += height;
  pages.rule();
}

function drawTotals({pages, quote, formats}: Print, language: Language) {
  const rows = totalRows(quote, language);
  const x = margin + contentWidth - totalsWidth;
  pages.y += padding;
  pages.makeRoom(rows.length * 22 + 14);
  for (const {label, amount, isTotal} of rows) {
    const box = {x: x + padding, y: pages.y + (isTotal ? 11 : 5), width: totalsWidth - 2 * padding};
    if (isTotal) {
      pages.document.roundedRect(x, pages.y + 3, totalsWidth, 32, 8).fill(ink.primaryTint);
    }
    pages.write(label, isTotal ? 'total' : 'quiet', box);
    pages.write(formats.money(amount), isTotal ? 'total' : 'body', {...box, align: 'right'});
    pages.y += isTotal ? 36 : 22;
  }
  pages.y += 20;
}

function drawClosing({pages, quote: {terms, answerUrl}, words}: Print) {
  if (terms) {
    pages.makeRoom(40);
    pages.y += pages.write(words.terms.toUpperCase(), 'label') + 4;
    pages.flow(terms, 'body');
    pages.y += 20;
  }
  if (answerUrl) {
    pages.makeRoom(button.height);
    const area = [margin, pages.y, button.width, button.height] as const;
    pages.document
      .roundedRect(...area, button.height / 2)
      .fill(ink.primary)
      .link(...area, answerUrl);
    pages.write(words.answerOnline, 'button', {
      y: pages.y + 9.5,
      width: button.width,
      align: 'center',
    });
  }
}

export function renderQuote(scope: Scope, quote: Quote): Promise<Buffer> {
  const {language} = scope.workspace;
  const words = quoteWording[language];
  return renderPdf(scope, {title: words.quote, subtitle: quote.number}, pages => {
    const print = {
      pages,
      quote,
      words,
      formats: formatsOf({...scope.workspace, currency: quote.currency}),
    };
    drawParties(print);
    drawTableHead(print);
    quote.lines.forEach(line => drawLine(print, line));
    drawTotals(print, language);
    drawClosing(print);
  });
}
