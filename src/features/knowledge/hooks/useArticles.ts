import {useMemo} from 'react';
import {useLiveList, type LiveList} from '@core/live/useLiveList';
import {searchKnowledge, type ArticleSummary} from '@domain/knowledge/commands';
import {summariseArticle} from '@domain/knowledge/markdown';
import {fold, wordsOf} from '@domain/search/searchKeys';
import {useCommandResult, useDebounced} from '@shared/hooks';

const debounceMs = 300;

/**
 * The latest articles, or the server's results for `searchText`. While those load, and offline, it
 * returns the loaded articles that contain every word of `searchText`.
 */
export function useArticles(
  searchText: string,
  where: {category?: string; visibility?: 'public'},
): LiveList<ArticleSummary> {
  const latest = useLiveList('articles', {where, orderBy: '-updatedAt'});
  const question = useDebounced(searchText.trim(), debounceMs);
  const results = useCommandResult(
    searchKnowledge,
    question ? {question, onlyPublic: where.visibility === 'public'} : null,
    {refetchOnFocus: true},
  );
  const loaded = useMemo(
    () =>
      latest.rows.map(article => ({
        summary: summariseArticle(article),
        text: fold(`${article.title} ${article.body}`),
      })),
    [latest.rows],
  );
  const words = wordsOf(searchText);
  const localMatches = loaded
    .filter(({text}) => words.every(word => text.includes(word)))
    .map(({summary}) => summary);
  if (words.length === 0) {
    return {...latest, rows: localMatches};
  }
  const rows = results.record ?? localMatches;
  const searchStatus = question === searchText.trim() ? results.status : 'loading';
  return {
    ...latest,
    rows,
    status: rows.length > 0 ? 'ready' : searchStatus,
    hasMore: false,
    loadMore() {},
    retry: results.retry,
  };
}
