import {z} from 'zod';
import {recordId} from './fields';

/** What the `commands` function takes. Sending one request id twice has the effect of once. */
export const commandEnvelope = z.object({
  name: z.string().max(80),
  workspaceId: recordId.nullish(),
  requestId: recordId,
  input: z.unknown(),
});

export type CommandEnvelope = z.infer<typeof commandEnvelope>;
