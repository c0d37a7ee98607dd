import {addDays, calendar, dateOf, startOfDay, startOfWeek, type LocalDate} from './zonedTime';

/** Whole days in the workspace's zone, both ends included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const daysIn = ({from, to}: DateRange) => calendar(to).diff(calendar(from), 'day') + 1;

export const periodOf = ({from, to}: DateRange, zone: string) => ({
  start: startOfDay(from, zone),
  end: startOfDay(addDays(to, 1), zone),
});

const lastDays = (count: number) => (today: LocalDate) => ({
  from: addDays(today, 1 - count),
  to: today,
});
const soFar = (unit: 'month' | 'year') => (today: LocalDate) => ({
  from: dateOf(calendar(today).startOf(unit)),
  to: today,
});
const previous = (unit: 'month' | 'year') => (today: LocalDate) =>
  soFar(unit)(addDays(soFar(unit)(today).from, -1));

/** The range that each everyday phrase means on a given day. */
export const namedRanges = {
  today: lastDays(1),
  yesterday: (today: LocalDate) => lastDays(1)(addDays(today, -1)),
  thisWeek: (today: LocalDate) => ({from: startOfWeek(today), to: today}),
  lastWeek: (today: LocalDate) => lastDays(7)(addDays(startOfWeek(today), -1)),
  last7Days: lastDays(7),
  last30Days: lastDays(30),
  last90Days: lastDays(90),
  thisMonth: soFar('month'),
  lastMonth: previous('month'),
  thisYear: soFar('year'),
  lastYear: previous('year'),
  last12Months: lastDays(365),
} satisfies Record<string, (today: LocalDate) => DateRange>;

export type RangeName = keyof typeof namedRanges;
