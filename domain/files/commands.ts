import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import type {Instant} from '../kernel/fields';

export interface FilePass {
  pass: string;
  expiresAt: Instant;
}

/** An image cannot send a sign-in header, so file addresses carry a pass that names the member. */
export const issueFilePass = defineCommand({
  name: 'files.issuePass',
  permission: 'member',
  input: z.object({}),
  result: returns<FilePass>(),
});
