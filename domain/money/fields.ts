import Big from 'big.js';
import {z} from 'zod';
import type {RefusalValues} from '../kernel/Refusal';
import {readingsOf, toMoney} from './decimal';

/** A number as people type it, with either decimal mark, read into a decimal string. */
const typedDecimal = (most: number, places: number) =>
  z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => {
      const refuse = (message: string, params?: RefusalValues) => {
        context.issues.push({code: 'custom', input: text, message, params});
        return z.NEVER;
      };
      const readings = readingsOf(text).map(reading => new Big(reading));
      const [amount, otherAmount] = readings.filter(reading => reading.lte(most));
      if (!amount) {
        return readings.length > 0 ? refuse('too-large', {limit: most}) : refuse('not-a-number');
      }
      if (otherAmount) {
        return refuse('ambiguous-number', {text});
      }
      if (amount.lt(0)) {
        return refuse('too-small', {limit: 0});
      }
      return amount.round(places).eq(amount)
        ? amount.toFixed()
        : refuse('too-many-decimals', {limit: places});
    });

export const mostMoney = 9_999_999_999;

export const money = typedDecimal(mostMoney, 2).transform(toMoney);
export const percentage = typedDecimal(100, 3);
