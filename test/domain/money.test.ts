import fc from 'fast-check';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import {decimalMarkOf, fromHundredths, toHundredths} from '@domain/money/decimal';
import {money, percentage} from '@domain/money/fields';

test.each([
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1 234,5', '1234.50'],
  ['59,9', '59.90'],
  ['S/. 12', '12.00'],
  ['12,50 €', '12.50'],
  ['1.234.567', '1234567.00'],
  ['.5', '0.50'],
])('the price %j is %s', (typed, amount) => {
  expect(money.parse(typed)).toBe(amount);
});

test.each([
  ['1.234', 'ambiguous-number'],
  ['1,23,4', 'not-a-number'],
  ['1e3', 'not-a-number'],
  ['-1', 'too-small'],
  ['0.001', 'too-many-decimals'],
  ['', 'required'],
])('the price %j is refused as %s', (typed, code) => {
  expect(() => parseOrRefuse(money, typed)).toThrow(code);
});

test('a percentage has only one reading that fits', () => {
  expect(percentage.parse('8.875')).toBe('8.875');
  expect(() => parseOrRefuse(percentage, '101')).toThrow('too-large');
});

test('a column settles its decimal mark unless it is silent or mixed', () => {
  expect(
    [
      ['1.234', '12,5'],
      ['1.234', '7'],
      ['1.5', '1,5'],
    ].map(decimalMarkOf),
  ).toEqual([',', null, null]);
});

test('any amount, written as any of these countries writes it, reads back exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 2e9}),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'pt-BR'),
      (hundredths, locale) => {
        const amount = money.parse(
          (hundredths / 100).toLocaleString(locale, {minimumFractionDigits: 2}),
        );
        expect([amount, toHundredths(amount)]).toEqual([fromHundredths(hundredths), hundredths]);
      },
    ),
  );
});
