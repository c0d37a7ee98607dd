/** What can be read from an order in English or Spanish without a language model. */
import type {MessageContent} from '../inbox/message';
import {unique} from '../kernel/lists';
import {mostPerLine} from '../quotes/lines';
import {wordsOf} from '../search/searchKeys';

const numberWords = new Map([
  ...[
    'one two three four five six seven eight nine ten eleven twelve',
    'uno dos tres cuatro cinco seis siete ocho nueve diez once doce',
  ].flatMap(list => list.split(' ').map((word, index) => [word, index + 1] as const)),
]);
const groupWords = new Map([
  ['dozen', 12],
  ['dozens', 12],
  ['docena', 12],
  ['docenas', 12],
]);
const setOf = (list: string) => new Set(list.split(' '));
const halves = setOf('half media');
const articles = setOf('a an un una');
const wishes = setOf(
  'want need order buy quote take quiero quisiera necesito necesitamos pedido pedir comprar cotizar cotizacion cotizame dame',
);
const smallTalk = setOf(
  'hi hello hey good morning afternoon please thanks thank you i we d ll would like to can could get have do send me us of the in for with also and size colour color x unit units pcs pieces pair pairs ' +
    'hola buenas buenos dias tardes por favor porfa gracias enviame mandame tienen de del el la los las en para con tambien y talla unidad unidades und piezas par pares',
);

const isFiller = (word: string) => smallTalk.has(word) || wishes.has(word) || articles.has(word);
const countOf = (word: string) =>
  numberWords.get(word) ?? (Number(/^x?(\d{1,14})x?$/.exec(word)?.[1]) || undefined);
const isQuantity = (word: string) =>
  countOf(word) !== undefined || groupWords.has(word) || halves.has(word);

/** A comma between digits is part of a number. */
export const clausesOf = (text: string) =>
  text
    .split(/[\n;+]|,(?!\d{3}\b)|[.?!:]\s|\s(?:and|y)\s/i)
    .map(clause => clause.trim())
    .filter(Boolean);

/** The words of a clause as they were typed, without the punctuation around them. */
export const tokensOf = (clause: string) =>
  clause.match(/[\p{L}\p{N}](?:\S*[\p{L}\p{N}])?/gu) ?? [];

/** Null unless the words give exactly one quantity. */
export function quantityIn(text: string): number | null {
  const words = wordsOf(text.replace(/(\d)[.,](?=\d{3}\b)/g, '$1'));
  const [count, otherCount] = words.flatMap(word => countOf(word) ?? []);
  const [groupSize] = words.flatMap(word => groupWords.get(word) ?? []);
  if (otherCount) {
    return null;
  }
  if (groupSize) {
    return groupSize * (count ?? (words.some(word => halves.has(word)) ? 0.5 : 1));
  }
  return count ?? (words.some(word => articles.has(word)) ? 1 : null);
}

/** The words that could describe a product. A number may be a size. */
export const describingWords = (text: string) =>
  unique(wordsOf(text)).filter(word => !isFiller(word));

/** What is left once quantities and small talk are taken out. */
export const productWords = (text: string) =>
  describingWords(text).filter(word => !isQuantity(word) && !/^0+$/.test(word));

/** Whether a message is worth offering to quote. Any other can still be quoted from the menu. */
export function mayBeOrder({order, attachments, text}: MessageContent): boolean {
  const words = wordsOf(text);
  const hasSign = words.some(
    word => wishes.has(word) || groupWords.has(word) || (countOf(word) ?? Infinity) <= mostPerLine,
  );
  return (
    Boolean(order) ||
    attachments?.[0]?.kind === 'audio' ||
    (hasSign && productWords(text).length > 0)
  );
}
