import type {User} from 'firebase/auth';
import type {Member} from '@domain/team/records';
import type {Profile} from '@domain/workspace/profile';
import {requiredContext} from '../runtime/requiredContext';

export type Preferences = Omit<Profile, 'id'>;

/** The signed-in person, whether or not they have a workspace. */
export interface Account {
  user: User;
  /** What they called themselves when signing up. */
  name: string;
  isEmailVerified: boolean;
  preferences: Preferences;
  setPreferences(changes: Preferences): void;
  memberships: readonly Member[];
  /** Opens the workspace on this device, as soon as `memberships` includes it. */
  selectWorkspace(workspaceId: string): void;
}

export const [AccountContext, useAccount] = requiredContext<Account>('Account');
