/** The links, times, prices and other numbers in a text, each in every way that it can be read. */
import {readingsOf} from '../money/decimal';

export interface Figure {
  kind: 'link' | 'time' | 'price' | 'percent' | 'number';
  readings: string[];
}

const number = String.raw`(?<!\d[.,]?)(\d+(?:[.,]\d+)*)`;
const currencyCodes = Intl.supportedValuesOf('currency').join('|');
const currencyNames =
  'soles|sol|dollars?|d[oó]lar(?:es)?|pesos?|reais|real|euros?|pounds?|bolivianos?|quetzales|bucks';
const numberWords =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]{3,5}t(?:een|y)|hundred|thousand|' +
  'un|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|die[zc][a-zé]*|once|doce|trece|catorce|quince|ve?int[a-zéó]+|[a-z]{2,5}[ei]nta|[a-z]*cien(?:tos)?|mil|dez|cem';
const priceWords = 'costs?|prices?|cuestan?|precio|valen?|custam?|pre[cç]o';

function timeReadings(hour = '', minute = '00', half = ''): string[] {
  const [hours, isAfternoon] = [Number(hour), half.toLowerCase() === 'p'];
  const mayBeAfternoon = hours < 12 && !hour.startsWith('0');
  const readings = half
    ? [(hours % 12) + (isAfternoon ? 12 : 0)]
    : [hours, ...(mayBeAfternoon ? [hours + 12] : [])];
  return readings.map(each => `${each}:${minute}`);
}

const amountReadings = (amount = '') => [...readingsOf(amount), amount];

/** In order: what one pattern takes, the later ones no longer see. */
const patterns: [Figure['kind'], RegExp, (...groups: (string | undefined)[]) => string[]][] = [
  ['time', /(?<!\d)(\d{1,2})(?:[:.](\d\d))?\s?([ap])\.?\s?m\b/gi, timeReadings],
  ['time', /(?<!\d)(\d{1,2})[:h](\d\d)(?!\d)/g, timeReadings],
  [
    'percent',
    new RegExp(String.raw`${number}\s?(?:%|percent|por c[ie]+nto)`, 'gi'),
    amountReadings,
  ],
  [
    'price',
    new RegExp(String.raw`(?:\p{Sc}|[Ss]/\.?|\b(?:${currencyCodes}))\s?${number}`, 'gu'),
    amountReadings,
  ],
  [
    'price',
    new RegExp(String.raw`${number}\s?(?:\p{Sc}|(?:${currencyCodes})\b)`, 'gu'),
    amountReadings,
  ],
  [
    'price',
    new RegExp(String.raw`\b(${numberWords}) (?:${currencyNames})\b`, 'gi'),
    amountReadings,
  ],
  ['price', new RegExp(String.raw`${number}\s?(?:${currencyNames})\b`, 'gi'), amountReadings],
  [
    'price',
    new RegExp(String.raw`\b(?:${priceWords}):?\s(?:\p{L}+\s){0,2}${number}`, 'giu'),
    amountReadings,
  ],
  ['price', /(?<![\d.,])(\d[\d.,]*[.,]\d\d)(?![.,]?\d)/g, amountReadings],
  ['time', /(?<!\p{L})(?:at|a las?|às) (\d{1,2})(?![.,]?\d)/giu, timeReadings],
  ['number', new RegExp(number, 'g'), amountReadings],
];

const isLink = (word: string) => /:\/\/|[\p{L}\d]\.\p{L}{2}/u.test(word);

export function figuresIn(text: string): Figure[] {
  const words = text.normalize('NFKC').split(/[\s<>()[\]"“”*]+/);
  const figures = words.filter(isLink).map((word): Figure => ({
    kind: 'link',
    readings: [word.replace(/^(https?:\/\/|mailto:)|[.,;:!?/]{1,4}$/g, '')],
  }));
  let rest = words.filter(word => !isLink(word)).join(' ');
  for (const [kind, pattern, read] of patterns) {
    for (const [, ...groups] of rest.matchAll(pattern)) {
      figures.push({kind, readings: read(...groups)});
    }
    rest = rest.replace(pattern, '|');
  }
  return figures;
}
