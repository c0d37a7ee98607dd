import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

export const knowledgeLimits = {
  title: 160,
  body: 100_000,
  articles: 2000,
  characters: 10_000_000,
  categories: 50,
  question: 300,
};

export const visibilities = ['internal', 'public'] as const;

export interface Article {
  id: string;
  title: string;
  /** Markdown. */
  body: string;
  /** Empty for none. */
  category: string;
  visibility: (typeof visibilities)[number];
  updatedAt: Instant;
}

export const knowledgeBaseId = 'main';

/** One for a workspace, made with its first article. */
export interface KnowledgeBase {
  id: string;
  /** The last part of the help centre's address. It never changes, so that shared links last. */
  slug: string;
  /** Rises by one with each change to an article. */
  version: number;
  /** The articles that the latest versions changed, oldest first. */
  changedIds: string[];
  /** Includes the articles without a category, under the empty name. */
  categories: {name: string; count: number}[];
  characters: number;
}

/** Named after a slug. */
export interface HelpAddress {
  id: string;
  workspaceId: string;
}

export const knowledgeCollections = {
  articles: defineCollection<Article>({
    readers: ['knowledge.view', 'knowledge.edit'],
    audit: {label: article => article.title, bookkeeping: ['updatedAt'], withheld: ['body']},
    indexes: [
      ['category', '-updatedAt'],
      ['visibility', '-updatedAt'],
    ],
    unindexed: ['body'],
  }),
  knowledgeBases: defineCollection<KnowledgeBase>({
    readers: ['knowledge.view', 'knowledge.edit'],
    audit: false,
    unindexed: ['changedIds', 'categories'],
  }),
  helpAddresses: defineCollection<HelpAddress>({global: true, readers: 'nobody', audit: false}),
};
