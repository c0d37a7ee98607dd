/** The two ways in which a model can finish, and what our code makes of each. */
import {z} from 'zod';
import type {CitedText} from '@domain/assistant/commands';
import {announcements, isGrounded} from '@domain/assistant/grounding';
import type {HandoffReason} from '@domain/assistant/handoff';
import {customerTexts} from '@domain/assistant/lines';
import {textTooLong} from '@domain/inbox/sendingRules';
import {isPresent, unique} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {readJson, schemaOf} from '@server/core/ai/askModel';
import type {ToolCall} from '@server/core/ai/LanguageModel';
import type {Toolbox} from '../tools/Toolbox';
import type {Situation} from './prompt';

export interface Handoff {
  reason: HandoffReason;
  summary?: string;
}

export type Outcome = CitedText | Handoff;

const longestSmallTalk = 300;

const answer = z.object({
  reply: z.string(),
  kind: z
    .enum(['answer', 'smallTalk'])
    .describe(
      'smallTalk is a short greeting, thanks or question that states nothing about the business',
    ),
  sourceIds: z.array(z.string()),
  announces: z
    .enum(announcements)
    .nullable()
    .describe('Set when the reply says that an appointment is booked, moved or cancelled'),
  confidence: z.enum(['high', 'low']),
});

const handoff = z.object({
  reason: z.enum(['person', 'emergency', 'unsure', 'noSource']),
  summary: z
    .string()
    .describe(
      'For the team, in the language of the business: what the customer wants and what has been done',
    ),
});

export const answerSchema = {name: 'customer_reply', schema: schemaOf(answer)};

export const handoffTool = {
  name: 'hand_off',
  description: 'Gives the conversation to a person on the team, and tells the customer so.',
  parameters: schemaOf(handoff),
};

export const readHandoff = (call: ToolCall): Handoff =>
  readJson(handoff, call.arguments) ?? {reason: 'unsure'};

export function readAnswer(
  content: string,
  toolbox: Toolbox,
  {channelType, lines}: Situation,
): Outcome {
  const read = readJson(answer, content);
  const text = read?.reply.trim();
  if (!read || !text || textTooLong(channelType, text)) {
    throw new Refusal('ai-unavailable');
  }
  if (read.confidence === 'low') {
    return {reason: 'unsure'};
  }
  const citations = unique(read.sourceIds).map(id => toolbox.citationOf(id));
  const needsSource = read.kind === 'answer' || text.length > longestSmallTalk;
  if (!citations.every(isPresent) || (needsSource && citations.length === 0)) {
    return {reason: 'noSource'};
  }
  return isGrounded(text, {...toolbox.grounds, said: customerTexts(lines)}, read.announces)
    ? {text, citations}
    : {reason: 'unfounded'};
}
