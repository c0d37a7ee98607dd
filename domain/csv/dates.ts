import {unique} from '../kernel/lists';
import {fold} from '../search/searchKeys';
import {addDays, isLocalDate, type LocalDate} from '../time/zonedTime';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** English, Spanish and Portuguese, whole or shortened. */
const months = [
  'jan(uary|eiro)?|ene(ro)?',
  'feb(ruary|rero)?|fev(ereiro)?',
  'mar(ch|zo|co)?',
  'a[pb]r(il)?',
  'mayo?|maio?',
  'jun(e|io|ho)?',
  'jul(y|io|ho)?',
  'aug(ust)?|ago(sto)?',
  'sep|sep?t(ember|iembre|embro)?',
  'oct(ober|ubre)?|out(ubro)?',
  'nov(ember|iembre|embro)?',
  'dec(ember)?|dic(iembre)?|dez(embro)?',
].map(names => new RegExp(`^(${names})$`));

const timeOfDay = /[t\s,]+\d{1,2}:\d{2}.*$/;
const longestDate = 60;
/** Excel's own rules: days count from this one, and two-digit years below 30 are this century's. */
const excel = {dayZero: '1899-12-30', pivotYear: 30};

function dateFrom(year = '', month = '', day = ''): LocalDate | null {
  const century = Number(year) < excel.pivotYear ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

/** The date that the text is when its numbers come in this order, or null if it then is none. */
export function readDateWith(text: string, order: DateOrder): LocalDate | null {
  const plain = text.length > longestDate ? '' : fold(text).replace(timeOfDay, '');
  if (/^[1-7]\d{4}$/.test(plain)) {
    return addDays(excel.dayZero, Number(plain));
  }
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(plain)?.slice(1) ?? plain.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const startsWithYear = first.length === 4;
  // The last one, because the Spanish "mar" is Tuesday as well as March.
  const namedMonth = (plain.match(/[a-z]+/g) ?? [])
    .map(word => months.findIndex(names => names.test(word)) + 1)
    .filter(Boolean)
    .at(-1);

  if (numbers.length !== (namedMonth ? 2 : 3)) {
    return null;
  }
  if (namedMonth) {
    return startsWithYear
      ? dateFrom(first, String(namedMonth), second)
      : dateFrom(second, String(namedMonth), first);
  }
  if (startsWithYear) {
    return dateFrom(first, second, third);
  }
  return order === 'dayFirst' ? dateFrom(third, second, first) : dateFrom(third, first, second);
}

/** The order of a column of dates, when at least one of them settles it and none disagrees. */
export function dateOrderOf(texts: readonly string[]): DateOrder | null {
  const [order = null, other] = unique(
    unique(texts).flatMap(text => {
      const possible = dateOrders.filter(each => readDateWith(text, each));
      return possible.length === 1 ? possible : [];
    }),
  );
  return other ? null : order;
}
