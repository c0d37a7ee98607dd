import {channelTraits} from '@domain/channels/channelTypes';
import {minutes} from '@domain/time/durations';
import {askModel} from '@server/core/ai/askModel';
import type {Scope} from '@server/core/store/Unit';
import {Toolbox, type Reach} from '../tools/Toolbox';
import {openingTurns, type Situation} from './prompt';
import {answerSchema, handoffTool, readAnswer, readHandoff, type Outcome} from './readAnswer';

const mostRounds = 6;
const mostCallsAtOnce = 6;
const longestThought = minutes(2);

/** Lets the model use its tools until it answers or gives up. A model failure is thrown as a refusal. */
export async function compose(
  scope: Scope,
  situation: Situation,
  reach: Pick<Reach, 'contactId' | 'commit'>,
): Promise<Outcome> {
  const {clock} = scope.services;
  const deadline = clock() + longestThought;
  const toolbox = new Toolbox(scope, {
    ...reach,
    allowedSources: situation.manner.allowedSources,
    isPublic: channelTraits[situation.channelType].isPublic,
  });
  const tools = [...toolbox.offered, handoffTool];
  const turns = openingTurns(scope, situation);

  for (let round = 0; round < mostRounds && clock() < deadline; round++) {
    const {content, toolCalls} = await askModel(scope, {turns, tools, answerSchema});
    const givingUp = toolCalls.find(({name}) => name === handoffTool.name);
    if (givingUp) {
      return readHandoff(givingUp);
    }
    if (toolCalls.length === 0) {
      return readAnswer(content, toolbox, situation);
    }
    if (toolCalls.length > mostCallsAtOnce) {
      break;
    }
    turns.push({role: 'assistant', content, toolCalls});
    for (const call of toolCalls) {
      turns.push({role: 'tool', toolCallId: call.id, content: await toolbox.run(call)});
    }
  }
  return {reason: 'loop'};
}
