import {readSurveyAnswer, surveyMessage} from '@domain/surveys/survey';
import {days} from '@domain/time/durations';
import type {CustomerMessage, Feature} from '@server/core/Feature';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import {react, type Unit} from '@server/core/store/Unit';

/** After this, a bare number is more likely the start of something new. */
const typedAnswerPeriod = days(7);

const askOnFirstClosing = react('conversations', async ({before, after}, unit) => {
  if (before?.status !== 'open' || after?.status !== 'closed' || after.survey !== null) {
    return;
  }
  const {store, workspace} = unit;
  const canAsk = !(await obstacleTo(unit, after, {purpose: 'survey'}));
  if (canAsk) {
    await queueMessage(unit, after, {
      purpose: 'survey',
      content: surveyMessage(workspace.name, workspace.language),
    });
  }
  store.conversations.update(after, {survey: canAsk ? 'sent' : 'skipped'});
});

/** A survey that the channel turned down counts as skipped, until a retry gets it through. */
const followDelivery = react('messages', async ({before, after}, {store}) => {
  if (
    !before ||
    after?.purpose !== 'survey' ||
    (before.status === 'failed') === (after.status === 'failed')
  ) {
    return;
  }
  const conversation = await store.conversations.get(after.conversationId);
  if (conversation && conversation.survey !== 'answered') {
    store.conversations.update(conversation, {
      survey: after.status === 'failed' ? 'skipped' : 'sent',
    });
  }
});

async function claimAnswer({store}: Unit, {conversation, content, at}: CustomerMessage) {
  const {id, survey, closedAt, contactId, contactName, assigneeUid, closedByUid} = conversation;
  // In a reopened conversation a typed "2" answers the agent; a tapped score is always a score.
  const awaitsTypedAnswer =
    survey === 'sent' && closedAt !== null && at - closedAt <= typedAnswerPeriod;
  const answer = (content.choiceId || awaitsTypedAnswer) && readSurveyAnswer(content);
  if (!answer) {
    return false;
  }
  if (survey === 'sent') {
    store.csatResponses.create({
      ...answer,
      id,
      conversationId: id,
      contactId,
      contactName,
      agentUid: assigneeUid ?? closedByUid,
      at,
    });
    store.conversations.update(conversation, {survey: 'answered'});
  }
  return true;
}

export const surveysFeature: Feature = {
  name: 'surveys',
  reactions: [askOnFirstClosing, followDelivery],
  claimMessage: claimAnswer,
};
