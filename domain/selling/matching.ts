/** Which variants a customer's words mean. */
import {wordsOf} from '../search/searchKeys';
import {describingWords, tokensOf} from './orderText';

const sizeLetters = new Map([
  ['small', 's'],
  ['medium', 'm'],
  ['pequen', 's'],
  ['chic', 's'],
  ['median', 'm'],
  ['grand', 'l'],
  ['larg', 'l'],
]);

/** Without plural and gender endings, so that "negras" meets "Negro". It is the start of both. */
export const stemOf = (word: string) =>
  word.length > 3
    ? word
        .replace(/(?<=[^s])s$/, '')
        .replace(/(?<=.{3})(?:[aeo]|ie|y)$/, '')
        .replace(/(?<=.{3})[vf]$/, '')
    : word;

const meaningOf = (word: string) => sizeLetters.get(stemOf(word)) ?? stemOf(word);

interface Described {
  name: string;
  sku: string;
}

/** Best first. `isCertain` when one alone has every word. */
export function rankByWords<Item extends Described>(text: string, items: readonly Item[]) {
  const wanted = describingWords(text).map(meaningOf);
  const codes = [...tokensOf(text), text].map(token => wordsOf(token).join(''));
  const scored = items
    .map(item => {
      const code = wordsOf(item.sku);
      const known = new Set([...wordsOf(item.name), ...code, code.join('')].map(meaningOf));
      const found = wanted.filter(word => known.has(word)).length;
      return {
        item,
        found,
        score: found + Number(codes.includes(code.join('')) && /[\d\W]/.test(item.sku)),
      };
    })
    .filter(({found}) => found > 0)
    .sort((a, b) => b.score - a.score);
  const [best, next] = scored;
  return {
    ranked: scored.map(({item}) => item),
    isCertain: best?.found === wanted.length && best.score !== next?.score,
  };
}
