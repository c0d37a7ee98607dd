import type {Language} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import {
  datesIn,
  figureOf,
  rangeBefore,
  type Figure,
  type FigureRequest,
  type Part,
} from '@domain/reports/figures';
import {linesOf, totalsIdsOf, type Dimension} from '@domain/reports/totals';
import type {DateRange} from '@domain/time/dateRanges';
import {formatsOf} from '@domain/workspace/formats';
import type {Unit} from '@server/core/store/Unit';
import {wording} from './wording';

export interface Reading {
  range: DateRange;
  language: Language;
  /** Each part's name is a read, so a screen asks only for the largest. */
  mostParts?: number;
}

async function recordNamed(
  {store}: Unit,
  dimension: Dimension,
  key: string,
): Promise<{name: string; order?: number} | null> {
  switch (dimension) {
    case 'agent':
      return store.members.get(key).then(member => member && {name: member.displayName});
    case 'stage':
      return store.stages.get(key);
    case 'campaign':
      return store.campaigns.get(key);
    default:
      return null;
  }
}

/** Stages and scores come in their own order, and the rest stay largest first. */
async function labelled(unit: Unit, dimension: Dimension, parts: Part[], language: Language) {
  const {labels, gone} = wording[language];
  const named = await Promise.all(
    parts.map(async part => {
      const record = await recordNamed(unit, dimension, part.key);
      return {
        part: {...part, label: labels[dimension]?.[part.key] ?? record?.name ?? gone},
        order: dimension === 'score' ? -Number(part.key) : (record?.order ?? 0),
      };
    }),
  );
  return named.sort((a, b) => a.order - b.order).map(({part}) => part);
}

/** The one source of every number in a report, an export or an answer. */
export async function readFigures(
  unit: Unit,
  requests: readonly FigureRequest[],
  {range, language, mostParts}: Reading,
): Promise<Figure[]> {
  const months = unique(
    datesIn({from: rangeBefore(range).from, to: range.to}).map(date => date.slice(0, 7)),
  );
  const lines = linesOf(await unit.store.totals.getMany(months.flatMap(totalsIdsOf)));
  const formats = formatsOf({...unit.workspace, language});
  return Promise.all(
    requests.map(async request => {
      const figure = figureOf(request, range, lines, formats.range);
      const {groupBy} = request;
      return groupBy && groupBy !== 'time'
        ? {
            ...figure,
            parts: await labelled(unit, groupBy, figure.parts.slice(0, mostParts), language),
          }
        : figure;
    }),
  );
}

export const partsOnScreen = 15;
