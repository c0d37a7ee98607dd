/** Report totals: sums by day and by who or what they belong to, kept a month to a document. */
import type {Instant} from '../kernel/fields';
import {unique} from '../kernel/lists';
import {toLocalDate, type LocalDate} from '../time/zonedTime';

export const dimensions = [
  'agent',
  'responder',
  'channel',
  'source',
  'stage',
  'score',
  'campaign',
] as const;
export type Dimension = (typeof dimensions)[number];
export type Slice = Partial<Record<Dimension, string | null>>;

export type Measure =
  | 'replies'
  | 'firstResponses'
  | 'firstResponseMs'
  | 'closed'
  | 'resolutions'
  | 'resolutionMs'
  | 'surveysSent'
  | 'surveysAnswered'
  | 'ratings'
  | 'ratingPoints'
  | 'ticketsResolved'
  | 'slaDecided'
  | 'slaMet'
  | 'stagesReached'
  | 'dealsClosed'
  | 'dealsWon'
  | 'revenueHundredths'
  | 'quotesAccepted'
  | 'appointmentsDone'
  | 'campaignSent'
  | 'campaignMeasured'
  | 'campaignDelivered'
  | 'campaignOpened'
  | 'campaignReplied';

/** Whole numbers only, so that adding and taking away never drifts. */
export type Amounts = Partial<Record<Measure, number>>;

export interface Contribution {
  at: Instant;
  slice: Slice;
  amounts: Amounts;
}

/** By day of the month, then slice, then measure. */
export type MonthOfTotals = Record<string, Record<string, Record<string, number>>>;

export interface Totals {
  id: string;
  days: MonthOfTotals;
  /** Change count by day of the month, from which a recount detects concurrent changes. */
  revisions?: Record<string, number>;
}

/** More shards take more writes a second, but a year beside the one before reads 25 of each. */
const shards = 3;

export const totalsIdsOf = (month: string) =>
  Array.from({length: shards}, (_, shard) => `${month}-${shard}`);

const keyOf = (slice: Slice) => dimensions.map(dimension => slice[dimension] ?? '').join('|');

/** By agent where there is one, so that one command touches one document. */
function shardOf({agent, campaign}: Slice) {
  return (
    [...(agent ?? campaign ?? '')].reduce((total, letter) => total + letter.charCodeAt(0), 0) %
    shards
  );
}

/** Adds contributions up into documents. With `sign` −1 it takes them away, and drops what is 0. */
export class Tally {
  private readonly cells = new Map<string, number>();

  constructor(private readonly zone: string) {}

  add(contributions: readonly Contribution[], sign = 1): this {
    for (const {at, slice, amounts} of contributions) {
      this.addLine({date: toLocalDate(at, this.zone), slice, amounts}, sign);
    }
    return this;
  }

  addLines(lines: readonly Line[], sign = 1): this {
    lines.forEach(line => this.addLine(line, sign));
    return this;
  }

  addLine({date, slice, amounts}: Line, sign: number): void {
    for (const [measure, amount] of Object.entries(amounts)) {
      const cell = [
        `${date.slice(0, 7)}-${shardOf(slice)}`,
        date.slice(8),
        keyOf(slice),
        measure,
      ].join(' ');
      this.cells.set(cell, (this.cells.get(cell) ?? 0) + sign * amount);
    }
  }

  documents(): Totals[] {
    const months: Record<string, MonthOfTotals> = {};
    for (const [cell, amount] of this.cells) {
      const [id = '', day = '', key = '', measure = ''] = cell.split(' ');
      if (amount !== 0) {
        (((months[id] ??= {})[day] ??= {})[key] ??= {})[measure] = amount;
      }
    }
    return Object.entries(months).map(([id, days]) => ({id, days}));
  }
}

export interface Line {
  date: LocalDate;
  slice: Slice;
  amounts: Amounts;
}

export const linesOf = (documents: readonly Totals[]): Line[] =>
  documents.flatMap(({id, days}) =>
    Object.entries(days).flatMap(([day, slices]) =>
      Object.entries(slices).map(([key, amounts]) => ({
        date: `${id.slice(0, 7)}-${day}`,
        slice: Object.fromEntries(
          key.split('|').flatMap((value, index) => (value ? [[dimensions[index], value]] : [])),
        ),
        amounts,
      })),
    ),
  );

/** Sums the `revisions` of each date over its shards. */
export function getRevisionsByDate(documents: readonly Totals[]): Record<LocalDate, number> {
  const revisionsByDate: Record<LocalDate, number> = {};
  for (const {id, revisions = {}} of documents) {
    for (const [day, revision] of Object.entries(revisions)) {
      const date = `${id.slice(0, 7)}-${day}`;
      revisionsByDate[date] = (revisionsByDate[date] ?? 0) + revision;
    }
  }
  return revisionsByDate;
}

/** Returns the dates on which any amount in `left` differs from that in `right`. */
export function getDifferingDates(left: Totals[], right: Totals[], zone: string): LocalDate[] {
  const difference = new Tally(zone).addLines(linesOf(left)).addLines(linesOf(right), -1);
  return unique(linesOf(difference.documents()).map(line => line.date));
}
