import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText} from '../kernel/fields';

export const appleGrant = z.object({
  authorizationCode: requiredText(500),
  client: z.enum(['app', 'web']),
});
export type AppleGrant = z.infer<typeof appleGrant>;

export interface Departure {
  isAccountDeleted: boolean;
  /** The account signed in with Apple, and that grant could not be revoked from here. */
  hasAppleGrantLeft: boolean;
}

/**
 * An owner deletes the workspace and their sign-in. Anyone else leaves the workspace, and loses
 * their sign-in if it was their last.
 */
export const deleteAccount = defineCommand({
  name: 'account.delete',
  permission: 'signed-in',
  input: z.object({
    workspaceId: recordId.nullable(),
    workspaceName: optionalText(120),
    apple: appleGrant.optional(),
  }),
  result: returns<Departure>(),
});
