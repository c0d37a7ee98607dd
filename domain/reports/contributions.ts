/** What each kind of record adds to the report totals. */
import type {CollectionName, RowOf} from '../collections';
import type {Instant} from '../kernel/fields';
import {unique} from '../kernel/lists';
import {toHundredths} from '../money/decimal';
import type {Amounts, Contribution, Slice} from './totals';

/** Nothing, unless there is a time at which it happened. */
const on = (at: Instant | null | false, slice: Slice, amounts: Amounts): Contribution[] =>
  typeof at === 'number' ? [{at, slice, amounts}] : [];

const responderOf = (isAssistant: boolean) => (isAssistant ? 'assistant' : 'people');

export const countedCollections = [
  'messages',
  'conversations',
  'csatResponses',
  'tickets',
  'deals',
  'quotes',
  'appointments',
  'campaigns',
] as const satisfies CollectionName[];

export type Counted = (typeof countedCollections)[number];

export const contributionsOf: {[Name in Counted]: (row: RowOf<Name>) => Contribution[]} = {
  messages: ({author, authorUid, status, createdAt}) =>
    on(
      (author === 'agent' || author === 'ai') && status !== 'failed' && createdAt,
      {agent: authorUid, responder: responderOf(author === 'ai')},
      {replies: 1},
    ),

  conversations(conversation) {
    const {
      channelType: channel,
      firstCustomerMessageAt: askedAt,
      firstResponseAt,
      firstResponseBy,
      closedAt,
      survey,
    } = conversation;
    const waitUntil = (at: Instant | null) => Math.max(0, (at ?? 0) - (askedAt ?? 0));
    const isAssistants = conversation.aiEnabled && firstResponseBy === 'ai';
    return [
      ...on(
        firstResponseAt,
        {channel, responder: responderOf(firstResponseBy === 'ai')},
        {firstResponses: 1, firstResponseMs: waitUntil(firstResponseAt)},
      ),
      ...on(closedAt, {agent: conversation.closedByUid}, {closed: 1}),
      ...on(
        askedAt !== null && closedAt,
        {channel, responder: responderOf(isAssistants)},
        {resolutions: 1, resolutionMs: waitUntil(closedAt)},
      ),
      ...on(
        (survey === 'sent' || survey === 'answered') && (closedAt ?? conversation.createdAt),
        {channel},
        {surveysSent: 1, surveysAnswered: Number(survey === 'answered')},
      ),
    ];
  },

  csatResponses: ({at, agentUid, score}) =>
    on(at, {agent: agentUid, score: String(score)}, {ratings: 1, ratingPoints: score}),

  tickets: ({resolvedAt, resolvedByUid, assigneeUid, breached, dueAt}) => [
    ...on(resolvedAt, {agent: resolvedByUid}, {ticketsResolved: 1}),
    ...on(
      resolvedAt ?? (breached && dueAt),
      {agent: assigneeUid},
      {slaDecided: 1, slaMet: Number(!breached)},
    ),
  ],

  deals: ({stageHistory, createdAt, closedAt, status, value, ownerUid, source}) => [
    ...unique(stageHistory.map(({stageId}) => stageId)).flatMap(stage =>
      on(createdAt, {stage}, {stagesReached: 1}),
    ),
    ...on(
      closedAt,
      {agent: ownerUid, source},
      {
        dealsClosed: 1,
        ...(status === 'won' && {dealsWon: 1, revenueHundredths: toHundredths(value)}),
      },
    ),
  ],

  quotes: ({status, decidedAt, createdByUid}) =>
    on(status === 'accepted' && decidedAt, {agent: createdByUid}, {quotesAccepted: 1}),

  appointments: ({status, start, agentUid}) =>
    on(status === 'done' && start, {agent: agentUid}, {appointmentsDone: 1}),

  campaigns: ({id, startedAt, channel, sent, delivered, opened, replied}) =>
    on(
      startedAt,
      {campaign: id},
      {
        campaignSent: sent,
        // Email has no receipts, so it stays out of the rates instead of pulling them to 0.
        ...(channel === 'whatsapp' && {
          campaignMeasured: sent,
          campaignDelivered: delivered,
          campaignOpened: opened,
          campaignReplied: replied,
        }),
      },
    ),
};
