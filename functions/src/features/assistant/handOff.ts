import {handoffText, toTeam} from '@domain/assistant/wording';
import type {Conversation} from '@domain/inbox/conversation';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import type {Unit} from '@server/core/store/Unit';
import {writeNote} from '../notes/writeNote';
import {announceHandoff} from '../notifications/waiting';
import type {Handoff} from './model/readAnswer';

const linesQuoted = 3;
const longestQuote = 200;

/** `said` is what the customer has written, which stands in for a summary when the model gave none. */
export async function handOff(
  unit: Unit,
  conversation: Conversation,
  {reason, summary}: Handoff,
  said: string[],
): Promise<void> {
  const {
    store,
    workspace: {language},
    now,
  } = unit;
  const wording = toTeam[language];
  if (reason !== 'undelivered' && !(await obstacleTo(unit, conversation, {}))) {
    await queueMessage(unit, conversation, {
      purpose: 'reply',
      content: {text: handoffText(reason, said, language)},
    });
  }
  // Being told to wait is no answer, so the customer still counts as waiting.
  const {waitingSince, firstResponseAt, firstResponseBy, unread} = conversation;
  store.conversations.update(conversation, {
    aiEnabled: false,
    assigneeUid: null,
    snoozedUntil: null,
    waitingSince: waitingSince ?? now,
    unread: Math.max(1, unread),
    firstResponseAt,
    firstResponseBy,
  });
  const quotes = said
    .slice(-linesQuoted)
    .map(text => `${wording.customer}: “${text.slice(0, longestQuote)}”`);
  writeNote(
    unit,
    conversation.contactId,
    [`${wording.handedOver} ${wording.reason[reason]}`, ...(summary ? [summary] : quotes)].join(
      '\n',
    ),
  );
  await announceHandoff(unit, conversation);
}
