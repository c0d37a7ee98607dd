/** Search without a search service: records store the keys that they can be found by. */
import {unique} from '../kernel/lists';

const longestKey = 20;
const mostWords = 24;
const shortestPhoneEnding = 3;

export const removeAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Lower case, without accents. */
export const fold = (text: string) => removeAccents(text).toLowerCase();

export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

const prefixesOf = (word: string) => {
  const letters = [...word].slice(0, longestKey);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
};

function endingsOf(phone: string) {
  const digits = phone.replace(/\D/g, '');
  return [...digits]
    .map((_, start) => digits.slice(start))
    .filter(ending => ending.length >= shortestPhoneEnding);
}

interface Searchable {
  /** Found by the start of any word. */
  texts?: readonly string[];
  /** Found by their last digits. */
  phones?: readonly string[];
  /** Such as SKUs: found by their start, with or without punctuation. */
  codes?: readonly string[];
}

export function searchKeysOf({texts = [], phones = [], codes = []}: Searchable): string[] {
  const words = unique(texts.flatMap(wordsOf)).slice(0, mostWords);
  const codeWords = codes.map(wordsOf).flatMap(parts => [...parts, parts.join('')]);
  return unique([...[...words, ...codeWords].flatMap(prefixesOf), ...phones.flatMap(endingsOf)]);
}

/** The keys that a match must all have, longest first: query by the first and filter by the rest. */
export function searchTermsOf(typed: string): string[] {
  const words = wordsOf(typed);
  const isPhone = words.length > 0 && /^[\d\s()+.-]+$/.test(typed);
  return (isPhone ? [words.join('')] : unique(words))
    .map(word => [...word].slice(0, longestKey).join(''))
    .sort((a, b) => b.length - a.length);
}

/** A trunk prefix (0) or an international prefix (00), followed by at least 7 digits. */
const dialledPhonePattern = /^00?([1-9]\d{6,})$/;

/**
 * Returns the keys that satisfy `term`. Phones are stored in E.164, without a dialling prefix, while
 * a code keeps its leading zeros, so a term that could be either has two keys.
 */
export function getTermKeys(term: string): string[] {
  const phoneSuffix = dialledPhonePattern.exec(term)?.[1];
  return phoneSuffix ? [term, phoneSuffix] : [term];
}

export const matchesTerms = (row: {searchKeys: readonly string[]}, terms: readonly string[]) =>
  terms.every(term => getTermKeys(term).some(key => row.searchKeys.includes(key)));
