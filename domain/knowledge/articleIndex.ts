/**
 * Finds the articles that answer a question. Three BM25 rankings are added up: by whole words, by
 * stems and by word fragments. The best few then gain for having the question's words close together.
 */
import MiniSearch, {type SearchResult} from 'minisearch';
import type {Language} from '../kernel/fields';
import {sum, unique} from '../kernel/lists';
import {wordsOf} from '../search/searchKeys';
import {analyserFor, fragmentLength, fragmentsOf, type Analyser} from './analyser';

interface Indexed {
  id: string;
  title: string;
  body: string;
}

const weights = {
  words: 0.15,
  stems: 0.02,
  fragments: 0.068,
  sentence: 0.38,
  sentencePair: 0.16,
  phrase: 0.26,
};
const ranking = {bm25: {k: 1.1, b: 0.7, d: 0}};
const mostReranked = 12;
const mostQuestionWords = 60;
/** Fragments take several times the memory of words, so only an article's opening has them. */
const mostFragmentedWords = 160;

function indexBy(termsOf: (text: string) => string[]) {
  return new MiniSearch<Indexed>({
    fields: ['text'],
    // Counting the title twice favours it without letting a vague one outweigh the body.
    extractField: ({id, title, body}, field) =>
      field === 'id' ? id : `${title}\n${title}\n${body}`,
    tokenize: termsOf,
    processTerm: term => term,
    searchOptions: {...ranking, tokenize: question => unique(termsOf(question))},
  });
}

export class ArticleIndex {
  private readonly articles = new Map<string, Indexed>();
  private readonly analyser: Analyser;
  private readonly indexes: Record<'words' | 'stems' | 'fragments', MiniSearch<Indexed>>;

  constructor(language: Language) {
    this.analyser = analyserFor(language);
    const {keywordsOf, stemOf} = this.analyser;
    this.indexes = {
      words: indexBy(wordsOf),
      stems: indexBy(text => keywordsOf(text).map(stemOf)),
      fragments: indexBy(text =>
        keywordsOf(text).slice(0, mostFragmentedWords).flatMap(fragmentsOf),
      ),
    };
  }

  /** Adds the article, or replaces the one with its id. */
  put(article: Indexed): void {
    this.remove(article.id);
    this.articles.set(article.id, article);
    Object.values(this.indexes).forEach(index => index.add(article));
  }

  remove(id: string): void {
    const article = this.articles.get(id);
    if (article) {
      this.articles.delete(id);
      Object.values(this.indexes).forEach(index => index.remove(article));
    }
  }

  /** Best first. An article that shares only filler words or stray letters with the question is left out. */
  search(
    typed: string,
    isAllowed: (id: string) => boolean = () => true,
  ): {id: string; score: number}[] {
    const question = wordsOf(typed).slice(0, mostQuestionWords).join(' ');
    const keywords = this.analyser.keywordsOf(question);
    const scores = new Map<string, number>();
    const rankBy = (name: keyof typeof this.indexes) => {
      const results = this.indexes[name].search(question);
      // The library multiplies BM25 by the number of terms matched, which overrates common words.
      results.forEach(({id, score, queryTerms}) =>
        scores.set(id, (scores.get(id) ?? 0) + (weights[name] * score) / queryTerms.length),
      );
      return results;
    };
    const [byWord, byStem, byFragment] = [rankBy('words'), rankBy('stems'), rankBy('fragments')];

    const spellings = keywords.map(fragmentsOf);
    const hasHalfAWord = ({match}: SearchResult) =>
      spellings.some(
        fragments => 2 * fragments.filter(fragment => fragment in match).length >= fragments.length,
      );
    const related = keywords.length > 0 ? [...byStem, ...byFragment.filter(hasHalfAWord)] : byWord;
    const bestFirst = (a: {score: number}, b: {score: number}) => b.score - a.score;
    const closenessIn = this.closenessTo(question, byStem, byFragment);
    return unique(related.map(({id}): string => id))
      .filter(isAllowed)
      .map(id => ({id, score: scores.get(id) ?? 0}))
      .sort(bestFirst)
      .map(({id, score}, place) => ({
        id,
        score: place < mostReranked ? score + closenessIn(id) : score,
      }))
      .sort(bestFirst);
  }

  /** Scores an article by the rare keywords in its best sentence and its best two, and by shared phrases. */
  private closenessTo(question: string, byStem: SearchResult[], byFragment: SearchResult[]) {
    const {keywordsOf, stemOf, phrasesOf} = this.analyser;
    const keywords = keywordsOf(question);
    const openingOf = (word: string) => word.slice(0, fragmentLength);
    const rarityIn = (results: SearchResult[], term: string) => {
      const count = results.filter(({queryTerms}) => queryTerms.includes(term)).length;
      return Math.log(1 + (this.articles.size - count + 0.5) / (count + 0.5));
    };
    const stemRarity = new Map(keywords.map(stemOf).map(stem => [stem, rarityIn(byStem, stem)]));
    const openingRarity = new Map(
      keywords.map(word => [
        openingOf(word),
        word.length < fragmentLength
          ? rarityIn(byStem, stemOf(word))
          : rarityIn(byFragment, openingOf(word)),
      ]),
    );
    const phrases = phrasesOf(question);
    const weightOf = (rarity: Map<string, number>, terms: string[]) =>
      sum(unique(terms).map(term => rarity.get(term) ?? 0));
    const greatest = (values: number[]) => values.reduce((most, value) => Math.max(most, value), 0);

    return (id: string) => {
      const {title = '', body = ''} = this.articles.get(id) ?? {};
      const topic = keywordsOf(title);
      const sentences = body
        .split(/[.!?]\s|\n/)
        .map(sentence => [...topic, ...keywordsOf(sentence)]);
      const stemmed = sentences.map(words => words.map(stemOf));
      return (
        weights.sentence *
          greatest(sentences.map(words => weightOf(openingRarity, words.map(openingOf)))) +
        weights.sentencePair *
          greatest(
            stemmed.map((stems, place) =>
              weightOf(stemRarity, [...stems, ...(stemmed[place + 1] ?? [])]),
            ),
          ) +
        weights.phrase * [...phrasesOf(body)].filter(phrase => phrases.has(phrase)).length
      );
    };
  }
}

export function indexArticles(articles: readonly Indexed[], language: Language): ArticleIndex {
  const index = new ArticleIndex(language);
  articles.forEach(article => index.put(article));
  return index;
}
