import fc from 'fast-check';
import {quoteTotals} from '@domain/quotes/quoteTotals';
import {totalRows} from '@domain/quotes/wording';

test('2 × 100.00 at 10% discount and 18% tax is 212.40', () => {
  expect(
    quoteTotals({lines: [{qty: 2, unitPrice: '100.00', discountPct: '10'}], taxRate: '18'}),
  ).toEqual({subtotal: '180.00', tax: '32.40', rounding: '0.00', total: '212.40', net: '180.00'});
});

test('a shelf price of 59.90 totals 59.90 when prices include tax', () => {
  expect(
    quoteTotals({
      lines: [{qty: 1, unitPrice: '59.90', discountPct: '0'}],
      taxRate: '18',
      pricesIncludeTax: true,
    }),
  ).toMatchObject({total: '59.90', net: '50.76', tax: '9.14'});
});

test('rounding happens once, and a row shows what it changed', () => {
  const line = {qty: 1, unitPrice: '0.05', discountPct: '50'};
  expect(
    totalRows({lines: [line, line, line], taxRate: '0'}, 'en').map(
      ({label, amount}) => `${label} ${amount}`,
    ),
  ).toEqual(['Subtotal 0.09', 'Tax (0%) 0.00', 'Rounding -0.01', 'Total 0.08']);
});

test('totals agree with integer arithmetic, and the printed figures add up', () => {
  const whole = 100_000n;
  const thousandths = fc.bigInt(0n, whole);
  const line = fc.record({
    qty: fc.integer({min: 1, max: 99_999}),
    cents: fc.bigInt(0n, 10n ** 10n),
    discount: thousandths,
  });
  const written = (units, places) =>
    String(units)
      .padStart(places + 1, '0')
      .replace(new RegExp(`(\\d{${places}})$`), '.$1');
  const inCents = amount => BigInt(amount.replace('.', ''));

  fc.assert(
    fc.property(
      fc.array(line, {maxLength: 20}),
      thousandths,
      fc.boolean(),
      (lines, rate, pricesIncludeTax) => {
        const {subtotal, tax, rounding, total} = quoteTotals({
          lines: lines.map(({qty, cents, discount}) => ({
            qty,
            unitPrice: written(cents, 2),
            discountPct: written(discount, 3),
          })),
          taxRate: written(rate, 3),
          pricesIncludeTax,
        });
        const scaled =
          lines.reduce(
            (soFar, {qty, cents, discount}) => soFar + BigInt(qty) * cents * (whole - discount),
            0n,
          ) * (pricesIncludeTax ? whole : whole + rate);
        expect(inCents(total)).toBe((scaled + whole ** 2n / 2n) / whole ** 2n);
        expect(inCents(subtotal) + (pricesIncludeTax ? 0n : inCents(tax)) + inCents(rounding)).toBe(
          inCents(total),
        );
      },
    ),
  );
});
