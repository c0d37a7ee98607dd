import Big from 'big.js';

/** An exact number as text, such as `1234.50`. All money is held this way. */
export type Decimal = string;

export type DecimalMark = '.' | ',';

export const toMoney = (amount: Big.BigSource): Decimal =>
  new Big(amount).toFixed(2, Big.roundHalfUp);

export const sumOfMoney = (amounts: readonly Big.BigSource[]): Decimal =>
  toMoney(amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0)));

/** For totals that Firestore adds up, which it cannot do with text. */
export const toHundredths = (amount: Decimal): number =>
  new Big(toMoney(amount)).times(100).toNumber();
export const fromHundredths = (hundredths: number): Decimal =>
  toMoney(new Big(hundredths).div(100));

/** A sign and digits with separators, between an optional currency such as `S/.`, `$` or `EUR`. */
const writtenNumber =
  /^(-?)(?:S\/\.?|[A-Z]{0,2}[$€£¥₡₲]|[A-Z]{3})?\s*(-?)([\d.,'’\s]*\d)[.,]?\s*(?:[$€£¥%]|[A-Z]{3})?$/;

const notations = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};
const longestNumber = 40;

/** The number that the text is when `mark` is its decimal mark, or null if it then is none. */
export function readDecimalWith(text: string, mark: DecimalMark): Decimal | null {
  const [, signBefore, signAfter, digits] =
    (text.length <= longestNumber && writtenNumber.exec(text.trim())) || [];
  const parts = digits ? notations[mark].exec(digits) : null;
  if (!parts) {
    return null;
  }
  const [, whole = '', fraction = '0'] = parts;
  return new Big(
    `${signBefore || signAfter}${whole.replace(/\D/g, '') || 0}.${fraction}`,
  ).toFixed();
}

/** Every number that the text could be: none, one, or two for the likes of `1.234`. */
export function readingsOf(text: string): Decimal[] {
  return [...new Set([readDecimalWith(text, '.'), readDecimalWith(text, ',')])].filter(
    reading => reading !== null,
  );
}

/** The decimal mark of a column of numbers, when at least one of them settles it and none disagrees. */
export function decimalMarkOf(texts: Iterable<string>): DecimalMark | null {
  const settled = new Set<DecimalMark>();
  for (const text of texts) {
    const [withPoint, withComma] = [readDecimalWith(text, '.'), readDecimalWith(text, ',')];
    if ((withPoint === null) !== (withComma === null)) {
      settled.add(withPoint === null ? ',' : '.');
    }
  }
  const [mark = null] = settled;
  return settled.size === 1 ? mark : null;
}
