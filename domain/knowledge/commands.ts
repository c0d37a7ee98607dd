import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText} from '../kernel/fields';
import {knowledgeLimits, visibilities, type Article} from './records';

export const saveArticle = defineCommand({
  name: 'knowledge.save',
  permission: 'knowledge.edit',
  input: z.object({
    articleId: recordId.nullish(),
    title: requiredText(knowledgeLimits.title),
    body: requiredText(knowledgeLimits.body),
    category: optionalText(60),
    visibility: z.enum(visibilities).default('internal'),
  }),
  result: returns<{articleId: string}>(),
});

export const deleteArticle = defineCommand({
  name: 'knowledge.delete',
  permission: 'knowledge.edit',
  input: z.object({articleId: recordId}),
});

export type ArticleSummary = Omit<Article, 'body'> & {excerpt: string};

export const searchKnowledge = defineCommand({
  name: 'knowledge.search',
  permission: 'knowledge.view',
  input: z.object({
    question: requiredText(knowledgeLimits.question),
    onlyPublic: z.boolean().default(false),
  }),
  result: returns<ArticleSummary[]>(),
});
