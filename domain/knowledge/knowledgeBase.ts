import {sum} from '../kernel/lists';
import {Refusal} from '../kernel/Refusal';
import {wordsOf} from '../search/searchKeys';
import {knowledgeLimits, type Article, type KnowledgeBase} from './records';

const changesKept = 100;
const maxSlugLength = 60;

/** ASCII words joined by hyphens. Past `maxSlugLength`, it ends at the last whole word. */
export function createSlug(text: string): string {
  const slug = wordsOf(text)
    .filter(word => /^[a-z\d]+$/.test(word))
    .join('-');
  return slug.length > maxSlugLength ? slug.slice(0, maxSlugLength).replace(/-[^-]*$/, '') : slug;
}

export const helpCentreUrl = (publicUrl: string, {slug}: Pick<KnowledgeBase, 'slug'>) =>
  `${publicUrl}/help/${slug}`;

/** The title is there for readers. The id alone finds the article, so a link outlives a new title. */
export const articleUrl = (centreUrl: string, {id, title}: Pick<Article, 'id' | 'title'>) =>
  `${centreUrl}/articles/${id}/${createSlug(title)}`;

/** The knowledge base once one article has changed. A change that passes a limit is refused. */
export function afterChange(
  base: KnowledgeBase,
  before: Article | null,
  after: Article | null,
): KnowledgeBase {
  const counts = new Map(base.categories.map(({name, count}) => [name, count]));
  for (const [article, step] of [
    [before, -1],
    [after, 1],
  ] as const) {
    if (article) {
      counts.set(article.category, (counts.get(article.category) ?? 0) + step);
    }
  }
  const categories = [...counts]
    .map(([name, count]) => ({name, count}))
    .filter(({count}) => count > 0)
    .sort((a, b) => a.name.localeCompare(b.name));
  const characters = base.characters + (after?.body.length ?? 0) - (before?.body.length ?? 0);
  if (categories.filter(({name}) => name).length > knowledgeLimits.categories) {
    throw new Refusal('too-many', {field: 'category', values: {limit: knowledgeLimits.categories}});
  }
  if (
    sum(categories.map(({count}) => count)) > knowledgeLimits.articles ||
    characters > knowledgeLimits.characters
  ) {
    throw new Refusal('knowledge-base-full', {values: knowledgeLimits});
  }
  return {
    ...base,
    categories,
    characters,
    version: base.version + 1,
    changedIds: [...base.changedIds, (after ?? before)?.id ?? ''].slice(-changesKept),
  };
}
