import 'dayjs/locale/es';
import type {Instant} from '../kernel/fields';
import type {DateRange} from '../time/dateRanges';
import {calendar, wallClock, type LocalDate} from '../time/zonedTime';
import type {Workspace} from './records';

const longDatePatterns = {en: 'dddd, D MMMM YYYY', es: 'dddd, D [de] MMMM [de] YYYY'};

/** How one workspace writes dates, numbers and money: on screen, in messages and in PDFs. */
export function formatsOf({
  language,
  country,
  currency,
  timeZone,
}: Pick<Workspace, 'language' | 'country' | 'currency' | 'timeZone'>) {
  const locale = `${language}-${country}`;
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const number = new Intl.NumberFormat(locale, {maximumFractionDigits: 2});
  const pattern = (at: Instant | LocalDate, tokens: string) =>
    (typeof at === 'string' ? calendar(at) : wallClock(at, timeZone))
      .locale(language)
      .format(tokens);

  return {
    pattern,
    time: (at: Instant) => pattern(at, 'HH:mm'),
    date: (at: Instant | LocalDate) => pattern(at, 'D MMM YYYY'),
    weekdayAndDate: (at: Instant | LocalDate) => pattern(at, 'ddd D MMM'),
    longDate: (at: Instant | LocalDate) => pattern(at, longDatePatterns[language]),
    range({from, to}: DateRange) {
      const first = pattern(from, from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
      const last = pattern(to, 'D MMM YYYY');
      return from === to ? last : `${first} – ${last}`;
    },
    /** From a decimal string. Amounts stay far below where a double would lose a hundredth. */
    money: (amount: string) => money.format(Number(amount)),
    number: (value: number | string) => number.format(Number(value)),
  };
}

export type Formats = ReturnType<typeof formatsOf>;
