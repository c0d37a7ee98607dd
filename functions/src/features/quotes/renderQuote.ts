import type {Language} from '@domain/kernel/fields';
import {toMoney} from '@domain/money/decimal';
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
const columnGap = 20;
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

/** Sizes each non-empty numeric column to its widest cell, and gives the item column the rest. */
function layOutColumns({pages, quote: {lines}, words, formats}: Print) {
  const columns = [
    {
      heading: words.amount,
      style: 'strong',
      cells: lines.map(line => formats.money(toMoney(lineAmount(line)))),
    },
    {
      heading: words.discount,
      style: 'body',
      cells: lines.map(({discountPct}) => (Number(discountPct) > 0 ? `${discountPct}%` : '')),
    },
    {
      heading: words.unitPrice,
      style: 'body',
      cells: lines.map(line => formats.money(line.unitPrice)),
    },
    {heading: words.qty, style: 'body', cells: lines.map(line => formats.number(line.qty))},
  ] as const;
  let end = contentWidth - padding;
  const numericColumns = columns
    .filter(({cells}) => cells.some(Boolean))
    .map(column => {
      const width = Math.max(
        pages.measureWidth([column.heading.toUpperCase()], 'label'),
        pages.measureWidth(column.cells, column.style),
      );
      const box = right(end, width + columnGap);
      end -= box.width;
      return {...column, box};
    })
    .reverse();
  return {numericColumns, itemBox: {x: margin + padding, width: end - padding}};
}

function drawLineTable(print: Print) {
  const {pages, quote, words} = print;
  const {numericColumns, itemBox} = layOutColumns(print);

  function drawHeader() {
    pages.document.roundedRect(margin, pages.y, contentWidth, 24, 6).fill(ink.page);
    for (const {heading, box} of [{heading: words.item, box: itemBox}, ...numericColumns]) {
      pages.write(heading.toUpperCase(), 'label', {...box, y: pages.y + 8});
    }
    pages.y += 24;
  }

  drawHeader();
  quote.lines.forEach(({name, sku}, index) => {
    const nameHeight = pages.heightOf(name, 'strong', itemBox.width);
    const height = nameHeight + pages.heightOf(sku, 'note', itemBox.width) + 2 * padding;
    if (pages.makeRoom(height)) {
      drawHeader();
    }
    const y = pages.y + padding;
    pages.write(name, 'strong', {...itemBox, y});
    pages.write(sku, 'note', {...itemBox, y: y + nameHeight + 1});
    for (const {cells, style, box} of numericColumns) {
      pages.write(cells[index] ?? '', style, {...box, y});
    }
    pages.y += height;
    pages.rule();
  });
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
    drawLineTable(print);
    drawTotals(print, language);
    drawClosing(print);
  });
}
