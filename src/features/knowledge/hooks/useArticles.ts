import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useLiveList, type LiveList} from '@core/live/useLiveList';
import {searchKnowledge, type ArticleSummary} from '@domain/knowledge/commands';
import {summaryOf} from '@domain/knowledge/markdown';
import {fold, wordsOf} from '@domain/search/searchKeys';
import {useCommandResult, useDebounced} from '@shared/hooks';

/** In milliseconds. */
const typingPause = 300;

/**
 * The latest articles, or the server's best answers to what is typed. Until it answers, and while
 * offline, the loaded articles that hold every typed word stand in.
 */
export function useArticles(
  typed: string,
  where: {category?: string; visibility?: 'public'},
): LiveList<ArticleSummary> {
  const latest = useLiveList('articles', {where, orderBy: '-updatedAt'});
  const question = useDebounced(typed.trim(), typingPause);
  // Asked again on coming back, since an article may have been changed meanwhile.
  const found = useCommandResult(
    searchKnowledge,
    useIsFocused() && question ? {question, onlyPublic: where.visibility === 'public'} : null,
  );
  const loaded = useMemo(
    () =>
      latest.rows.map(article => ({
        summary: summaryOf(article),
        text: fold(`${article.title} ${article.body}`),
      })),
    [latest.rows],
  );
  const words = wordsOf(typed);
  const atHand = loaded
    .filter(({text}) => words.every(word => text.includes(word)))
    .map(({summary}) => summary);
  if (words.length === 0) {
    return {...latest, rows: atHand};
  }
  const rows = found.record ?? atHand;
  const waiting = question === typed.trim() ? found.status : 'loading';
  return {
    ...latest,
    rows,
    status: rows.length > 0 ? 'ready' : waiting,
    hasMore: false,
    loadMore() {},
    retry: found.retry,
  };
}
