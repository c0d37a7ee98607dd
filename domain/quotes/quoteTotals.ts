import Big from 'big.js';
import {sumOfMoney, toMoney, type Decimal} from '../money/decimal';

interface PricedLine {
  qty: number;
  unitPrice: Big.BigSource;
  discountPct: Big.BigSource;
}

export interface Taxing {
  taxRate: Big.BigSource;
  pricesIncludeTax?: boolean;
}

/** As printed: the subtotal, any tax on top and the rounding add up to the total. */
export interface QuoteTotals {
  /** The sum of the lines as each is printed. */
  subtotal: Decimal;
  tax: Decimal;
  rounding: Decimal;
  total: Decimal;
  /** The amount before tax. */
  net: Decimal;
}

// Multiplying is exact, where dividing by 100 would round at the twentieth place.
export const percentOf = (amount: Big.BigSource, percent: Big.BigSource) =>
  new Big(amount).times(percent).times('0.01');

export const lineAmount = ({qty, unitPrice, discountPct}: PricedLine) =>
  percentOf(new Big(unitPrice).times(qty), new Big(100).minus(discountPct));

/** The total is exact until it is rounded half-up, once. */
export function quoteTotals({
  lines,
  taxRate,
  pricesIncludeTax = false,
}: Taxing & {lines: readonly PricedLine[]}): QuoteTotals {
  const amounts = lines.map(lineAmount);
  const exact = amounts.reduce((soFar, amount) => soFar.plus(amount), new Big(0));
  const withTax = new Big(100).plus(taxRate);

  const subtotal = sumOfMoney(amounts.map(toMoney));
  const total = toMoney(pricesIncludeTax ? exact : percentOf(exact, withTax));
  const net = toMoney(pricesIncludeTax ? exact.times(100).div(withTax) : exact);
  const tax = toMoney(pricesIncludeTax ? new Big(total).minus(net) : percentOf(exact, taxRate));
  const rounding = toMoney(new Big(total).minus(subtotal).minus(pricesIncludeTax ? 0 : tax));
  return {subtotal, tax, rounding, total, net};
}
