/** How a text is cut into the terms that search compares. */
import {newStemmer} from 'snowball-stemmers';
import {eng, spa} from 'stopword';
import type {Language} from '../kernel/fields';
import {fold, wordsOf} from '../search/searchKeys';

export const fragmentLength = 4;

/** The libraries' lists are for statements, so the words that only frame a question are added. */
const grammars = {
  en: {stemmer: 'english', fillers: [...eng, ...'when why whom whose does not its s'.split(' ')]},
  es: {
    stemmer: 'spanish',
    fillers: [
      ...spa,
      ...'cuales quienes cuanto cuanta cuantos cuantas es son fue fueron era'.split(' '),
    ],
  },
};

/** Overlapping runs of letters, which still match across a typo or an ending that the stemmer misses. */
export function fragmentsOf(word: string): string[] {
  const bounded = `_${word}_`;
  return Array.from({length: Math.max(1, bounded.length - fragmentLength + 1)}, (_, start) =>
    bounded.slice(start, start + fragmentLength),
  );
}

export type Analyser = ReturnType<typeof analyserFor>;

export function analyserFor(language: Language) {
  const stemmer = newStemmer(grammars[language].stemmer);
  const fillers = new Set(grammars[language].fillers.map(fold));
  const stems = new Map<string, string>();
  const mostRemembered = 100_000;

  /** Words are stemmed without their accents, because customers often type none. */
  function stemOf(word: string): string {
    const stem =
      stems.get(word) ??
      stemmer.stem(word.replace(/([cs])ion$/, language === 'es' ? '$1ión' : '$&'));
    if (stems.size < mostRemembered) {
      stems.set(word, stem);
    }
    return stem;
  }

  /** Each two words in a row, fillers included. */
  function phrasesOf(text: string): Set<string> {
    const words = wordsOf(text).map(stemOf);
    return new Set(words.slice(1).map((word, place) => `${words[place]} ${word}`));
  }

  return {
    stemOf,
    phrasesOf,
    keywordsOf: (text: string) => wordsOf(text).filter(word => !fillers.has(word)),
  };
}
