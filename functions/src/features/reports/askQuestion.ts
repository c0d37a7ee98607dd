import type {Language} from '@domain/kernel/fields';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import * as commands from '@domain/reports/commands';
import type {FigureRequest} from '@domain/reports/figures';
import {metrics, type MetricName} from '@domain/reports/metrics';
import {suggestedQuestions, type ReportQuestion} from '@domain/reports/questions';
import {wordsOf} from '@domain/search/searchKeys';
import {namedRanges} from '@domain/time/dateRanges';
import {toLocalDate} from '@domain/time/zonedTime';
import {askForJson} from '@server/core/ai/askModel';
import {requirePermission} from '@server/core/commands/admit';
import {handleInSteps} from '@server/core/commands/handle';
import type {Scope, Unit} from '@server/core/store/Unit';
import {questionPlan, questionTurns, type QuestionPlan} from './questionPrompt';
import {partsOnScreen, readFigures, type Reading} from './readFigures';

const todayIn = ({services, workspace}: Pick<Scope, 'services' | 'workspace'>) =>
  toLocalDate(services.clock(), workspace.timeZone);

/** How many recent questions are searched for the answer that a follow-up refers to. */
const maxLookbackCount = 5;

async function planWithModel(scope: Scope, text: string): Promise<QuestionPlan> {
  const recentQuestions = await scope.batch(({store}) =>
    store.reportQuestions.find({
      where: {uid: scope.actor.uid},
      orderBy: '-at',
      limit: maxLookbackCount,
    }),
  );
  const previousAnswer = recentQuestions.find(({answer}) => answer)?.answer;
  return askForJson(
    scope,
    'report_question',
    questionPlan,
    questionTurns(text, previousAnswer, todayIn(scope)),
  );
}

/** Whole words only, so that `Ana` does not select Mariana, nor `Luis` Luisa. */
const containsWords = (label: string, name: string) =>
  wordsOf(name).every(word => wordsOf(label).includes(word));

/** Filters by the one part that `name` matches. If it matches several, groups by `dimension`. */
async function resolveFilter(
  unit: Unit,
  metric: MetricName,
  {dimension, name}: NonNullable<QuestionPlan['filter']>,
  reading: Reading,
): Promise<Partial<FigureRequest>> {
  const [grouped] = await readFigures(unit, [{metric, groupBy: dimension}], reading);
  const matches =
    grouped?.parts.filter(({key, label}) => key === name || containsWords(label, name)) ?? [];
  const [{key, label} = {key: '', label: name.slice(0, 60)}] = matches;
  return matches.length > 1 ? {groupBy: dimension} : {filter: {dimension, key, label}};
}

async function computeAnswer(
  unit: Unit,
  {metric, groupBy, filter, ...plan}: QuestionPlan,
  language: Language,
): Promise<ReportQuestion['answer']> {
  if (
    !metric ||
    [groupBy, filter?.dimension].some(by => by && by !== 'time' && !metrics[metric].by.includes(by))
  ) {
    return null;
  }
  requirePermission(unit.actor, metrics[metric].permission);
  const range =
    typeof plan.range === 'string'
      ? namedRanges[plan.range](todayIn(unit))
      : parseOrRefuse(commands.reportRange, plan.range);
  const request: FigureRequest = {
    metric,
    groupBy: metric === 'funnel' ? 'stage' : groupBy,
    ...(filter && (await resolveFilter(unit, metric, filter, {range, language}))),
  };
  const [figure] = await readFigures(unit, [request], {range, language, mostParts: partsOnScreen});
  return figure ? {range, figure} : null;
}

export const askQuestion = handleInSteps(
  commands.askQuestion,
  async (steps, {text, suggestion, language}) => {
    const plan = suggestion
      ? {...suggestedQuestions[suggestion], filter: null}
      : await planWithModel(steps, text);
    const answer = await steps.batch(unit => computeAnswer(unit, plan, language));
    await steps.commit(
      ({store, actor, now}) =>
        store.reportQuestions.create({uid: actor.uid, text, answer, at: now}).id,
    );
  },
);
