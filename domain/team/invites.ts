import {customAlphabet} from 'nanoid';
import type {Instant} from '../kernel/fields';
import {days} from '../time/durations';

export const inviteLifetime = days(7);

export interface Invite {
  id: string;
  email: string;
  roleId: string;
  /** Keyed with the deployment's secret; the code itself is only ever in the mail. */
  codeHash: string;
  expiresAt: Instant;
}

/** Named after a code's hash, so that a code alone finds its workspace. */
export interface InviteCode {
  id: string;
  workspaceId: string;
  inviteId: string;
}

/** Without the characters that are mistaken for each other. */
const randomHalf = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 5);

export const newInviteCode = () => `${randomHalf()}-${randomHalf()}`;

export const normaliseCode = (typed: string) => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
