import type {Instant} from '../kernel/fields';
import type {DateRange, RangeName} from '../time/dateRanges';
import type {Figure, FigureRequest} from './figures';

/** These need no model. */
export const suggestedQuestions = {
  revenue: {metric: 'revenue', range: 'thisMonth', groupBy: 'time'},
  bestSeller: {metric: 'dealsWon', range: 'last30Days', groupBy: 'agent'},
  speed: {metric: 'firstResponseTime', range: 'last7Days', groupBy: 'responder'},
  happiness: {metric: 'satisfaction', range: 'last30Days', groupBy: null},
} as const satisfies Record<string, FigureRequest & {range: RangeName}>;

export type SuggestionName = keyof typeof suggestedQuestions;
export const suggestionNames = Object.keys(suggestedQuestions) as SuggestionName[];

/** One exchange with the executive assistant. */
export interface ReportQuestion {
  id: string;
  uid: string;
  text: string;
  /** Null when no metric answers the question. */
  answer: {range: DateRange; figure: Figure} | null;
  at: Instant;
}
