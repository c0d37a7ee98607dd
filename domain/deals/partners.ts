import {z} from 'zod';
import type {FileLink} from '../files/records';
import {defineCommand, returns} from '../kernel/defineCommand';
import {recordId, shortName} from '../kernel/fields';
import type {Query} from '../kernel/query';
import {toMoney, type Decimal} from '../money/decimal';
import {percentage} from '../money/fields';
import {percentOf} from '../quotes/quoteTotals';
import {periodOf, type DateRange} from '../time/dateRanges';
import {localDate} from '../time/fields';
import type {Commission} from './records';

const permission = 'admin.partners';

export const commissionOn = (netValue: Decimal, commissionPct: Decimal) =>
  toMoney(percentOf(netValue, commissionPct));

export function commissionsWithin(
  {partnerId, ...range}: DateRange & {partnerId: string},
  zone: string,
): Query<Commission> {
  const {start, end} = periodOf(range, zone);
  return {where: {partnerId, at: {gte: start, lt: end}}, orderBy: '-at'};
}

export const savePartner = defineCommand({
  name: 'partners.save',
  permission,
  input: z.object({partnerId: recordId.optional(), name: shortName, commissionPct: percentage}),
  result: returns<{partnerId: string}>(),
});

export const deletePartner = defineCommand({
  name: 'partners.delete',
  permission,
  input: z.object({partnerId: recordId}),
});

const period = z.object({partnerId: recordId, from: localDate, to: localDate});

export const readStatement = defineCommand({
  name: 'partners.readStatement',
  permission,
  input: period,
  result: returns<{count: number; netValue: Decimal; amount: Decimal}>(),
});

export const exportStatement = defineCommand({
  name: 'partners.exportStatement',
  permission,
  input: period,
  result: returns<FileLink>(),
});
