import {wordsOf} from '../search/searchKeys';
import type {Wording} from './reasons';

/** Something that a file's column can be read as. */
export interface Column {
  key: string;
  label: Wording;
  /** Other headers that suggest it, as `plainHeader` leaves them. Its own labels always do. */
  headers?: RegExp;
  /** Several of a file's columns may hold it, as with phones. */
  repeats?: boolean;
}

/** For each of a file's columns, the key that it is read as, or null to leave it out. */
export type Mapping = (string | null)[];

const longestHeader = 200;

/** `Correo_Electrónico ` becomes `correo electronico`. */
export const plainHeader = (header: string) => wordsOf(header.slice(0, longestHeader)).join(' ');

/** A pattern for whole headers. A space in it is optional, so `first name` fits `FirstName` too. */
export const headersLike = (...alternatives: string[]) =>
  new RegExp(`^(?:${alternatives.join('|').replace(/ /g, ' ?')})$`);

/** A label beats a pattern, and an earlier column beats a later one. */
export function suggestMapping(headers: readonly string[], columns: readonly Column[]): Mapping {
  const labels = new Map(
    columns.map(column => [column, Object.values(column.label).map(plainHeader)]),
  );
  const taken = new Set<Column | undefined>();
  return headers.map(plainHeader).map(header => {
    const free = header ? columns.filter(column => column.repeats || !taken.has(column)) : [];
    const fitting =
      free.find(column => labels.get(column)?.includes(header)) ??
      free.find(column => column.headers?.test(header));
    taken.add(fitting);
    return fitting?.key ?? null;
  });
}
