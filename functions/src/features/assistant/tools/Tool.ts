import type {z} from 'zod';
import type {Grounds} from '@domain/assistant/grounding';
import type {Source} from '@domain/assistant/records';
import type {Citation} from '@domain/inbox/message';
import type {Scope, Unit} from '@server/core/store/Unit';

/** One thing that a tool found or did. It never repeats the model's input, which would then count as a source. */
export interface Finding {
  citation?: Citation;
  /** What the model may tell the customer. */
  facts: Record<string, string | number>;
  /** What it needs for further calls. */
  ids?: Record<string, string>;
  appointments?: Partial<Grounds['appointments']>;
}

/** No tool takes a customer as input: the server hands in the conversation's own. */
export type Tool<Input = unknown> = {
  name: string;
  description: string;
  /** It exists only while this source is allowed. */
  source?: Source;
  input: z.ZodType<Input>;
} & (
  | {isPersonal?: boolean; read(scope: Scope, input: Input, contactId: string): Promise<Finding[]>}
  | {change(unit: Unit, input: Input, contactId: string): Promise<Finding>}
);

export const defineTool = <Input>(tool: Tool<Input>): Tool => tool;
