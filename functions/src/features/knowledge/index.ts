import * as commands from '@domain/knowledge/commands';
import {afterChange, createSlug} from '@domain/knowledge/knowledgeBase';
import {summariseArticle} from '@domain/knowledge/markdown';
import {knowledgeBaseId, type KnowledgeBase} from '@domain/knowledge/records';
import {fold} from '@domain/search/searchKeys';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {stableId} from '@server/core/store/stableId';
import {react, type Unit} from '@server/core/store/Unit';
import {helpCentreRoutes} from './helpCentre/routes';
import {libraryOf} from './Library';

const saveArticle = handle(
  commands.saveArticle,
  async ({store, now}, {articleId, category, ...fields}) => {
    const [existing, base] = await Promise.all([
      articleId ? store.articles.require(articleId) : null,
      store.knowledgeBases.get(knowledgeBaseId),
    ]);
    // "returns" joins "Returns", unless this is that category's only article and is respelling it.
    const known = base?.categories.find(
      ({name, count}) =>
        fold(name) === fold(category) && (count > 1 || name !== existing?.category),
    );
    return {
      articleId: store.articles.put(existing, {
        ...fields,
        category: known?.name ?? category,
        updatedAt: now,
      }).id,
    };
  },
);

const deleteArticle = handle(commands.deleteArticle, async ({store}, {articleId}) => {
  store.articles.remove(await store.articles.require(articleId));
});

const searchKnowledge = handleInSteps(
  commands.searchKnowledge,
  async (steps, {question, onlyPublic}) => {
    const library = await libraryOf(steps);
    const found = await library?.search(question, {includesInternal: !onlyPublic});
    return found?.map(summariseArticle) ?? [];
  },
);

async function startKnowledgeBase({store, workspace}: Unit): Promise<KnowledgeBase> {
  const name = createSlug(workspace.name) || 'help';
  let slug = name;
  while (await store.helpAddresses.get(slug)) {
    slug = `${name}-${stableId(workspace.id, slug).slice(0, 4)}`;
  }
  store.helpAddresses.create({id: slug, workspaceId: workspace.id});
  return store.knowledgeBases.create({
    id: knowledgeBaseId,
    slug,
    version: 0,
    changedIds: [],
    categories: [],
    characters: 0,
  });
}

const recordChange = react('articles', async ({before, after}, unit) => {
  const base =
    (await unit.store.knowledgeBases.get(knowledgeBaseId)) ?? (await startKnowledgeBase(unit));
  unit.store.knowledgeBases.update(base, afterChange(base, before, after));
});

export const knowledgeFeature: Feature = {
  name: 'knowledge',
  commands: [saveArticle, deleteArticle, searchKnowledge],
  reactions: [recordChange],
  routes: helpCentreRoutes,
};
