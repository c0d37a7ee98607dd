import {priceLabel, priceListOf} from '@domain/catalogue/priceList';
import {blurbOf} from '@domain/catalogue/productCard';
import type {Product, Variant} from '@domain/catalogue/records';
import type {Language} from '@domain/kernel/fields';
import {chunked, sum} from '@domain/kernel/lists';
import {formatsOf, type Formats} from '@domain/workspace/formats';
import type {Workspace} from '@domain/workspace/records';
import {contentWidth, ink, margin, type Pages, type TextStyle} from '@server/core/pdf/Pages';

interface Entry {
  product: Product;
  variants: Variant[];
  photo: Buffer | null;
}

interface Line {
  text: string;
  style: TextStyle;
  /** At the end of the line. */
  price?: string;
  gapAbove: number;
}

// In points.
const columns = 3;
const gutter = 26;
const cellWidth = (contentWidth - gutter * (columns - 1)) / columns;
const photoHeight = cellWidth;
const priceGap = 8;
const rowGap = 14;

const mostPriceLines = 20;
const blurbLength = 130;

function linesOf({product, variants}: Entry, formats: Formats, language: Language): Line[] {
  const {choices, prices} = priceListOf(product, variants);
  const lines: Line[] = [
    {text: product.category.toLocaleUpperCase(language), style: 'label', gapAbove: 8},
    {text: product.name, style: 'heading', gapAbove: product.category ? 2 : 8},
    {text: priceLabel(product, formats, language), style: 'accent', gapAbove: 2},
    {text: blurbOf(product.description, blurbLength), style: 'note', gapAbove: 4},
    ...choices.map((text): Line => ({
      text: blurbOf(text, blurbLength),
      style: 'small',
      gapAbove: 3,
    })),
    ...prices.slice(0, mostPriceLines).map(({label, price}): Line => ({
      text: label,
      price: formats.money(price),
      style: 'small',
      gapAbove: 2,
    })),
    {
      text: prices.length > mostPriceLines ? '…' : '',
      price: formats.money(product.priceRange.most),
      style: 'small',
      gapAbove: 2,
    },
  ];
  return lines.filter(({text}) => text);
}

function drawPhoto(pages: Pages, {product, photo}: Entry, x: number) {
  const {document, y} = pages;
  document.save().roundedRect(x, y, cellWidth, photoHeight, 10).clip();
  if (photo) {
    // Fitted whole: cropping would cut the top and bottom off a portrait photo.
    document.rect(x, y, cellWidth, photoHeight).fill(ink.page);
    document.image(photo, x, y, {
      fit: [cellWidth, photoHeight],
      align: 'center',
      valign: 'center',
    });
  } else {
    document.rect(x, y, cellWidth, photoHeight).fill(ink.primaryTint);
    pages.write(/[\p{L}\p{N}]/u.exec(product.name)?.[0].toUpperCase() ?? '', 'title', {
      x,
      y: y + photoHeight / 2 - 14,
      width: cellWidth,
      align: 'center',
    });
  }
  document.restore();
}

const getTextWidth = (pages: Pages, {price, style}: Line) =>
  price ? cellWidth - priceGap - pages.measureWidth([price], style) : cellWidth;

/** Three products to a row, category by category. */
export function drawCatalogue(pages: Pages, workspace: Workspace, entries: Entry[]): void {
  const formats = formatsOf(workspace);
  const {compare} = new Intl.Collator(workspace.language, {numeric: true});
  const ordered = [...entries].sort(
    ({product: a}, {product: b}) =>
      Number(!a.category) - Number(!b.category) ||
      compare(a.category, b.category) ||
      compare(a.name, b.name),
  );

  for (const row of chunked(ordered, columns)) {
    const cells = row.map(entry => ({
      entry,
      lines: linesOf(entry, formats, workspace.language).map(line => ({
        ...line,
        height: pages.heightOf(line.text, line.style, getTextWidth(pages, line)),
      })),
    }));
    // A price list without photos stays compact.
    const top = row.some(({photo}) => photo) ? photoHeight : 0;
    const height =
      top +
      Math.max(...cells.map(({lines}) => sum(lines.map(line => line.gapAbove + line.height))));
    pages.makeRoom(height);

    cells.forEach(({entry, lines}, column) => {
      const x = margin + column * (cellWidth + gutter);
      if (top > 0) {
        drawPhoto(pages, entry, x);
      }
      let y = pages.y + top;
      for (const line of lines) {
        y += line.gapAbove;
        pages.write(line.text, line.style, {x, y, width: getTextWidth(pages, line)});
        pages.write(line.price ?? '', line.style, {x, y, width: cellWidth, align: 'right'});
        y += line.height;
      }
    });
    pages.y += height + rowGap;
  }
}
