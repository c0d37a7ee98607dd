import {palettes} from '@domain/brand/palettes';

export const ink = palettes.light;

// In points, on A4.
export const pageSize = {width: 595.28, height: 841.89};
export const margin = 44;
export const contentWidth = pageSize.width - 2 * margin;
export const contentBottom = pageSize.height - 56;

const textStyles = {
  title: ['ExtraBold', 22, ink.primary],
  brand: ['Bold', 16, ink.text],
  total: ['Bold', 13, ink.text],
  heading: ['Bold', 10.5, ink.text],
  accent: ['Bold', 10.5, ink.primary],
  button: ['SemiBold', 10.5, ink.onFill],
  strong: ['SemiBold', 9.5, ink.text],
  body: ['Regular', 9.5, ink.text],
  quiet: ['Regular', 9.5, ink.secondary],
  small: ['Regular', 8, ink.text],
  note: ['Regular', 8, ink.secondary],
  label: ['SemiBold', 7, ink.secondary],
} as const;

export type TextStyle = keyof typeof textStyles;

export interface TextBox {
  x?: number;
  y?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

/** The embedded font has no emoji, and would print a box for each. */
const printable = (text: string) =>
  text
    .replace(
      /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\ufe0f|\u200d|\r/gu,
      '',
    )
    .replace(/\t/g, ' ');

/** A document that is drawn from top to bottom. Only `makeRoom` turns the page. */
export class Pages {
  y = margin;

  constructor(readonly document: PDFKit.PDFDocument) {}

  heightOf(text: string, style: TextStyle, width = contentWidth): number {
    return text ? this.styled(style).heightOfString(printable(text), {width}) : 0;
  }

  /** The width that fits the widest of `texts` on one line. */
  measureWidth(texts: readonly string[], style: TextStyle): number {
    const document = this.styled(style);
    return Math.ceil(Math.max(0, ...texts.map(text => document.widthOfString(printable(text)))));
  }

  /** Returns the height that the text took. It does not move `y`. */
  write(
    text: string,
    style: TextStyle,
    {x = margin, y = this.y, width = contentWidth, align}: TextBox = {},
  ): number {
    return text
      ? this.styled(style).text(printable(text), x, y, {width, align, height: pageSize.height - y})
          .y - y
      : 0;
  }

  /** Writes a text of any length across the page, and on over further pages. */
  flow(text: string, style: TextStyle): void {
    this.y = this.styled(style).text(printable(text), margin, this.y, {width: contentWidth}).y;
  }

  rule({x = margin, y = this.y, width = contentWidth}: TextBox = {}): void {
    this.document
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.75)
      .stroke(ink.divider);
  }

  /** Starts a new page unless this height still fits, and says whether it did. */
  makeRoom(height: number): boolean {
    const isFull = this.y + height > contentBottom && this.y > margin;
    if (isFull) {
      this.document.addPage();
      this.y = margin;
    }
    return isFull;
  }

  private styled(style: TextStyle) {
    const [weight, size, color] = textStyles[style];
    return this.document.font(weight).fontSize(size).fillColor(color);
  }
}
