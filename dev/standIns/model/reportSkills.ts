import {fold} from '@domain/search/searchKeys';
import type {QuestionPlan} from '@server/features/reports/questionPrompt';
import type {Skills} from './Skill';

/** In each table the first pattern that matches decides. */
const metricWords = {
  funnel: /funnel|embudo/,
  winRate: /win rate|conver(t|sion)/,
  quotesAccepted: /quote|cotiza/,
  dealsWon: /deal|oportunidad/,
  revenue: /revenue|sell|sold|sales|ingres|vend|venta/,
  slaMet: /\bsla\b/,
  ticketsResolved: /ticket/,
  appointmentsDone: /appointment|citas/,
  resolutionTime: /resol/,
  firstResponseTime: /fast|quick|response time|rapid|tarda/,
  satisfaction: /happy|satisf|rating|calific/,
  campaignSent: /campa/,
  conversationsClosed: /conversa/,
  replies: /repl|respuest/,
};
const rangeWords = {
  yesterday: /yesterday|ayer/,
  today: /today|hoy/,
  lastWeek: /last week|semana pasada/,
  thisWeek: /week|semana/,
  lastMonth: /last month|mes pasado/,
  last90Days: /90|quarter|trimestre/,
  thisMonth: /month|\bmes\b/,
  lastYear: /last year|ano pasado/,
  thisYear: /year|\bano\b/,
};
const groupWords = {
  agent: /\bwho\b|agent|quien/,
  source: /source|origen/,
  channel: /channel|canal/,
  time: /trend|each day|by day|por dia/,
};

const firstMatch = (table: Record<string, RegExp>, text: string) =>
  Object.keys(table).find(name => table[name]?.test(text));

export const reportSkills: Skills = {
  report_question({messages}) {
    const {question, previous}: {question: string; previous?: QuestionPlan} = JSON.parse(
      messages.at(-1)?.content ?? '',
    );
    const text = fold(question);
    const earlier = /^\W*(and|what about|y)\b/.test(text) ? previous : undefined;
    const [, name] = /\b(?:did|by|for|de|vendió) (\p{Lu}\p{Ll}+)/u.exec(question) ?? [];
    return {
      answer: {
        metric: firstMatch(metricWords, text) ?? earlier?.metric ?? null,
        range: firstMatch(rangeWords, text) ?? earlier?.range ?? 'last30Days',
        groupBy: firstMatch(groupWords, text) ?? earlier?.groupBy ?? null,
        filter: name ? {dimension: 'agent', name} : (earlier?.filter ?? null),
      },
    };
  },
};
