/** One turn of the assistant: it answers everything in a conversation's queue, or hands over. */
import {isLooping, plainHandoff} from '@domain/assistant/handoff';
import {customerTexts, linesOf} from '@domain/assistant/lines';
import type {Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import {reasonOf} from '@server/core/services';
import {automatic, type Scope, type Unit} from '@server/core/store/Unit';
import {handOff} from './handOff';
import {latestMessages} from './history';
import {awaitsVoiceFile, hasUnheardVoice, listenTo} from './listen';
import {compose} from './model/compose';
import type {Handoff, Outcome} from './model/readAnswer';
import {readSettings} from './settings';

interface Cue {
  conversationId: string;
  /** The last of the queue when this turn was called for. */
  messageId: string;
  waits?: number;
}

interface Thread {
  conversation: Conversation;
  earlier: Message[];
  queued: Message[];
}

const voiceWait = {times: 10, delay: seconds(2)};

/** Null once an agent has taken over, this turn has been answered, or a later message has its own. */
async function conversationAt({store}: Unit, {conversationId, messageId}: Cue) {
  const conversation = await store.conversations.get(conversationId);
  return conversation?.aiEnabled && conversation.aiQueue?.at(-1) === messageId
    ? conversation
    : null;
}

async function readThread(unit: Unit, cue: Cue): Promise<Thread | null> {
  const conversation = await conversationAt(unit, cue);
  if (!conversation) {
    return null;
  }
  const {id: conversationId, aiQueue = []} = conversation;
  const latest = await latestMessages(unit, {conversationId});
  const queued = await unit.store.messages.getMany(aiQueue);
  return {
    conversation,
    earlier: latest.filter(({id}) => !aiQueue.includes(id)),
    queued: queued.sort((a, b) => a.createdAt - b.createdAt),
  };
}

async function decide(
  scope: Scope,
  cue: Cue,
  {conversation: {channelType, contactId}, earlier, queued}: Thread,
): Promise<Outcome> {
  const reason =
    plainHandoff(customerTexts(linesOf(queued))) ?? (queued.some(hasUnheardVoice) ? 'voice' : null);
  if (reason) {
    return {reason};
  }
  return compose(
    scope,
    {manner: await scope.batch(readSettings), channelType, lines: linesOf([...earlier, ...queued])},
    {
      contactId,
      commit: work =>
        scope.transact(async unit => {
          if ((await conversationAt(unit, cue))?.contactId !== contactId) {
            throw new Refusal('forbidden');
          }
          return work(unit);
        }),
    },
  );
}

function afterFailure({services}: Scope, error: unknown): Handoff {
  if (!(error instanceof Refusal)) {
    services.log.error('assistant failed', {reason: reasonOf(error)});
  }
  return {reason: error instanceof Refusal && error.code === 'ai-cap-reached' ? 'cap' : 'failure'};
}

async function conclude(unit: Unit, cue: Cue, {earlier, queued}: Thread, outcome: Outcome) {
  const conversation = await conversationAt(unit, cue);
  if (!conversation) {
    return;
  }
  const giveUp = (handoff: Handoff) =>
    handOff(unit, conversation, handoff, customerTexts(linesOf([...earlier, ...queued])));
  unit.store.conversations.update(conversation, {aiQueue: []});
  if ('reason' in outcome) {
    await giveUp(outcome);
  } else if (isLooping(earlier, outcome.text, unit.now)) {
    await giveUp({reason: 'loop'});
  } else if (await obstacleTo(unit, conversation, {})) {
    await giveUp({reason: 'undelivered'});
  } else {
    await queueMessage(unit, conversation, {
      purpose: 'reply',
      content: {text: outcome.text},
      citations: outcome.citations,
    });
  }
}

export const answerJob: JobDefinition<Cue> = defineJob({
  kind: 'assistant.answer',
  attempts: 3,
  async run(job, cue) {
    const scope = job.as(automatic('assistant'));
    const {waits = 0} = cue;
    const found = await scope.batch(unit => readThread(unit, cue));
    if (!found || found.queued.every(({deletedAt}) => deletedAt)) {
      return;
    }
    if (found.queued.some(awaitsVoiceFile) && waits < voiceWait.times) {
      await scope.batch(unit => enqueue(unit, answerJob, {...cue, waits: waits + 1}, voiceWait));
      return;
    }
    // Whatever stopped the earlier attempts must not leave the customer in silence.
    if (job.isLastAttempt) {
      await scope.batch(unit => conclude(unit, cue, found, {reason: 'failure'}));
      return;
    }
    const thread = {
      ...found,
      queued: await Promise.all(found.queued.map(message => listenTo(scope, message))),
    };
    const outcome = await decide(scope, cue, thread).catch((error: unknown) =>
      afterFailure(scope, error),
    );
    await scope.batch(unit => conclude(unit, cue, thread, outcome));
  },
});
