import {groupBy, sum} from '../kernel/lists';
import {daysIn, type DateRange} from '../time/dateRanges';
import {addDays, startOfWeek, type LocalDate} from '../time/zonedTime';
import {metrics, type MetricName} from './metrics';
import type {Dimension, Line, Measure} from './totals';

export const longestRangeDays = 366;

export interface FigureRequest {
  metric: MetricName;
  groupBy: Dimension | 'time' | null;
  filter?: {dimension: Dimension; key: string; label: string};
}

export interface Part {
  key: string;
  label: string;
  value: number | null;
}

/** A null value means no data, which is not the same as 0. */
export interface Figure extends FigureRequest {
  value: number | null;
  /** Over as many days just before. */
  previous: number | null;
  parts: Part[];
}

export const rangeBefore = (range: DateRange): DateRange => ({
  from: addDays(range.from, -daysIn(range)),
  to: addDays(range.from, -1),
});

export const datesIn = (range: DateRange) =>
  Array.from({length: daysIn(range)}, (_, index) => addDays(range.from, index));

function valueOf(name: MetricName, lines: readonly Line[]): number | null {
  const total = (measure: Measure) => sum(lines.map(({amounts}) => amounts[measure] ?? 0));
  const {sum: measure, per} = metrics[name];
  if (lines.length === 0) {
    return null;
  }
  return per ? total(measure) / total(per) : total(measure);
}

/** Days, weeks or months, whichever gives a readable number of steps. */
function stepsOf(range: DateRange): DateRange[] {
  const length = daysIn(range);
  const stepOf = (date: LocalDate) =>
    length <= 31 ? date : length <= 183 ? startOfWeek(date) : date.slice(0, 7);
  return [...groupBy(datesIn(range), stepOf).values()].map(dates => ({
    from: dates[0],
    to: dates.at(-1) ?? dates[0],
  }));
}

const within = (lines: readonly Line[], {from, to}: DateRange) =>
  lines.filter(({date}) => date >= from && date <= to);

/** Parts by time are labelled; the caller names the others, whose keys are ids. */
export function figureOf(
  request: FigureRequest,
  range: DateRange,
  all: readonly Line[],
  labelOf: (step: DateRange) => string,
): Figure {
  const {metric, groupBy: by, filter} = request;
  const {sum: measure, per = measure} = metrics[metric];
  const relevant = all.filter(
    ({amounts, slice}) => amounts[per] && (!filter || slice[filter.dimension] === filter.key),
  );
  const lines = within(relevant, range);

  let parts: Part[] = [];
  if (by === 'time') {
    parts = stepsOf(range).map(step => ({
      key: step.from,
      label: labelOf(step),
      value: valueOf(metric, within(lines, step)),
    }));
  } else if (by) {
    parts = [...groupBy(lines, ({slice}) => slice[by])]
      .flatMap(([key, own]) => (key ? {key, label: key, value: valueOf(metric, own)} : []))
      .sort((a, b) => (b.value ?? 0) - (a.value ?? 0));
  }
  return {
    ...request,
    parts,
    value: valueOf(metric, lines),
    previous: valueOf(metric, within(relevant, rangeBefore(range))),
  };
}
