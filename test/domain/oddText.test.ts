import fc from 'fast-check';
import {asksToStop} from '@domain/campaigns/audience';
import {readPhone} from '@domain/contacts/readPhone';
import {dateOrders, readDateWith} from '@domain/csv/dates';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import {markdown, plainTextOf} from '@domain/knowledge/markdown';
import {readingsOf} from '@domain/money/decimal';
import {money} from '@domain/money/fields';
import {searchTermsOf} from '@domain/search/searchKeys';
import {clausesOf, mayBeOrder, quantityIn, tokensOf} from '@domain/selling/orderText';
import {readSurveyAnswer, surveyScores} from '@domain/surveys/survey';
import {fillText, variablesIn, withTidyVariables} from '@domain/templates/variables';
import {requireSoundWording} from '@domain/templates/wording';
import {toInstant, toLocalDateTime} from '@domain/time/zonedTime';
import {longText, oddText, readOrRefuse, withoutHanging} from '@test/fuzz/oddInput';

const digits = ['0', '1', '9', '12', '000', '2027'];
const numbers = [...digits, '.', ',', ' ', '-', "'", 'S/.', '$', 'EUR', '%', 'e'];

/** For each parser: its vocabulary, a valid input, and what holds of whatever it does not refuse. */
const parsers = {
  phones: {
    vocabulary: [
      ...digits,
      '+',
      '+51',
      '987',
      '(',
      ')',
      '-',
      '.',
      ' ',
      'ext',
      ';phone-context=',
      'tel:',
    ],
    valid: '+51 987 000 101',
    read: text =>
      ['PE', 'BR', '', 'constructor'].flatMap(country => readPhone(text, country) ?? []),
    holds: phones => phones.every(phone => /^\+[1-9]\d{5,16}$/.test(phone)),
  },
  dates: {
    vocabulary: [...digits, '31', '/', '-', '.', ' ', 'T', ':', 'mar', 'February', ' de '],
    valid: '28/02/2027',
    read: text => dateOrders.flatMap(order => readDateWith(text, order) ?? []),
    holds: dates => dates.every(date => new Date(date).toISOString().startsWith(date)),
  },
  'wall-clock times': {
    vocabulary: [...digits, '-', 'T', ':', 'Z', '-03-14T02:30', '-01-01T00:00', '0100', '9999'],
    valid: '2027-03-15T09:30',
    read: text => toLocalDateTime(toInstant(text, 'America/New_York'), 'America/New_York'),
    holds: (readBack, text) => readBack === text,
  },
  decimals: {
    vocabulary: numbers,
    valid: 'S/. 1,234.50',
    read: readingsOf,
    holds: readings => readings.every(reading => /^-?\d+(\.\d+)?$/.test(reading)),
  },
  'typed money': {
    vocabulary: numbers,
    valid: '1.234,50',
    read: text => parseOrRefuse(money, text),
    holds: amount => /^\d{1,10}\.\d\d$/.test(amount),
  },
  'survey answers': {
    vocabulary: [
      ...digits,
      '5',
      '⭐',
      '★',
      '\ufe0f',
      '/',
      ' out of ',
      'stars',
      ' ',
      ',',
      '-',
      '?',
      'great',
    ],
    valid: '4/5 stars, great service',
    read: text => readSurveyAnswer({text}),
    holds: answer => answer === null || surveyScores.includes(answer.score),
  },
  'opt-outs': {
    vocabulary: ['stop', 'BAJA', ' ', '.', '!', 'please'],
    valid: 'Stop',
    read: text => asksToStop({text}),
    holds: (isOptOut, text) => !isOptOut || /\p{L}/u.test(text),
  },
  templates: {
    vocabulary: ['{{', '}}', '{', '}', 'name', '{{name}}', '{{ NAME }}', '{{1}}', 'Hi', ' ', '.'],
    valid: 'Hi {{ Name }}, welcome.',
    read(text) {
      const body = withTidyVariables(text);
      requireSoundWording({channel: 'email', subject: '', body}, ['name']);
      return fillText(body, new Map([['name', '$& Ana']]));
    },
    holds: filled => variablesIn(filled).length === 0,
  },
  Markdown: {
    vocabulary: [
      '[',
      ']',
      '(',
      ')',
      '](',
      '![',
      '*',
      '_',
      '`',
      '> ',
      '- ',
      '# ',
      '|',
      '\n',
      '<',
      '>',
      '<img src=x>',
      '&#',
      'a',
      'a@b.',
      'https://',
      'data:',
      'www.a.co',
    ],
    valid: '# Returns\n\nSee [the *form*](https://example.com/form).',
    read: text => ({page: markdown.render(text), plain: plainTextOf(text)}),
    holds: ({page}) => !/<(script|img)|<a href="(?!https?:|mailto:|tel:|")/i.test(page),
  },
  'order lines': {
    vocabulary: [
      ...digits,
      'x',
      ' ',
      ',',
      '.',
      ' and ',
      '+',
      '-',
      'half',
      'a',
      'dozen',
      'two',
      'polos',
    ],
    valid: 'I want 2 polos and half a dozen scarves',
    read: text =>
      clausesOf(text).map(clause => ({
        qty: quantityIn(clause),
        tokens: tokensOf(clause),
        isOrder: mayBeOrder({text: clause}),
      })),
    holds: lines => lines.every(({qty}) => qty === null || (Number.isSafeInteger(qty) && qty > 0)),
  },
  searches: {
    vocabulary: [...digits, 'Ñ', 'ana', ' ', '+', '-', '𝒜'],
    valid: 'Ana Ruíz',
    read: searchTermsOf,
    holds: terms => terms.every(term => /^[\p{L}\p{N}]{1,20}$/u.test(term)),
  },
};

describe.each(Object.entries(parsers))('%s', (_name, {vocabulary, valid, read, holds}) => {
  function isSound(text: string) {
    const result = readOrRefuse(() => read(text));
    return result === undefined || holds(result, text);
  }

  test('valid text gives a non-empty result', () => {
    const result = read(valid);
    expect([result].flat()[0]).toBeTruthy();
    expect(holds(result, valid)).toBe(true);
  });

  test('malformed text gives a sound result or a refusal', () => {
    const damaged = fc
      .tuple(
        fc.nat(valid.length),
        fc.nat(3),
        fc.oneof(fc.constantFrom('', ...vocabulary), oddText()),
      )
      .map(([at, removed, inserted]) => valid.slice(0, at) + inserted + valid.slice(at + removed));
    fc.assert(fc.property(fc.oneof(oddText(vocabulary), damaged), isSound), {numRuns: 300});
  });

  test('so do 100,000 characters, without a hang', () => {
    const unsound = fc
      .sample(longText(vocabulary, 100_000), 10)
      .filter(text => !withoutHanging(() => isSound(text)));
    expect(unsound.map(text => text.slice(0, 40))).toEqual([]);
  });
});
