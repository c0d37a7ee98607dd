import type {Conversation} from '@domain/inbox/conversation';
import type {MessageContent} from '@domain/inbox/message';
import type {Instant} from '@domain/kernel/fields';
import {readSurveyAnswer, surveyMessage} from '@domain/surveys/survey';
import {days, seconds} from '@domain/time/durations';
import {formatsOf} from '@domain/workspace/formats';
import type {CustomerMessage, Feature} from '@server/core/Feature';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import {react, type Unit} from '@server/core/store/Unit';
import {standardTemplateContent} from '../templates/standardTemplates';

/** After this, a bare number is more likely the start of something new. */
const typedAnswerPeriod = days(7);
/** Most providers truncate message times to whole seconds. */
const timestampResolution = seconds(1);
const maxSearchedConversations = 5;

/** In plain words while the reply window is open, else as its template. Null when neither can go. */
async function surveyFor(unit: Unit, conversation: Conversation): Promise<MessageContent | null> {
  const {store, workspace} = unit;
  const plain = surveyMessage(workspace.name, workspace.language);
  const obstacle = await obstacleTo(unit, conversation, {purpose: 'survey'});
  // Someone who never wrote has had no conversation to rate.
  if (obstacle !== 'window-shut' || conversation.firstCustomerMessageAt === null) {
    return obstacle ? null : plain;
  }
  const templated = await standardTemplateContent(unit, {
    use: 'survey',
    channel: {id: conversation.channelId},
    contact: await store.contacts.get(conversation.contactId),
    values: {date: formatsOf(workspace).date(conversation.lastMessageAt)},
  });
  return templated && {...templated, choices: plain.choices};
}

const askOnFirstClosing = react('conversations', async ({before, after}, unit) => {
  if (before?.status !== 'open' || after?.status !== 'closed' || after.survey !== null) {
    return;
  }
  const content = await surveyFor(unit, after);
  if (content) {
    await queueMessage(unit, after, {purpose: 'survey', content});
  }
  unit.store.conversations.update(after, {survey: content ? 'sent' : 'skipped'});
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

/** A typed "2" is a score only if it was written after the closing, and no agent has written since. */
function acceptsTypedAnswer({survey, closedAt, preview}: Conversation, at: Instant): boolean {
  if (survey !== 'sent' || closedAt === null || preview?.author === 'agent') {
    return false;
  }
  return at > closedAt - timestampResolution && at <= closedAt + typedAnswerPeriod;
}

/** A survey's buttons remain tappable after a newer conversation has started. */
async function findSurveyedConversation({store}: Unit, latest: Conversation) {
  if (latest.survey !== null) {
    return latest;
  }
  const recent = await store.conversations.find({
    where: {contactId: latest.contactId, channelId: latest.channelId},
    orderBy: '-createdAt',
    limit: maxSearchedConversations,
  });
  return recent.find(({survey}) => survey !== null);
}

async function claimAnswer(unit: Unit, {conversation, content, at}: CustomerMessage) {
  const answer =
    (content.choiceId || acceptsTypedAnswer(conversation, at)) && readSurveyAnswer(content);
  if (!answer) {
    return false;
  }
  const surveyed = await findSurveyedConversation(unit, conversation);
  if (surveyed?.survey === 'sent') {
    const {id, contactId, contactName, assigneeUid, closedByUid} = surveyed;
    unit.store.csatResponses.create({
      ...answer,
      id,
      conversationId: id,
      contactId,
      contactName,
      agentUid: assigneeUid ?? closedByUid,
      at,
    });
    unit.store.conversations.update(surveyed, {survey: 'answered'});
  }
  return true;
}

export const surveysFeature: Feature = {
  name: 'surveys',
  reactions: [askOnFirstClosing, followDelivery],
  claimMessage: claimAnswer,
};
