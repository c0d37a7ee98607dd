import {defineCollection} from '../kernel/defineCollection';
import type {Instant, Language} from '../kernel/fields';

/** The version of the stored format that this release writes. */
export const formatVersion = 1;

export interface Workspace {
  id: string;
  name: string;
  /** ISO 4217. */
  currency: string;
  timeZone: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The language of what customers receive: surveys, reminders, PDFs and public pages. */
  language: Language;
  logoFileId: string | null;
  ownerId: string;
  /** Optional mechanisms that are switched on, so that busy paths skip reading about the rest. */
  uses: string[];
  formatVersion: number;
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** Named after a uid: an account owns at most one workspace. */
export interface Ownership {
  id: string;
  workspaceId: string;
}

export const workspaceCollections = {
  workspaces: defineCollection<Workspace>({
    global: true,
    readers: 'members',
    audit: {
      label: workspace => workspace.name,
      bookkeeping: ['uses', 'formatVersion', 'createdAt'],
      withheld: ['logoFileId'],
    },
  }),
  ownerships: defineCollection<Ownership>({global: true, readers: 'nobody', audit: false}),
};
