/** What can be read from an order in English or Spanish without a language model. */
import type {MessageContent} from '../inbox/message';
import {unique} from '../kernel/lists';
import {mostPerLine} from '../quotes/lines';
import {fold, wordsOf} from '../search/searchKeys';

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

const thousandsSeparator = /(\d)[.,](?=\d{3}\b)/g;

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
  const words = wordsOf(text.replace(thousandsSeparator, '$1'));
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

/** A clause with one of these is about an earlier purchase. */
const afterSaleWords = setOf(
  'bought ordered paid charged arrived received refund return cancel tracking ' +
    'compre pedi pague cobraron llego llegado llegaron recibi reembolso devolver cancelar',
);
/** After one of these, a number or "order" is a reference: "at 3", "my order". */
const referenceWords = setOf('at on by until before after the my your number las el mi tu numero');
/** What customers count or ask for that is never a product. */
const nonProductWords = setOf(
  'am pm minutes hour hours day days week weeks month months year years stars people times ' +
    'question help information know see ask speak talk come pay change book appointment invoice receipt ' +
    'minutos hora horas dia semana semanas mes meses ano anos estrellas personas veces pregunta consulta ' +
    'ayuda informacion saber ver hablar pagar cambiar agendar cita factura boleta',
);

const isOrderSignal = (word: string) =>
  wishes.has(word) || groupWords.has(word) || (countOf(word) ?? Infinity) <= mostPerLine;

/** True when a quantity or a verb of ordering applies to something that could be a product. */
function isOrderClause(clause: string): boolean {
  const words = tokensOf(fold(clause).replace(thousandsSeparator, '$1'));
  const isObject = (word: string) => !isFiller(word) && !isQuantity(word);
  return (
    !words.some(word => afterSaleWords.has(word)) &&
    words.some((word, index) => {
      const previous = words[index - 1] ?? '';
      if (!isOrderSignal(word) || referenceWords.has(previous)) {
        return false;
      }
      // As in "polo x2" and "AB-120 3".
      const followsObject = word.startsWith('x') || previous === 'x' || previous.includes('-');
      const object = (followsObject ? words : words.slice(index + 1)).find(isObject);
      return object !== undefined && /\p{L}/u.test(object) && !nonProductWords.has(object);
    })
  );
}

/** Whether to offer a quote under a message. Any other can still be quoted from the menu. */
export const mayBeOrder = ({order, attachments, text}: MessageContent): boolean =>
  Boolean(order) || attachments?.[0]?.kind === 'audio' || clausesOf(text).some(isOrderClause);
