/** When the assistant speaks and when it stops. These run inside webhooks, and read nothing more there. */
import * as commands from '@domain/assistant/commands';
import type {Conversation} from '@domain/inbox/conversation';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import {handle} from '@server/core/commands/handle';
import {enqueue} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {answerJob} from './answer';
import {handOff} from './handOff';
import {latestMessages} from './history';
import {startsOn} from './settings';

/** How long a customer has to add to what they wrote. */
const pause = seconds(3);
const mostUnsent = 5;

function callForAnswer(unit: Unit, conversation: Conversation, messageIds: string[]) {
  const messageId = messageIds.at(-1);
  unit.store.conversations.update(conversation, {
    aiEnabled: true,
    aiQueue: messageIds.slice(-commands.linesRemembered),
  });
  if (messageId) {
    enqueue(unit, answerJob, {conversationId: conversation.id, messageId}, {delay: pause});
  }
}

const isUntouched = ({aiQueue, assigneeUid, firstResponseAt}: Conversation) =>
  !aiQueue && !assigneeUid && !firstResponseAt;

export const followMessages = react('messages', async ({before, after}, unit) => {
  if (
    before ||
    !after ||
    after.claimedBy ||
    (after.author !== 'customer' && after.author !== 'agent')
  ) {
    return;
  }
  // Whoever adds a message has its conversation in the unit already.
  const conversation = await unit.store.conversations.get(after.conversationId);
  if (!conversation) {
    return;
  }
  if (after.author === 'agent') {
    // Also a colleague who answers from the provider's own app.
    unit.store.conversations.update(conversation, {aiEnabled: false, aiQueue: []});
  } else if (
    conversation.aiEnabled ||
    (isUntouched(conversation) && startsOn(unit, after.channelType))
  ) {
    callForAnswer(unit, conversation, [...(conversation.aiQueue ?? []), after.id]);
  }
});

export const handOffUndelivered = react('messages', async ({before, after}, unit) => {
  if (after?.author === 'ai' && after.status === 'failed' && before?.status !== 'failed') {
    const conversation = await unit.store.conversations.get(after.conversationId);
    if (conversation?.aiEnabled && conversation.status === 'open') {
      await handOff(unit, conversation, {reason: 'undelivered'}, []);
    }
  }
});

export const fallSilent = react('conversations', async ({before, after}, unit) => {
  const {store, actor} = unit;
  if (after?.aiQueue?.length && (after.status === 'closed' || !after.aiEnabled)) {
    store.conversations.update(after, {aiQueue: []});
  }
  // A reply that waits for a busy provider would otherwise arrive after the agent's.
  if (before?.aiEnabled && after && !after.aiEnabled && actor.kind !== 'assistant') {
    (await latestMessages(unit, {conversationId: after.id}, mostUnsent))
      .filter(
        ({author, status, sendingSince}) =>
          author === 'ai' && status === 'pending' && !sendingSince,
      )
      .forEach(message => store.messages.remove(message));
  }
});

export const switchAssistant = handle(
  commands.switchAssistant,
  async (unit, {conversationId, isOn}) => {
    const conversation = await unit.store.conversations.require(conversationId);
    if (!isOn) {
      unit.store.conversations.update(conversation, {aiEnabled: false, aiQueue: []});
    } else if (!unit.services.model) {
      throw new Refusal('ai-not-set-up');
    } else if (!conversation.aiEnabled) {
      const latest = conversation.waitingSince ? await latestMessages(unit, {conversationId}) : [];
      const unanswered = latest
        .slice(latest.findLastIndex(({author}) => author === 'agent' || author === 'ai') + 1)
        .filter(({author, claimedBy}) => author === 'customer' && !claimedBy);
      callForAnswer(
        unit,
        conversation,
        unanswered.map(({id}) => id),
      );
    }
  },
);
