import type {Language} from '@domain/kernel/fields';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import * as commands from '@domain/reports/commands';
import type {FigureRequest} from '@domain/reports/figures';
import {metrics, type MetricName} from '@domain/reports/metrics';
import {suggestedQuestions, type ReportQuestion} from '@domain/reports/questions';
import {fold} from '@domain/search/searchKeys';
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

async function planWithModel(scope: Scope, text: string): Promise<QuestionPlan> {
  const earlier = await scope.batch(({store}) =>
    store.reportQuestions.first({where: {uid: scope.actor.uid}, orderBy: '-at'}),
  );
  return askForJson(
    scope,
    'report_question',
    questionPlan,
    questionTurns(text, earlier?.answer, todayIn(scope)),
  );
}

/** A name that fits one part filters by it. One that fits several shows them all, rather than guess. */
async function narrow(
  unit: Unit,
  metric: MetricName,
  {dimension, name}: NonNullable<QuestionPlan['filter']>,
  reading: Reading,
): Promise<Partial<FigureRequest>> {
  const [whole] = await readFigures(unit, [{metric, groupBy: dimension}], reading);
  const matches =
    whole?.parts.filter(({key, label}) => key === name || fold(label).includes(fold(name))) ?? [];
  const [{key, label} = {key: '', label: name.slice(0, 60)}] = matches;
  return matches.length > 1 ? {groupBy: dimension} : {filter: {dimension, key, label}};
}

async function answerOf(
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
    ...(filter && (await narrow(unit, metric, filter, {range, language}))),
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
    const answer = await steps.batch(unit => answerOf(unit, plan, language));
    await steps.commit(
      ({store, actor, now}) =>
        store.reportQuestions.create({uid: actor.uid, text, answer, at: now}).id,
    );
  },
);
